import { addDays, formatRecordMileage, recordEntity, SERVICE_TYPE_LABELS, type Fields } from '@companion/domain';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { offlineGarage, TEST_DAY, type TestGarage } from '../testing/test-garage.ts';
import { historyCsv, historyHtml, openHistory, planImport, saveImport, type Answers } from './index.ts';

let garage: TestGarage;
beforeEach(async () => {
  garage = await offlineGarage();
});
afterEach(async () => {
  vi.unstubAllEnvs();
  await garage.phone.close();
});

const saved = () => garage.phone.store.list('record', garage.vehicle.id);
const save = (records: Parameters<typeof saveImport>[2]) => saveImport(garage.phone.store, garage.vehicle.id, records);
const contents = (records: object[]) =>
  records.map((record) => JSON.stringify(recordEntity.schema.parse(record))).sort();

async function plan(file: Uint8Array | string, answers: Answers = {}) {
  const sheet = openHistory(typeof file === 'string' ? new TextEncoder().encode(file) : file);
  return planImport(sheet, { vehicle: garage.vehicle, existing: await saved(), today: TEST_DAY }, answers);
}

const awkward = fc
  .array(fc.constantFrom(...'=+-@\'",;| \t\né🚗', ', ', 'oil', 'Total', '\n## Service\n', '\u00a0'), { maxLength: 4 })
  .map((parts) => parts.join(''));
const ownService = awkward.map((name) => `${name}x`.trim());
const exactRecord = fc.record({
  date: fc.integer({ min: -5_000, max: 0 }).map((days) => addDays(TEST_DAY, days)),
  odometer: fc.integer({ min: 0, max: 999_999 }),
  odometerUnit: fc.constantFrom('mi', 'km'),
  serviceTypes: fc.uniqueArray(fc.oneof(fc.constantFrom(...Object.keys(SERVICE_TYPE_LABELS)), ownService), {
    minLength: 1,
    maxLength: 3,
  }),
  notes: awkward,
  costCents: fc.option(fc.integer({ min: 0, max: 99_999_999 })),
  performedBy: awkward,
  source: fc.constant('user'),
}) as fc.Arbitrary<Fields<'record'>>;
const anyRecord = fc
  .tuple(exactRecord, fc.constantFrom('', 'estimatedDate', 'monthOnlyDate'), fc.boolean())
  .map(([record, dateMark, isGuessed]) => ({
    ...record,
    ...(dateMark && { [dateMark]: record.date }),
    estimatedOdometer: isGuessed ? record.odometer : null,
  }));

it.each([
  ['Pacific/Honolulu', 10],
  ['Pacific/Tongatapu', -13],
])('export, delete and import gives the same records in %s', async (zone, hoursBehind) => {
  vi.stubEnv('TZ', zone);
  expect(new Date().getTimezoneOffset()).toBe(hoursBehind * 60);
  await fc.assert(
    fc.asyncProperty(fc.array(anyRecord, { minLength: 1, maxLength: 6 }), async (some) => {
      const records = [...some, some[0]!];
      const csv = historyCsv(garage.vehicle.vin, records);
      const cells = Papa.parse<string[]>(new TextDecoder().decode(csv), { delimiter: ',' }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      for (const { id } of await saved()) await garage.phone.store.edit((editor) => editor.remove(id));

      const first = await plan(csv);
      expect(first).toMatchObject({ questions: [], problems: [] });
      await save(first.records);
      expect(contents(await saved())).toEqual(contents(records));
      expect(await plan(csv)).toMatchObject({ records: [], alreadyThere: records.length });
    }),
    { seed: 100 + hoursBehind, numRuns: 40 },
  );
});

it('asks for the unit, and skips a visit that is there in the other unit', async () => {
  await garage.addRecord(10_000, { costCents: 500 });
  const file = 'Date,Odometer,Service,Cost\n2026-03-01,16093,Oil change,9\n2026-03-01,16093,Battery,9';
  expect(await plan(file)).toMatchObject({ records: [], unanswered: [{ kind: 'unit' }] });
  expect(await plan(file, { unit: 'km' })).toMatchObject({ records: [{ serviceTypes: ['battery'] }], alreadyThere: 1 });
});

it('of two like jobs, skips the one that is there', async () => {
  await garage.addRecord(100, { costCents: 700 });
  const { records } = await plan('Date,Miles,Service,Cost\n2026-03-01,100,Oil change,5\n2026-03-01,100,Oil change,7');
  expect(records).toMatchObject([{ costCents: 500 }]);
});

it('saves nothing when one record is refused', async () => {
  const { records } = await plan('Date,Miles,Service\n2026-03-01,100,Oil change');
  await expect(save([records[0]!, { ...records[0]!, odometer: -1 }])).rejects.toThrow('999,999');
  expect(await saved()).toEqual([]);
});

it("prints the owner's text as text, and costs and notes only on request", async () => {
  await garage.addRecord(16_093, {
    odometerUnit: 'km',
    serviceTypes: ['<i>'],
    performedBy: '<u>',
    notes: '<script>',
    costCents: 6_499,
  });
  const odometer = { value: 29_700, unit: 'mi', date: TEST_DAY } as const;
  const history = { vehicle: garage.vehicle, odometer, records: await saved(), today: TEST_DAY };
  const full = historyHtml({ ...history, withCosts: true, withNotes: true });
  expect(full).not.toMatch(/<(i|u|script)>/);
  for (const text of ['10,000 mi', '$64.99', 'script', garage.vehicle.vin]) expect(full).toContain(text);
  expect(historyHtml({ ...history, withCosts: false, withNotes: false })).not.toMatch(/\$|script|Cost|Daily/);
});

const guessed = { date: '2025-03-01', estimatedDate: '2025-03-01', estimatedOdometer: 20_000 };
const exported = async () => new TextDecoder().decode(historyCsv(garage.vehicle.vin, await saved()));

it('marks estimates in the CSV and the PDF', async () => {
  await garage.addRecord(20_000, guessed);
  await garage.addRecord(25_040, { date: '2025-09-01', monthOnlyDate: '2025-09-01' });
  await garage.addRecord(29_000);
  const lastCells = (await exported()).trim().split('\r\n');
  expect(lastCells.map((line) => line.split(',').at(-1))).toEqual(['Estimated values', 'date and odometer', 'day', '']);
  const odometer = { value: 29_700, unit: 'mi', date: TEST_DAY } as const;
  const history = { vehicle: garage.vehicle, odometer, records: await saved(), today: TEST_DAY };
  const page = historyHtml({ ...history, withCosts: false, withNotes: false });
  for (const text of ['about Mar 2025 to ', 'about 20,000 mi', '>Sep 2025<', '>25,040 mi<', 'is an estimate'])
    expect(page).toContain(text);
});

it.each([[{ date: '2025-02-11' }], [{ odometer: 20_412 }]])(
  'does not import an estimate again after %o replaced it',
  async (real) => {
    await garage.addRecord(20_000, guessed);
    const [file, [record]] = [await exported(), await saved()];
    await garage.phone.store.edit((editor) => editor.update('record', record!.id, real));
    expect(await plan(file)).toMatchObject({ records: [], alreadyThere: 1 });
  },
);

it('reads an export with no column of estimates, and leaves other columns about estimates alone', async () => {
  const own = 'Date,Odometer,Odometer unit,Service types,Cost,Performed by,Notes,Source,VIN';
  const files = [`${own}\n2025-03-01,0,mi,Wax,,,,user,`, 'Date,Miles,Service,Estimated\n2025-03-01,100,Wax,odometer'];
  for (const file of files) {
    expect(await plan(file)).toMatchObject({ records: [{ estimatedOdometer: null }], questions: [], problems: [] });
  }
});

it('takes a figure corrected in the preview as exact, and refuses a mark that it cannot read', async () => {
  const file = 'Date,Miles,Service,Estimated values\n2025-03-01,100,Wax,Odometer\n2025-04-01,200,Wax,yes';
  const { records, problems } = await plan(file, { odometers: { 2: 140 } });
  expect(records.map((record) => formatRecordMileage(record, 'mi'))).toEqual(['140 mi']);
  expect(problems).toEqual([
    { line: 3, message: '"Estimated values" holds "yes". Write date, day or odometer, or leave it empty.' },
  ]);
});
