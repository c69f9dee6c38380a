import { useWindowDimensions } from 'react-native';

/** A width that grows with the owner's text size. As a minimum, it makes a row wrap before its words break. */
export function useTextWidth(pixels: number): number {
  return pixels * useTextScale();
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** Phones obey `maxFontSizeMultiplier` by themselves. */
export function scaleLimitStyle(_limit: number): object | undefined {
  return undefined;
}
