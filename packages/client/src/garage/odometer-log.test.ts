import { describeMoment } from '@companion/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { historyHtml } from '../history-import/index.ts';
import { readHistoryPage } from '../maintenance/history.ts';
import { readSchedule } from '../maintenance/schedule.ts';
import { offlineGarage, TEST_DAY } from '../testing/test-garage.ts';
import { testPhone } from '../testing/test-phone.ts';
import { relabelDistances, underOldLabel } from '../vehicles/relabel-distances.ts';
import {
  countFigureAgain,
  deleteReading,
  logLines,
  markedRecords,
  planCorrection,
  readOdometerLog,
  setFigureAside,
} from './odometer-log.ts';
import { readOdometer, saveReading } from './odometer.ts';

let garage, store, id;

async function open(changes) {
  garage = await offlineGarage(changes);
  [store, id] = [garage.phone.store, garage.vehicle.id];
}

const vehicleOn = (on = store) => on.get('vehicle', id);
const logOn = async (on = store) => readOdometerLog(await on.db(), id);
const odometer = async (on = store) => (await readOdometer(on, await vehicleOn(on))).value;
const readingAt = async (figure) => (await logOn()).readings.find((reading) => reading.odometer === figure);
const relabel = (unit, on = store) => on.edit((editor) => relabelDistances(editor, id, unit));

async function read(figure, day = TEST_DAY, on = store) {
  const vehicle = await vehicleOn(on);
  await on.edit((editor) => saveReading(editor, vehicle, figure, new Date(`${day}T12:00:00`)));
}

async function remove(figure) {
  const reading = await readingAt(figure);
  await store.edit((editor) => deleteReading(editor, garage.vehicle, reading.id));
}

async function correct(figure, change) {
  const reading = await readingAt(figure);
  const { edit, doubt } = planCorrection(await logOn(), reading, change, garage.vehicle, '2026-12-01');
  await store.edit((editor) => editor.update('reading', reading.id, edit));
  return doubt?.kind ?? null;
}

async function fromDealer(figure, { date = TEST_DAY, recordId = crypto.randomUUID() } = {}) {
  const fields = { date, odometer: figure, odometerUnit: 'mi', serviceTypes: ['oil_change'], source: 'dealer' };
  garage.backend.behave('answer');
  garage.backend.world.identify(garage.token).put({ id: recordId, entity: 'record', parentId: id, fields });
  await garage.phone.syncRows();
  return store.get('record', recordId);
}

beforeEach(() => open());

it('lists readings and records newest first, without estimates, and marks what is overridden', async () => {
  await garage.addRecord(301_000);
  await garage.addRecord(9_000, { estimatedOdometer: 9_000 });
  await read(30_000, '2026-03-09');
  const lines = logLines(await logOn(), 'mi').map(({ figure, counts }) => [figure, counts]);
  expect(lines).toEqual([
    [30_000, true],
    [29_700, true],
    [301_000, false],
  ]);
});

it('marks an overridden or set-aside figure in History and the PDF, until it counts again', async () => {
  const typo = await garage.addRecord(301_000, { date: '2026-02-02' });
  await garage.addRecord(9_000, { date: '2026-02-01', estimatedOdometer: 9_000 });
  await read(30_000, '2026-03-09');
  const dealers = await fromDealer(2_980);
  await store.edit((editor) => setFigureAside(editor, garage.vehicle, dealers));
  const rows = async () =>
    (await readHistoryPage(store, id)).records.map((record) => describeMoment(record, 'mi').split(' · ')[1]);
  const history = { vehicle: garage.vehicle, odometer: await readOdometer(store, garage.vehicle), today: TEST_DAY };
  const page = async () => historyHtml({ ...history, records: markedRecords(await logOn()) });

  const marked = ['2,980 mi, not counted', '301,000 mi, not counted', 'about 9,000 mi'];
  expect(await rows()).toEqual(marked);
  for (const text of [...marked, 'as it was recorded']) expect(await page()).toContain(text);

  await store.edit((editor) => countFigureAgain(editor, id, dealers.id));
  await store.edit((editor) => editor.update('record', typo, { odometer: 29_100 }));
  expect(await rows()).toEqual(['2,980 mi', '29,100 mi', 'about 9,000 mi']);
  expect(await page()).not.toContain('not counted');
});

it.each([
  [{}, '30,000 mi on Mar 1, 2026'],
  [{ monthOnlyDate: '2026-03-01' }, '30,000 mi as of Mar 2026'],
  [{ estimatedDate: '2026-03-01' }, '30,000 mi as of about Mar 2026'],
])('dates the odometer no more exactly than the record that sets it, with %j', async (marks, text) => {
  await garage.addRecord(30_000, marks);
  const { vehicle } = garage;
  const history = { vehicle, odometer: await readOdometer(store, vehicle), records: [], today: TEST_DAY };
  expect(historyHtml(history)).toContain(text);
});

describe('a reading', () => {
  it('that was too low gives back what it overrode, when corrected or deleted', async () => {
    await read(2_990, '2026-03-09');
    expect(await correct(2_990, { odometer: 29_900 })).toBeNull();
    expect(logLines(await logOn(), 'mi').every(({ counts }) => counts)).toBe(true);
    await read(3_000, '2026-03-10');
    await remove(3_000);
    expect(await odometer()).toBe(29_900);
  });

  it('that is the latest remains the odometer when corrected downwards, after a question', async () => {
    await read(29_900, '2026-03-09');
    expect([await correct(29_900, { odometer: 29_650 }), await odometer()]).toEqual(['low', 29_650]);
  });

  it('that is an older one is checked, and overrides nothing', async () => {
    await read(31_000, '2026-06-01');
    expect([await correct(29_700, { odometer: 29_000 }), await odometer()]).toEqual([null, 31_000]);
    expect(await correct(29_000, { date: '2006-03-02' })).toBe('beforeModelYear');
  });

  it('that was the first leaves overdue what came due since, when it is deleted', async () => {
    await open({ odometer: 100 });
    await read(8_000, '2026-10-01');
    await remove(100);
    const { items } = await readSchedule(store, { ...garage.vehicle, year: 2026 }, '2026-10-01');
    expect(items.find((item) => item.serviceType === 'tire_rotation').standing).toBe('overdue');
  });

  it('that is the only one cannot be deleted', async () => {
    await garage.addRecord(29_000);
    await expect(remove(29_700)).rejects.toThrow('corrected but not deleted');
  });
});

describe("a dealer's figure", () => {
  const setAside = (record) => store.edit((editor) => setFigureAside(editor, garage.vehicle, record));
  const schedule = () => readSchedule(store, garage.vehicle, TEST_DAY);
  const oilDue = async () => (await schedule()).items.find((item) => item.serviceType === 'oil_change').dueOdometer;

  it.each([298_000, 2_980])('of %i is set aside, with a due point that stays as the odometer rises', async (typo) => {
    const record = await fromDealer(typo);
    await setAside(record);
    expect([await odometer(), await oilDue(), (await schedule()).recordsAboveOdometer]).toEqual([29_700, 34_700, []]);
    await read(36_000, '2026-09-01');
    expect(await oilDue()).toBe(34_700);
    await store.edit((editor) => countFigureAgain(editor, id, record.id));
    expect(await oilDue()).toBe(typo + 5_000);
  });

  it('goes by the records since the last reading', async () => {
    await garage.addRecord(40_000, { date: '2026-10-01', serviceTypes: ['tires'] });
    await setAside(await fromDealer(402_000, { date: '2026-10-08' }));
    expect(await oilDue()).toBe(45_000);
  });

  it('stays aside when readings are corrected or deleted, and counts once the dealer corrects it', async () => {
    await read(29_750, '2026-03-03');
    const record = await fromDealer(298_000);
    await setAside(record);
    expect([await correct(29_750, { odometer: 29_760 }), await odometer()]).toEqual([null, 29_760]);
    await remove(29_760);
    expect(await odometer()).toBe(29_700);
    await fromDealer(29_800, { recordId: record.id });
    expect(await odometer()).toBe(29_800);
  });
});

describe('correcting the label', () => {
  it("keeps each number that was shown, with what is overridden or estimated, but not a dealer's", async () => {
    await open({ odometer: 30_000 });
    await garage.addRecord(300_000);
    const estimate = await garage.addRecord(20_000, { estimatedOdometer: 20_000 });
    const dealers = await fromDealer(10_000);
    await read(30_000);
    await store.edit((editor) => editor.update('vehicle', id, { odometerUnit: 'km' }));
    await garage.addRecord(48_000, { odometerUnit: 'km' });
    await relabel('mi');
    const lines = logLines(await logOn(), 'mi').map(({ figure, counts }) => counts && figure);
    expect(lines).toEqual([48_280, 48_280, 10_000, 48_000, false]);
    expect(await store.get('record', estimate)).toMatchObject({ odometer: 32_187, estimatedOdometer: 32_187 });
    expect(await store.get('record', dealers.id)).toEqual(dealers);
  });

  it.each(['first', 'last'])('asks about a figure from an offline phone that arrives %s', async (order) => {
    await open({ odometer: 100_000 });
    garage.backend.behave('answer');
    const other = testPhone(garage.backend.transport, garage.token);
    await other.syncRows();
    garage.backend.behave('offline');
    await relabel('km');
    await read(100_200, TEST_DAY, other.store);
    garage.backend.behave('answer');
    const phones = order === 'first' ? [other, garage.phone] : [garage.phone, other];
    for (const phone of [...phones, ...phones]) await phone.syncRows();
    const asked = async (on) => underOldLabel(await logOn(on), await vehicleOn(on)).map((entry) => entry.odometer);
    expect([await asked(store), await asked(other.store)]).toEqual([[100_200], [100_200]]);

    // Both answer before either hears of the other.
    for (const phone of phones) await relabel('km', phone.store);
    for (const phone of [...phones, ...phones]) await phone.syncRows();
    for (const on of [store, other.store]) {
      expect(logLines(await logOn(on), 'km').map(({ figure }) => figure)).toEqual([100_200, 100_000]);
      expect(await asked(on)).toEqual([]);
    }
  });
});
