import { addDays } from '@companion/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { saveReading } from '../garage/index.ts';
import { offlineGarage, TEST_DAY } from '../testing/test-garage.ts';
import { readHistoryPage, readRecentShops, readRecordedServices, readSchedule, readYearTotals } from './index.ts';

let garage, store, vehicle;

beforeEach(async () => {
  garage = await offlineGarage();
  ({ vehicle } = garage);
  store = garage.phone.store;
  await garage.addRecord(10_000, { date: '2024-05-01', costCents: 6_000, performedBy: 'Café Motors' });
  await garage.addRecord(20_000, { date: '2025-05-01', serviceTypes: ['tires'], notes: '50% off [4*] ^-^' });
  const both = { serviceTypes: ['oil_change', 'Diff fluid'], costCents: 12_050, performedBy: 'Main Street Lube' };
  await garage.addRecord(25_000, { date: '2025-11-01', ...both });
});
afterEach(() => garage.phone.close());

const figures = async (filter) => (await readHistoryPage(store, vehicle.id, filter)).records.map((r) => r.odometer);

it.each([
  [{}, [25_000, 20_000, 10_000]],
  [{ serviceType: 'oil_change' }, [25_000, 10_000]],
  [{ search: 'CAFÉ' }, [10_000]],
  [{ search: 'new tires' }, [20_000]],
  [{ search: ' oil  main ' }, [25_000]],
  [{ search: 'diff', serviceType: 'tires' }, []],
  [{ search: 'diff' }, [25_000]],
  [{ search: '%' }, [20_000]],
  [{ search: '[4*] ^-^' }, [20_000]],
  [{ search: '?' }, []],
  [{ search: '_' }, []],
])('lists %j newest first', async (filter, expected) => expect(await figures(filter)).toEqual(expected));

it.each([
  ['brakes', [28_450]],
  ['batteries', [28_450]],
  ['switch battery', [28_450]],
  ['joes', [28_450]],
  ["joe's o'neil", [28_450]],
  ['JOE’S oneils', [28_450]],
  ['cafe', [10_000]],
  ['2025', [25_000, 20_000]],
  ['oil 2025', [25_000]],
  ['May 2025', [20_000]],
  ['28450', [28_450]],
  ['28,450 mi', [28_450]],
  ['28k', [28_450]],
  ['$120.50', [25_000]],
  ['120', [25_000]],
  ['120.51', []],
  ['$1,240', [28_450]],
  ['2019', []],
])('finds by "%s"', async (search, expected) => {
  const visit = { serviceTypes: ['brake_service', 'battery'], notes: "Two switches, by O'Neil", costCents: 124_000 };
  await garage.addRecord(28_450, { ...visit, performedBy: 'Joe’s Garage' });
  expect(await figures({ search })).toEqual(expected);
});

it('finds a record kept in kilometers by the miles that History shows', async () => {
  await garage.addRecord(45_000, { odometerUnit: 'km' });
  expect(await figures({ search: '27,962' })).toEqual([45_000]);
});

it('totals each year, for all records, one service or a search', async () => {
  expect(await readYearTotals(store, vehicle.id)).toEqual([
    { year: '2025', records: 2, cents: 12_050 },
    { year: '2024', records: 1, cents: 6_000 },
  ]);
  const tires = [{ year: '2025', records: 1, cents: 0 }];
  expect(await readYearTotals(store, vehicle.id, { serviceType: 'tires' })).toEqual(tires);
  expect(await readYearTotals(store, vehicle.id, { search: 'off' })).toEqual(tires);
});

it('remembers services and shops', async () => {
  expect(await readRecordedServices(store, vehicle.id)).toEqual(['oil_change', 'Diff fluid', 'tires']);
  expect(await readRecentShops(store)).toEqual(['Main Street Lube', 'Café Motors']);
});

it('pages through records that tie without losing or repeating one', async () => {
  const tied = (_, at) => ({
    fields: { date: addDays('2020-01-01', at % 3), odometer: 5, odometerUnit: 'mi', serviceTypes: ['repair'] },
  });
  await store.edit((editor) => editor.createMany('record', vehicle.id, Array.from({ length: 120 }, tied)));
  const seen = [];
  let after = null;
  do {
    const page = await readHistoryPage(store, vehicle.id, {}, after);
    seen.push(...page.records.map(({ id }) => id));
    after = page.next;
  } while (after);
  expect([seen.length, new Set(seen).size]).toEqual([123, 123]);
});

it('keeps nothing derived from a deleted vehicle', async () => {
  await store.edit((editor) => saveReading(editor, vehicle, 100, new Date()));
  await store.edit((editor) => editor.remove(vehicle.id));
  const [database] = garage.device.databases.values();
  const left = ['serviceLog', 'yearTotals', 'overriddenEntries'].flatMap((table) =>
    database.prepare(`select * from ${table}`).all(),
  );
  expect(left).toEqual([]);
});

it('reads the schedule and a page of History by index, without walking or sorting every record', async () => {
  const [database] = garage.device.databases.values();
  // Sync and the file sweep run in the background, and their statements are not the subject here.
  const prepare = vi.spyOn(database, 'prepare');
  await readSchedule(store, vehicle, TEST_DAY);
  await readHistoryPage(store, vehicle.id, { serviceType: 'tires' }, ['2026-01-01', 1, 'id']);
  await readYearTotals(store, vehicle.id);
  const statements = prepare.mock.calls
    .map(([text]) => text)
    .filter((text) => !/outbox|syncState|notSynced|Queue/.test(text));
  const steps = statements.flatMap((text) => database.prepare(`explain query plan ${text}`).all());
  const tableSteps = steps.map(({ detail }) => detail).filter((step) => /^(SEARCH|SCAN \w+$|USE TEMP)/.test(step));
  expect([...new Set(tableSteps.map((step) => step.replace('COVERING ', '')))].sort()).toMatchInlineSnapshot(`
    [
      "SEARCH deviceValues USING INDEX sqlite_autoindex_deviceValues_1 (ownerId=? AND key=?)",
      "SEARCH overriddenEntries USING INDEX overridesByEntry (entryId=? AND odometer=?)",
      "SEARCH photo USING INDEX liveRowsByEntity (entity=? AND parentId=?)",
      "SEARCH reading USING INDEX sqlite_autoindex_rows_1 (id=?)",
      "SEARCH rows USING INDEX entriesByDate (parentId=?)",
      "SEARCH rows USING INDEX entriesByFigure (parentId=? AND <expr>=? AND <expr>>?)",
      "SEARCH rows USING INDEX entriesByFigure (parentId=? AND <expr>=?)",
      "SEARCH rows USING INDEX liveRowsByEntity (entity=? AND parentId=?)",
      "SEARCH rows USING INDEX liveRowsByParent (parentId=? AND entity=?)",
      "SEARCH rows USING INDEX sqlite_autoindex_rows_1 (id=?)",
      "SEARCH serviceLog USING PRIMARY KEY (vehicleId=? AND serviceType=? AND (date,km,recordId)<(?,?,?))",
      "SEARCH serviceLog USING PRIMARY KEY (vehicleId=? AND serviceType=?)",
      "SEARCH yearTotals USING PRIMARY KEY (vehicleId=? AND serviceType=?)",
      "USE TEMP B-TREE FOR GROUP BY",
    ]
  `);
});
