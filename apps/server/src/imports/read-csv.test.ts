import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { ImportFile, optionalCell, readCsv, yesNoCell } from './index.ts';
import { zipOf } from './testing/zip.ts';

const folder = await mkdtemp(join(tmpdir(), 'companion-csv-'));
afterAll(() => rm(folder, { recursive: true }));

const layout = {
  row: z.object({
    shopName: z.string().min(1, 'Enter a name.'),
    open: yesNoCell,
    note: optionalCell(z.string()).default(null),
  }),
  aliases: { shopName: ['dealer'] },
};

async function read(content: string | Buffer | undefined) {
  const path = join(folder, content === undefined ? 'absent.csv' : 'shops.csv');
  if (content !== undefined) await writeFile(path, content);
  const log: string[] = [];
  const found = await Array.fromAsync(readCsv(new ImportFile(path, (line) => log.push(line)), layout));
  return { rows: found.map(({ row }) => row), log: log.filter((line) => line.startsWith('Line')) };
}

const CLEAN = 'shopName,open\nNorth,true\nSüd,false\n';

test.each([
  ['clean', CLEAN],
  ['with semicolons under a sep= line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['with tabs, in UTF-16', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['with a BOM and mixed line endings', '\ufeffshopName,open\r\nNorth,true\nSüd,false\r'],
  ['under a title', `Shops, "north"; all\n\n${CLEAN}`],
  ['with empty rows and columns', 'shopName,open,,\n,,,\nNorth,true,,\n\nSüd,false\n,,,\n'],
  ['with other headings, order and columns', 'Id,OPEN?,Shop name\n1,Yes,North\n2,no,Süd'],
  ['with an alias, quotes and spaces', '"Dealer", "open"\n "North" , TRUE\n"Süd",0\n'],
  ['joined from two files', 'shopName,open\nNorth,true\nshopName,open\nSüd,false\n'],
  ['zipped on a Mac', zipOf({ 'shops.csv': CLEAN, '__MACOSX/._shops.csv': 'x' })],
])('reads a file %s', async (_form, content) => {
  const rows = [
    { shopName: 'North', open: true, note: null },
    { shopName: 'Süd', open: false, note: null },
  ];
  expect(await read(content)).toEqual({ rows, log: [] });
});

test('names each bad row by its line, and goes on', async () => {
  const { rows, log } = await read('Title\nshopName,open\n,true\nEast,maybe\n\nWest, Inc,true\nNorth,true\n');
  expect(rows).toHaveLength(1);
  expect(log).toEqual([
    'Line 3: shopName "": Enter a name.',
    'Line 4: open "maybe": Write true or false.',
    expect.stringMatching(/^Line 6: It has more cells than the header/),
  ]);
});

test.each([
  ['absent', undefined, 'cannot be read'],
  ['empty', '', 'is empty'],
  ['without a column', 'shopName;city\nNorth;Ely\n', 'no header row with open'],
  ['with a column twice', 'shopName,open,Open\nNorth,true,false\n', 'the column open twice'],
  ['cut off in a row', 'shopName,open,note\nNorth,true,a\nSouth,t', 'cut off'],
  ['cut off in quotes', 'shopName,open,note\nNorth,true,"a', 'cut off'],
  ['bad throughout', `shopName,open\n${'North,maybe\n'.repeat(300)}`, 'stopped after 200 bad rows'],
  ['a workbook', zipOf({ 'workbook.xml': '<a/>', 'sheet1.xml': '<b/>' }), 'Save a spreadsheet as CSV'],
  ['a damaged zip', zipOf({ 'shops.csv': CLEAN }, 1), 'checksum'],
])('refuses a file that is %s', async (_fault, content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test('gives back any quoted text, whatever the separator', async () => {
  const notes = fc.array(fc.stringMatching(/^[a-z][a-z,;|"\t\n ]*[a-z"]$/), { minLength: 1, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(notes, fc.constantFrom(',', ';', '\t', '|'), async (texts, separator) => {
      const lines = [
        ['shopName', 'note', 'open'],
        ...texts.map((text) => ['North', `"${text.replaceAll('"', '""')}"`, 'y']),
      ];
      const { rows } = await read(lines.map((cells) => cells.join(separator)).join('\r\n'));
      expect(rows.map(({ note }) => note)).toEqual(texts);
    }),
    { seed: 4180, numRuns: 60 },
  );
});
