export function textWidth(pixels: number): string {
  return `min(${pixels / 16}rem, 100%)`;
}

export function textScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
}
