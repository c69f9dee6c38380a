import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { PRINT, printHeading, printParagraph, printRow } from './blocks.ts';
import { paginate } from './pages.ts';
import { wrapLines } from './wrap-lines.ts';

const anyText = fc
  .array(fc.constantFrom('a', 'word ', 'WWWWWWWW', '\n', ' ', 'é', '車', '🚗'), { maxLength: 3_000, size: 'max' })
  .map((parts) => parts.join(''));

it('wraps any text without changing it', () => {
  fc.assert(
    fc.property(anyText, (text) => wrapLines(text, 50).join('') === text),
    { seed: 5, numRuns: 50 },
  );
});

it('fills no page past its height, ends none on a heading, and loses no text', () => {
  fc.assert(
    fc.property(fc.array(anyText, { maxLength: 4 }), (texts) => {
      const pages = paginate(texts.flatMap((text) => [printHeading(''), printParagraph(text)]));
      for (const page of pages) {
        expect(page.reduce((sum, { height }) => sum + height, 0)).toBeLessThanOrEqual(PRINT.bodyHeight);
        expect(page.at(-1)?.leadsNext).toBeFalsy();
      }
      const printed = pages.flat().map(({ markup }) => markup.markup.replace(/<[^>]*>/g, ''));
      expect(printed.join('')).toBe(texts.join(''));
    }),
    { seed: 6, numRuns: 30 },
  );
});

it("repeats a table's header on each page", () => {
  const header = { ...printRow([{ text: 'Date' }]), leadsNext: true };
  const pages = paginate([header, ...Array.from({ length: 100 }, () => printRow([{ text: 'x' }], header))]);
  expect(pages.map((page) => page[0] === header)).toEqual([true, true, true, true]);
});
