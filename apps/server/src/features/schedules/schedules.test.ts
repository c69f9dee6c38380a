import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generalSchedule } from '@companion/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ImportFile } from '../../imports/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { findTemplate } from './find-template.ts';
import { importSchedules } from './import-schedules.ts';

const HEADER = 'make,model,years,serviceType,intervalMiles,intervalMonths';
let server, log;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function load(...lines) {
  const path = join(server.context.settings.DATA_DIR, 'schedules.csv');
  await writeFile(path, lines.join('\n'));
  log = [];
  return importSchedules(server.context, new ImportFile(path, (line) => log.push(line)));
}

const GASOLINE = { powertrain: 'gasoline', drive: null };
const template = (make, model, year, build) =>
  findTemplate(server.context.db, { make, model, year, ...GASOLINE, ...build });

it("serves general guidance, then the maker's schedule, to the vehicle's owner alone", async () => {
  const [owner, stranger] = [await server.signInAsGuest(), await server.signInAsGuest()];
  const id = randomUUID();
  const vehicle = { id, vin: '1C4RJFBGXGC300123', nickname: 'Car', odometer: 1, odometerUnit: 'mi' };
  await owner.call('POST', '/vehicles', vehicle);
  const ask = (who) => who.call('GET', `/vehicles/${id}/schedule`);
  expect((await ask(owner)).json()).toMatchObject(generalSchedule(GASOLINE));

  const example = await readFile(new URL('../../../../../examples/schedules.csv', import.meta.url), 'utf8');
  expect(await load(example)).toMatchObject({ unknownModels: [], unknownServices: [] });
  const { source, items } = (await ask(owner)).json();
  expect(source).toBe('maker');
  expect(items[0]).toEqual({ serviceType: 'oil_change', intervalMiles: 10_000, intervalMonths: 12 });
  expect((await ask(stranger)).statusCode).toBe(404);
});

it("gives a model its own rows, else its make's, and never a similar model's", async () => {
  const { unknownModels } = await load(
    HEADER,
    'JEEP,Cherokee,2014-2018,oil_change,1000,',
    'Jeep,cherokee,2019+,Oil Change,2000,',
    'Jeep,,,oil_change,3000,',
    'Chrysler,TOWN AND COUNTRY,2016,oil_change,4000,',
    'Ram,Ram 1500,all,oil_change,6000,',
    'Fiat,500,,oil_change,7000,',
    'Dodge,Durnago,,oil_change,8000,',
  );
  expect(unknownModels).toEqual(['Dodge Durnago']);
  const expected = [
    ['Jeep', 'Cherokee', 2018, 1000],
    ['Jeep', 'Cherokee', 2030, 2000],
    ['Jeep', 'Cherokee', 2013, 3000],
    ['Jeep', 'Grand Cherokee', 2016, 3000],
    ['Chrysler', 'Town & Country', 2016, 4000],
    ['Ram', '1500', 2011, 6000],
  ];
  for (const [make, model, year, intervalMiles] of expected) {
    expect((await template(make, model, year)).items).toMatchObject([{ serviceType: 'oil_change', intervalMiles }]);
  }
  expect(await template('Fiat', '500e', 2016)).toMatchObject(generalSchedule(GASOLINE));
  expect(await template('Chrysler', 'Town & Country', 2015)).toMatchObject(generalSchedule(GASOLINE));
});

it.each(['7,500', '7.500', '7 500', '7500.00', '7,500 miles'])('reads %s as a spreadsheet saves it', async (miles) => {
  await load('Schedules', '', 'Make;Model;Model Year;Service;Miles;Months', `Jeep;;2011 – 2020;Coolant;${miles};6,0`);
  const coolant = { serviceType: 'coolant', intervalMiles: 7_500, intervalMonths: 6 };
  expect((await template('Jeep', 'Compass', 2016)).items).toEqual([coolant]);
});

it('names each bad row, and keeps the schedules loaded before', async () => {
  await load(HEADER, 'Jeep,,,coolant,9000,');
  const bad = load(
    HEADER,
    'Jeep,,2011-2020,oil_change,5000,6',
    'Jeep,,2020+,Oil change,8000,6',
    'Ford,,,oil_change,5000,6',
    'Jeep,,2020-2011,coolant,5000,',
    'Jeep,,,battery,,',
    'Jeep,,,tires,7.5,1.5',
    'Jeep,?,,alignment,5000,',
  );
  await expect(bad).rejects.toThrow('It has 6 bad rows.');
  expect(log).toEqual([
    'Line 3: Line 2 already gives this service for one of these model years.',
    expect.stringMatching(/^Line 4: make "Ford": Write one of: .*Jeep/),
    'Line 5: years "2020-2011": Write model years as 2016, 2011-2020 or 2021+.',
    'Line 6: It needs miles, months or both.',
    expect.stringMatching(/^Line 7: intervalMiles "7.5": Write a whole number .* intervalMonths "1.5": Write a whole/),
    'Line 8: model "?": Write a model, or nothing for every model.',
  ]);
  expect((await template('Jeep', 'Compass', 2016)).items).toMatchObject([{ intervalMiles: 9_000 }]);
});

it('reads an exponent that keeps every digit, and says so where one may not', async () => {
  await load(HEADER, 'Jeep,Compass,2.016E+03,oil_change,1.0500E+04,1.20E+01');
  const { items } = await template('Jeep', 'Compass', 2016);
  expect(items).toEqual([{ serviceType: 'oil_change', intervalMiles: 10_500, intervalMonths: 12 }]);
  await expect(load(HEADER, 'Jeep,Compass,2016,oil_change,1.05E+04,12')).rejects.toThrow('1 bad row');
  expect(log).toEqual([expect.stringMatching(/^Line 2: intervalMiles "1.05E\+04": .*digits may be lost/)]);
});

const BY_POWERTRAIN = 'make,model,years,Powertrain,serviceType,intervalMiles,intervalMonths';

async function itemsOf(...vehicle) {
  const { source, items } = await template(...vehicle);
  return source === 'general' ? source : items.map((item) => `${item.serviceType} ${item.intervalMiles}`);
}

it('gives each powertrain its nearest rows, and none that it cannot need', async () => {
  await load(
    BY_POWERTRAIN,
    'Ram,,,Diesel,oil_change,15000,',
    'Ram,,,,oil_change,8000,',
    'Ram,,,diesel,fuel_filter,16000,',
    'Ram,,,all,spark_plugs,90000,',
    'Ram,,,gas,Drive belt,120000,',
    'Ram,,,Plug-in hybrid,battery coolant,150000,',
    'Ram,,,,Transfer case fluid,60000,',
  );
  const ram = (powertrain, drive = 'rear') => itemsOf('Ram', '2500', 2018, { powertrain, drive });
  const gasoline = ['oil_change 8000', 'spark_plugs 90000', 'Drive belt 120000'];
  expect(await ram('gasoline')).toEqual(gasoline);
  expect(await ram(null)).toEqual(gasoline);
  expect(await ram('hybrid')).toEqual([...gasoline, 'Battery coolant 150000']);
  expect(await ram('diesel', 'all')).toEqual(['oil_change 15000', 'Fuel filter 16000', 'Transfer case fluid 60000']);
  expect(await ram('electric')).toBe('general');
});

it("passes over rows that change only other engines' oil", async () => {
  await load(BY_POWERTRAIN, 'Jeep,Gladiator,,gasoline,oil_change,9000,', 'Jeep,Gladiator,,,tire_rotation,7000,');
  expect(await itemsOf('Jeep', 'Gladiator', 2021, { powertrain: 'diesel' })).toBe('general');
  expect(await itemsOf('Jeep', 'Gladiator', 2021, { powertrain: 'electric' })).toEqual(['tire_rotation 7000']);
});

it("serves the electric Fiat the 500e's rows, and not the 500's or the make's oil change", async () => {
  const owner = await server.signInAsGuest();
  const id = randomUUID();
  await owner.call('POST', '/vehicles', {
    id,
    vin: '3C3CFFGE4FT500100',
    nickname: 'E',
    odometer: 1,
    odometerUnit: 'mi',
  });
  const served = async () => (await owner.call('GET', `/vehicles/${id}/schedule`)).json().items;
  const others = [HEADER, 'Fiat,500,,coolant,9000,', 'Fiat,,,oil_change,8000,', 'Fiat,,,tire_rotation,7000,'];
  await load(...others);
  expect(await served()).toMatchObject([{ serviceType: 'tire_rotation' }]);
  await load(...others, 'Fiat,500e,2013+,brake_fluid,,24');
  expect(await served()).toMatchObject([{ serviceType: 'brake_fluid' }]);
});

it('refuses an interval that is due soon at once, an unknown powertrain, and a service that it lacks', async () => {
  const bad = load(
    BY_POWERTRAIN,
    'Jeep,,,,tires,500,',
    'Jeep,,,,battery,,1',
    'Jeep,,,steam,coolant,9000,',
    'Jeep,,,electric,oil_change,9000,',
    'Jeep,,,diesel,alignment,501,2',
    'Jeep,,,diesel,alignment,9000,',
  );
  await expect(bad).rejects.toThrow('It has 5 bad rows.');
  expect(log).toEqual([
    expect.stringMatching(/^Line 2: intervalMiles "500": .* from 501 .*"Due soon" the moment it is done\.$/),
    expect.stringMatching(/^Line 3: intervalMonths "1": .* from 2 .*"Due soon" the moment it is done\.$/),
    'Line 4: powertrain "steam": Write gasoline, diesel, hybrid or electric, or nothing for all.',
    'Line 5: That powertrain has no such service.',
    'Line 7: Line 6 already gives this service for one of these model years.',
  ]);
});
