import {
  addDays,
  currentOdometer,
  formatRecordDate,
  momentOfAnswer,
  odometerIn,
  STANDING_RANK,
} from '@companion/domain';
import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { readOdometer, saveReading, setFigureAside } from '../garage/index.ts';
import { addTestVehicle, CANNED_VINS, testPhone } from '../testing/index.ts';
import { offlineGarage, TEST_DAY } from '../testing/test-garage.ts';
import { relabelDistances } from '../vehicles/relabel-distances.ts';
import { adjustScheduleItem, readKnownPast, readSchedule, readYearTotals } from './index.ts';

let garage, store, vehicle, addRecord;

beforeEach(async () => {
  garage = await offlineGarage();
  ({ vehicle, addRecord } = garage);
  store = garage.phone.store;
});
afterEach(() => garage.phone.close());

const schedule = (today = TEST_DAY) => readSchedule(store, vehicle, today);
const itemOf = ({ items }, type = 'oil_change') => items.find(({ serviceType }) => serviceType === type);
const oil = async () => itemOf(await schedule());
const odometer = async () => (await readOdometer(store, vehicle)).value;
const editRecord = (id, fields) => store.edit((editor) => editor.update('record', id, fields));
const remove = (id) => store.edit((editor) => editor.remove(id));
const enterReading = (value) => store.edit((editor) => saveReading(editor, vehicle, value, store.device.now()));

describe('the odometer', () => {
  it('follows a typo and its correction, which clears the false overdues', async () => {
    await addRecord(29_000, { serviceTypes: ['tire_rotation'] });
    const id = await addRecord(301_000);
    expect(await odometer()).toBe(301_000);
    expect(itemOf(await schedule(), 'tire_rotation').state).toBe('overdue');

    expect((await readOdometer(store, vehicle, id)).value).toBe(29_700);
    await editRecord(id, { odometer: 30_100 });
    expect(await odometer()).toBe(30_100);
    expect(itemOf(await schedule(), 'tire_rotation').state).toBe('ok');
  });

  it('goes back when a record is deleted', async () => {
    await enterReading(60_000);
    await remove(await addRecord(100_000));
    expect(await odometer()).toBe(60_000);
  });

  it('takes a lower reading, offers the overridden record for fixing, and then takes a later record', async () => {
    const id = await addRecord(30_100, { date: TEST_DAY });
    await enterReading(30_000);
    expect(await schedule()).toMatchObject({ odometer: { value: 30_000 }, recordsAboveOdometer: [{ id }] });
    expect((await oil()).dueOdometer).toBe(35_000);
    await addRecord(30_050, { serviceTypes: ['repair'] });
    expect([await odometer(), (await oil()).dueOdometer]).toEqual([30_050, 35_000]);
    await editRecord(id, { odometer: 29_900 });
    expect((await schedule()).recordsAboveOdometer).toEqual([]);
  });

  it('names a record to fix by its estimated date as an estimate', async () => {
    await addRecord(301_000, { estimatedDate: '2026-03-01' });
    await enterReading(30_000);
    expect((await schedule()).recordsAboveOdometer.map(formatRecordDate)).toEqual(['about Mar 2026']);
  });
});

describe('the schedule', () => {
  it("keeps an overridden record's due point fixed as the odometer rises", async () => {
    await addRecord(298_000, { date: TEST_DAY });
    await enterReading(29_700);
    await enterReading(35_000);
    expect(await oil()).toMatchObject({ dueOdometer: 34_700, standing: 'overdue' });
  });

  it('counts an estimate, which never raises the odometer, and less of it once a reading contradicts it', async () => {
    await addRecord(29_000, { date: '2026-02-10', estimatedOdometer: 29_000 });
    expect((await oil()).lastDone).toMatchObject({ odometer: 29_000, estimatedOdometer: 29_000 });
    await enterReading(9_700);
    expect([await odometer(), (await oil()).lastDone.odometer]).toEqual([9_700, 9_000]);
    expect((await schedule()).recordsAboveOdometer).toEqual([]);
  });

  it('lowers an estimate when the reading that it came from is corrected', async () => {
    const [reading] = await store.list('reading');
    const correct = (figure) => store.edit((editor) => editor.update('reading', reading.id, { odometer: figure }));
    await correct(39_700);
    const yearAgo = momentOfAnswer('yearAgo', await readKnownPast(store, vehicle), TEST_DAY);
    await addRecord(0, { ...yearAgo, serviceTypes: ['tire_rotation'] });
    expect(itemOf(await schedule(), 'tire_rotation').dueOdometer).toBe(34_400);
    await correct(29_700);
    expect(itemOf(await schedule(), 'tire_rotation')).toMatchObject({ dueOdometer: 24_400, standing: 'overdue' });
  });

  it('is the general one on a phone that has never fetched a template', async () => {
    await addRecord(25_000);
    expect((await schedule()).source).toBe('general');
    expect(await oil()).toMatchObject({ dueOdometer: 30_000, dueDate: '2026-09-01', state: 'due_soon' });
  });

  it('is not moved by an older receipt', async () => {
    await addRecord(30_100);
    await addRecord(20_000, { date: '2025-01-10' });
    expect(await odometer()).toBe(30_100);
    expect((await oil()).dueOdometer).toBe(35_100);
  });

  it('follows an edit of the newest record, and its deletion', async () => {
    await addRecord(20_000, { date: '2025-01-10' });
    const id = await addRecord(29_000);
    await editRecord(id, { date: '2026-02-01' });
    expect((await oil()).dueDate).toBe('2026-08-01');
    await remove(id);
    expect(await oil()).toMatchObject({ dueOdometer: 25_000, dueDate: '2025-07-10' });
  });

  it("counts a dealer's record, which cannot be changed", async () => {
    const fields = { date: TEST_DAY, odometer: 29_800, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
    const id = crypto.randomUUID();
    const account = garage.backend.world.identify(garage.token);
    account.put({ id, entity: 'record', parentId: vehicle.id, fields: { ...fields, source: 'dealer' } });
    garage.backend.behave('answer');
    await garage.phone.syncRows();
    expect((await oil()).dueOdometer).toBe(34_800);
    await expect(editRecord(id, { notes: 'Mine' })).rejects.toThrow('kept by the dealer');
    await expect(remove(id)).rejects.toThrow('kept by the dealer');
  });

  it('waits for the first full pull', async () => {
    await (await store.db()).updateTable('syncState').set({ syncedAt: null }).execute();
    expect(await schedule()).toBeNull();
  });

  it('keeps a km car apart from a mile car', async () => {
    garage.backend.behave('answer');
    const id = await addTestVehicle(garage.phone, { vin: CANNED_VINS.ram2011, odometer: 45_000, odometerUnit: 'km' });
    const done = { date: TEST_DAY, odometer: 40_000, odometerUnit: 'km', serviceTypes: ['oil_change'] };
    await store.edit((editor) => editor.create('record', id, done));
    await addRecord(25_000);
    const inKm = await readSchedule(store, await store.get('vehicle', id), TEST_DAY);
    expect([itemOf(inKm).dueOdometer, (await oil()).dueOdometer]).toEqual([48_047, 30_000]);
  });
});

describe('an adjusted item', () => {
  it('follows an edit when its row has another id, as after a restore merged two vehicles', async () => {
    const choice = { serviceType: 'oil_change', intervalDistance: 3_000 };
    await store.edit((editor) => editor.create('scheduleChoice', vehicle.id, choice));
    await adjustScheduleItem(store, vehicle, 'oil_change', { interval: { distance: 8_000, months: null } });
    expect(await store.list('scheduleChoice')).toMatchObject([{ intervalDistance: 8_000 }]);
  });

  it('is one row after two offline phones change it, and keeps both changes', async () => {
    const second = testPhone(garage.backend.transport, garage.token);
    garage.backend.behave('answer');
    await second.syncRows();
    garage.backend.behave('offline');
    await adjustScheduleItem(store, vehicle, 'oil_change', { interval: { distance: 8_000, months: null } });
    await adjustScheduleItem(second.store, vehicle, 'oil_change', { enabled: false });
    garage.backend.behave('answer');
    for (const phone of [garage.phone, second, garage.phone]) await phone.syncRows();

    for (const phone of [garage.phone, second]) {
      expect(await phone.store.list('scheduleChoice')).toMatchObject([{ intervalDistance: 8_000, enabled: false }]);
    }
    await second.close();
  });

  it("of the owner's own matches records in any case, and can be removed and added again", async () => {
    const every = (months) => ({ interval: months && { distance: null, months } });
    await addRecord(29_000, { serviceTypes: ['WAX'] });
    await adjustScheduleItem(store, vehicle, 'Wax', every(3));
    await adjustScheduleItem(store, vehicle, 'Wax', every(null));
    expect(itemOf(await schedule(), 'Wax')).toBeUndefined();
    await adjustScheduleItem(store, vehicle, 'wax', every(4));
    expect(itemOf(await schedule(), 'wax').dueDate).toBe('2026-07-01');
    expect(await store.list('scheduleChoice')).toHaveLength(1);
  });
});

describe('for any records', () => {
  const fields = fc.record({
    date: fc.constantFrom('2025-06-01', '2026-01-01', '2026-02-01'),
    odometer: fc.nat(12),
    odometerUnit: fc.constantFrom('mi', 'km'),
    serviceTypes: fc.array(fc.constantFrom('oil_change', 'coolant'), { minLength: 1, maxLength: 3 }),
    costCents: fc.option(fc.nat(500)),
  });
  const units = fc.constantFrom('mi', 'km');

  async function inGarage(odometerUnit, work) {
    const own = await offlineGarage({ odometer: 0, odometerUnit });
    return work(own, own.phone.store).finally(() => own.phone.close());
  }

  it('the order of entry changes neither the schedule nor the odometer', async () => {
    const twoOrders = fc
      .array(fields, { maxLength: 8 })
      .chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })));
    const outcome = (unit, records) =>
      inGarage(unit, async (own, ownStore) => {
        for (const record of records) await own.addRecord(0, record);
        const { items, ...rest } = await readSchedule(ownStore, own.vehicle, TEST_DAY);
        return { ...rest, items: items.map((item) => ({ ...item, lastDone: item.lastDone?.date })) };
      });
    const property = fc.asyncProperty(units, twoOrders, async (unit, [one, other]) => {
      expect(await outcome(unit, other)).toEqual(await outcome(unit, one));
    });
    await fc.assert(property, { seed: 5, numRuns: 30 });
  });

  it('more miles or more days never make an item less urgent', async () => {
    const thousands = (most) => fc.nat(most * 10).map((hundreds) => hundreds * 100);
    const record = fc.record({
      daysAgo: fc.nat(900),
      odometer: thousands(120),
      isEstimate: fc.boolean(),
      serviceTypes: fc.subarray(['oil_change', 'tire_rotation', 'brake_fluid', 'coolant'], { minLength: 1 }),
    });
    const start = fc.record({
      odometerUnit: units,
      year: fc.integer({ min: 2011, max: 2027 }),
      addedAt: fc.oneof(fc.nat(600), thousands(120)),
      records: fc.array(record, { maxLength: 4 }),
      powertrain: fc.constantFrom(null, 'gasoline', 'diesel', 'hybrid', 'electric'),
      setAside: fc.option(fc.record({ daysAgo: fc.nat(90), odometer: thousands(300) }), { freq: 2 }),
      isRelabelled: fc.boolean(),
      corrected: fc.option(thousands(120), { freq: 2 }),
    });
    const drives = fc.array(fc.tuple(fc.oneof(fc.nat(1), fc.nat(300)), fc.oneof(fc.nat(300), thousands(9))), {
      minLength: 6,
    });
    const property = fc.asyncProperty(
      start,
      drives,
      async ({ odometerUnit, year, addedAt, records, corrected, powertrain, setAside, isRelabelled }, legs) => {
        const own = await offlineGarage({ odometer: addedAt, odometerUnit });
        const [ownStore, car] = [own.phone.store, { ...own.vehicle, year, powertrain }];
        const read = (figure, day) =>
          ownStore.edit((editor) => saveReading(editor, car, figure, new Date(`${day}T12:00`)));
        for (const { daysAgo, isEstimate, ...given } of records) {
          const estimatedOdometer = isEstimate ? given.odometer : null;
          await own.addRecord(0, { ...given, estimatedOdometer, date: addDays(TEST_DAY, -daysAgo) });
        }
        if (corrected !== null) await read(corrected, TEST_DAY);
        if (setAside) {
          const date = addDays(TEST_DAY, -setAside.daysAgo);
          const fields = { date, odometer: setAside.odometer, odometerUnit, serviceTypes: ['tire_rotation'] };
          const id = crypto.randomUUID();
          const dealers = { id, entity: 'record', parentId: car.id, fields: { ...fields, source: 'dealer' } };
          own.backend.world.identify(own.token).put(dealers);
          own.backend.behave('answer');
          await own.phone.syncRows();
          own.backend.behave('offline');
          await ownStore.edit((editor) => setFigureAside(editor, car, { id, odometer: setAside.odometer }));
        }
        if (isRelabelled) {
          car.odometerUnit = odometerUnit === 'mi' ? 'km' : 'mi';
          await ownStore.edit((editor) => relabelDistances(editor, car.id, car.odometerUnit));
        }
        let before = await readSchedule(ownStore, car, TEST_DAY);
        for (const [days, distance] of legs) {
          const today = addDays(before.today, days);
          if (distance > 0) await read(before.odometer.value + distance, today);
          const after = await readSchedule(ownStore, car, today);
          after.items.forEach((item, at) => {
            const earlier = before.items[at];
            expect(STANDING_RANK[item.standing]).toBeGreaterThanOrEqual(STANDING_RANK[earlier.standing]);
            expect([item.distanceLeft <= earlier.distanceLeft, item.daysLeft <= earlier.daysLeft]).toEqual([
              true,
              true,
            ]);
          });
          before = after;
        }
        await own.phone.close();
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 60 });
  });

  it('the indexed answers equal those worked out from every row, after any edits', async () => {
    const step = fc.tuple(fc.constantFrom('add', 'add', 'edit', 'delete', 'read'), fc.nat(), fields);
    const property = fc.asyncProperty(units, fc.array(step, { maxLength: 14, size: 'max' }), (unit, steps) =>
      inGarage(unit, async (own, ownStore) => {
        for (const [action, pick, values] of steps) {
          const target = (await ownStore.list('record')).at(-1 - (pick % 2));
          await ownStore.edit(async (editor) => {
            if (action === 'add') await editor.create('record', own.vehicle.id, values);
            if (action === 'edit' && target) await editor.update('record', target.id, values);
            if (action === 'delete' && target) await editor.remove(target.id);
            if (action === 'read') await saveReading(editor, own.vehicle, values.odometer, ownStore.device.now());
          });
          if (action === 'read') expect((await readOdometer(ownStore, own.vehicle)).value).toBe(values.odometer);
        }
        const records = await ownStore.list('record');
        const { value } = currentOdometer(
          [...(await ownStore.list('reading', own.vehicle.id)), ...(await ownStore.list('record', own.vehicle.id))],
          unit,
        );
        const [newest] = records
          .filter(({ serviceTypes }) => serviceTypes.includes('oil_change'))
          .sort((a, b) => b.date.localeCompare(a.date) || odometerIn(unit, b) - odometerIn(unit, a));
        const result = await readSchedule(ownStore, own.vehicle, TEST_DAY);
        expect(result.odometer.value).toBe(value);
        expect(itemOf(result).lastDone?.date).toBe(newest?.date);
        const { odometer: doneAt, estimatedOdometer } = itemOf(result).lastDone ?? {};
        if (estimatedOdometer === null) expect(doneAt).toBe(odometerIn(unit, newest));
        if (newest) expect(doneAt).toBeLessThanOrEqual(Math.min(value, odometerIn(unit, newest)));

        const totals = await readYearTotals(ownStore, own.vehicle.id);
        const sum = (rows, figure) => rows.reduce((total, row) => total + (row[figure] ?? 0), 0);
        expect([sum(totals, 'records'), sum(totals, 'cents')]).toEqual([records.length, sum(records, 'costCents')]);
      }),
    );
    await fc.assert(property, { seed: 5, numRuns: 50 });
  });
});
