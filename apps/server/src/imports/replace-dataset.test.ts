import { afterAll, expect, test } from 'vitest';
import { OperatorError } from '../operator-error.ts';
import { startTestServer } from '../testing/index.ts';
import { findLoaded, ImportFile, listLoaded, replaceDataset, type Dataset } from './index.ts';

const server = await startTestServer({ now: () => new Date('2027-01-10T12:00:00Z') });
afterAll(() => server.close());
const { db } = server.context;
const dataset: Dataset<string> = { kind: 'trial', tables: ['recall_statuses'] };

/** Loads `rowCount` rows that carry `code`, and runs `beforeSwitch` after the last. */
function load(code: string, rowCount: number, beforeSwitch?: (file: ImportFile) => unknown) {
  const file = new ImportFile(`/files/${code}.csv`, () => undefined);
  return replaceDataset(server.context, dataset, file, async (add) => {
    for (let at = 0; at < rowCount; at += 1) {
      await add('recall_statuses', { vin: `${at}`, campaign: code, code, status: 'open', partsAvailable: null });
    }
    await beforeSwitch?.(file);
    return { rowCount, asOf: '2027-01-01', facts: code };
  });
}

async function storedCodes(generation?: number) {
  const rows = await db.selectFrom('recall_statuses').select(['code', 'generation']).execute();
  const kept = rows.filter((row) => generation === undefined || row.generation === generation);
  return Object.fromEntries([...Map.groupBy(kept, ({ code }) => code)].map(([code, all]) => [code, all.length]));
}

const liveCodes = async () => storedCodes((await findLoaded(db, dataset))!.generation);

test('readers see the old data until the new is whole, and no more than two loads are kept', async () => {
  await load('first', 600);
  await load('second', 1_100, async () => expect(await liveCodes()).toEqual({ first: 600 }));
  expect(await liveCodes()).toEqual({ second: 1_100 });
  await load('third', 1);
  expect(await storedCodes()).toEqual({ second: 1_100, third: 1 });
  expect(await listLoaded(db)).toMatchObject([
    { kind: 'trial', fileName: 'third.csv', rowCount: 1, asOf: '2027-01-01', importedAt: '2027-01-10T12:00:00.000Z' },
  ]);
});

test.each([
  ['a bad row', 600, (file: ImportFile) => file.reject(7, 'Wrong.'), 'It has 1 bad row.'],
  ['no rows', 0, undefined, 'It has no rows.'],
  ['a refusal', 600, () => Promise.reject(new OperatorError('It is cut off.')), 'It is cut off.'],
])('%s leaves the old data and nothing else', async (_fault, rowCount, beforeSwitch, cause) => {
  await load('old', 2);
  await expect(load('new', rowCount, beforeSwitch)).rejects.toThrow(`new.csv was not imported. ${cause}`);
  expect(await liveCodes()).toEqual({ old: 2 });
  expect(await storedCodes()).toEqual({ old: 2 });
});

test('the next import clears up after a crash', async () => {
  await load('old', 2);
  await expect(load('crashed', 600, () => Promise.reject(new Error('Power cut')))).rejects.toThrow('Power cut');
  expect(await liveCodes()).toEqual({ old: 2 });
  await load('new', 3);
  expect(await storedCodes()).toEqual({ old: 2, new: 3 });
});

test('of two imports at once, the later one wins whole', async () => {
  await expect(load('earlier', 600, () => load('later', 3))).rejects.toThrow('Another import of trial');
  expect(await liveCodes()).toEqual({ later: 3 });
  expect(await storedCodes()).not.toHaveProperty('earlier');
});
