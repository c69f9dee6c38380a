import { describe, expect, test } from 'vitest';
import { palettes } from './tokens.ts';

// The formulas of WCAG 2.2.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const TONES = ['action', 'good', 'caution', 'danger'];
const SURFACES = ['page', 'card', 'inset'];
const TINTS = TONES.map((tone) => `${tone}-tint`);

test('the formula gives the published ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s theme', (_name, palette) => {
  const below = (least, list) => list.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < least);

  test('any text colour meets AA on any surface or tint', () => {
    expect(below(4.5, pairs(['ink', 'secondary', 'faint', ...TONES], [...SURFACES, ...TINTS]))).toEqual([]);
  });

  test('text on a solid fill meets AA', () => {
    expect(below(4.5, pairs(['on-action'], ['secondary', ...TONES]))).toEqual([]);
  });

  test('field outlines and progress bars meet AA for graphics', () => {
    expect(below(3, [...pairs(['field-outline'], SURFACES), ...pairs(TONES, ['outline'])])).toEqual([]);
  });
});
