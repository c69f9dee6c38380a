export function useTextWidth(pixels: number): string {
  return `min(${pixels / 16}rem, 100%)`;
}

export function useTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
}

/** Shrinks text by as much as it has grown past the limit. */
export function scaleLimitStyle(limit: number): object {
  return { zoom: `min(1, ${limit * 16}px / 1rem)` };
}
