import { PixelRatio } from 'react-native';

/** A width that grows with the owner's text size. As a minimum, it makes a row wrap before its words break. */
export function textWidth(pixels: number): number {
  return pixels * textScale();
}

export function textScale(): number {
  return PixelRatio.getFontScale();
}

/** Phones obey `maxFontSizeMultiplier` by themselves. */
export function scaleLimitStyle(_limit: number): object | undefined {
  return undefined;
}
