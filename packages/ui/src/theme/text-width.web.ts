export function textWidth(pixels: number): string {
  return `min(${pixels / 16}rem, 100%)`;
}
