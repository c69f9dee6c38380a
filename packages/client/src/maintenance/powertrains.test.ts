import { expect, it, onTestFinished } from 'vitest';
import { CANNED_VINS } from '../testing/index.ts';
import { offlineGarage, TEST_DAY } from '../testing/test-garage.ts';
import { adjustScheduleItem, readSchedule } from './index.ts';

const EVERY_CAR = ['tire_rotation', 'brake_inspection', 'cabin_air_filter', 'wiper_blades', 'brake_fluid'];
const EVERY_ENGINE = [...EVERY_CAR, 'oil_change', 'engine_air_filter', 'transmission_fluid', 'coolant', 'Drive belt'];
const GASOLINE = [...EVERY_ENGINE, 'spark_plugs'];
const yearly = { interval: { distance: null, months: 12 } };
const every = (serviceType, intervalMiles) => ({ serviceType, intervalMiles, intervalMonths: null });

async function open(changes) {
  const garage = await offlineGarage(changes);
  onTestFinished(() => garage.phone.close());
  const { store } = garage.phone;
  const { id } = garage.vehicle;
  const schedule = async () => readSchedule(store, await store.get('vehicle', id), TEST_DAY);
  return {
    ...garage,
    schedule,
    services: async () => (await schedule()).items.map(({ serviceType }) => serviceType).sort(),
    correct: (fields) => store.edit((editor) => editor.update('vehicle', id, fields)),
    track: (name) => adjustScheduleItem(store, garage.vehicle, name, yearly),
    cache: (template) => store.keep(id, 'scheduleTemplate', template),
  };
}

it.each([
  [{ vin: CANNED_VINS.electricFiat, drive: 'all' }, [...EVERY_CAR, 'Battery coolant', 'Axle fluid']],
  [{ vin: CANNED_VINS.electricFiat }, [...EVERY_CAR, 'Battery coolant']],
  [{ vin: CANNED_VINS.dieselRam }, [...EVERY_ENGINE, 'Fuel filter']],
  [{ vin: CANNED_VINS.hybridJeep }, [...GASOLINE, 'Battery coolant']],
  [{ vin: CANNED_VINS.newerThanData, make: 'Jeep', model: 'Recon' }, GASOLINE],
  [{ drive: 'front' }, GASOLINE],
  [{ drive: 'rear' }, [...GASOLINE, 'Axle fluid']],
  [{ drive: 'all' }, [...GASOLINE, 'Axle fluid', 'Transfer case fluid']],
])('gives general guidance that fits %j', async (vehicle, expected) => {
  const { schedule, services } = await open(vehicle);
  expect(await services()).toEqual(expected.toSorted());
  expect((await schedule()).source).toBe('general');
});

it("drops an owner's choice that the vehicle cannot need, and brings it back if that was a mistake", async () => {
  const { track, correct, services, schedule } = await open();
  await track('oil_change');
  await correct({ powertrain: 'electric' });
  expect(await services()).not.toContain('oil_change');
  await correct({ powertrain: 'hybrid' });
  expect((await schedule()).items[0]).toMatchObject({ serviceType: 'oil_change', ...yearly });
});

it("follows a correction within the maker's cached rows, and filters those cached by 0.2.0", async () => {
  const { cache, correct, services, schedule } = await open();
  const items = [every('oil_change', 8_000), every('spark_plugs', 90_000)];
  const diesel = [every('oil_change', 15_000), every('Fuel filter', 15_000)];
  await cache({ source: 'maker', items, makerItemsByPowertrain: { gasoline: items, diesel, electric: [] } });
  await correct({ powertrain: 'diesel' });
  expect(await services()).toEqual(['Fuel filter', 'oil_change']);
  await cache({ source: 'maker', items });
  expect(await services()).toEqual(['oil_change']);
  await correct({ powertrain: 'electric' });
  expect((await schedule()).source).toBe('general');
});

it("counts an owner's own item and record as the fixed service of that name", async () => {
  const { track, addRecord, schedule, services } = await open({ vin: CANNED_VINS.dieselRam, drive: 'rear' });
  await track('fuel filter');
  await track('Differential fluid');
  const recordId = await addRecord(29_000, { serviceTypes: ['FUEL FILTER'] });
  expect(await services()).toEqual([...EVERY_ENGINE, 'Fuel filter', 'Differential fluid'].sort());
  const item = (await schedule()).items.find(({ serviceType }) => serviceType === 'Fuel filter');
  expect(item).toMatchObject({ ...yearly, lastDone: { recordId } });
});
