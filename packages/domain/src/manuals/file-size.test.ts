import { expect, it } from 'vitest';
import { formatFileSize } from './file-size.ts';

it.each([
  [1, '1 KB'],
  [999_499, '999 KB'],
  [999_500, '1.0 MB'],
  [4_240_000, '4.2 MB'],
  [9_950_000, '10 MB'],
  [1_200_000_000, '1,200 MB'],
])('writes %i bytes as %s', (bytes, text) => {
  expect(formatFileSize(bytes)).toBe(text);
});
