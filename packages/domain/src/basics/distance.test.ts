import * as fc from 'fast-check';
import { it } from 'vitest';
import { formatCount } from './distance.ts';

it('groups a whole number as American English does', () => {
  const agrees = (value) => formatCount(value) === value.toLocaleString('en-US');
  fc.assert(fc.property(fc.maxSafeInteger(), agrees), { seed: 1, examples: [[0], [999], [1_000], [-100_000]] });
});
