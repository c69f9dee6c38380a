import { sampleProfile } from '@companion/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { modelsOf } from '../vin/index.ts';
import { canPlace, reachesVehicle } from './model-names.ts';

function reaches(make: string, name: string, year: number, model: string) {
  return reachesVehicle({ make, model: name, year }, { make, model, year });
}

test.each([
  ['Chrysler', 'TOWN AND COUNTRY', 2014, 'Town & Country'],
  ['Chrysler', 'PACIFICA PLUG-IN HYBRID', 2018, 'Pacifica'],
  ['Chrysler', '300', 2011, '300C'],
  ['Chrysler', '300C', 2014, '300'],
  ['Dodge', 'DURANGO1', 2023, 'Durango'],
  ['Dodge', 'CHALENGER', 2019, 'Challenger'],
  ['Fiat', '500E', 2015, '500e'],
  ['Fiat', '500', 2015, '500e'],
  ['Fiat', '500E', 2024, '500e'],
  ['Jeep', 'WRANGLER 4XE', 2022, 'Wrangler'],
  ['Jeep', 'WRANGLER', 2018, 'Wrangler JK'],
  ['Jeep', 'GRAND CHEROKEE', 2022, 'Grand Cherokee L'],
  ['Jeep', 'GRAND CHEROKEE 4XE', 2022, 'Grand Cherokee'],
  ['Jeep', 'GRAND WAGONEER L', 2023, 'Grand Wagoneer'],
  ['Jeep', 'UNKNOWN', 2020, 'Compass'],
  ['Jeep', 'GRAND CHEROKEE', 2028, 'jeep grand-cherokee limited'],
  ['Ram', 'RAM 3500', 2012, '3500'],
  ['Ram', '3500 CAB CHASSIS', 2016, '3500'],
  ['Ram', 'PROMASTER', 2019, 'ProMaster 2500'],
  ['Ram', 'PROMASTER BEV', 2024, 'ProMaster 3500'],
  ['Ram', 'C/V', 2014, 'Cargo Van'],
  ['Ford', 'F150', 2018, 'F-150'],
  ['Ford', 'F-250 SD', 2018, 'F-250'],
  ['Chevrolet', 'SILVERADO 2500', 2020, 'Silverado HD'],
  ['Mazda', 'MAZDA3', 2018, 'Mazda3'],
  ['Mercedes-Benz', 'AMG C63', 2018, 'C-Class'],
  ['Lexus', 'RX350', 2018, 'RX'],
  ['BMW', '3 SERIES', 2014, '328i'],
])('%s %s of %i reaches the %s', (make, name, year, model) => {
  expect(reaches(make, name, year, model)).toBe(true);
});

test.each([
  ['Jeep', 'CHEROKEE', 2016, 'Grand Cherokee'],
  ['Jeep', 'GRAND CHEROKEE', 2016, 'Cherokee'],
  ['Jeep', 'GRAND CHEROKEE L', 2022, 'Grand Cherokee'],
  ['Jeep', 'GRAND WAGONEER', 2022, 'Wagoneer'],
  ['Jeep', 'WAGONEER S', 2024, 'Wagoneer'],
  ['Jeep', 'WAGONEER', 2024, 'Wagoneer S'],
  ['Jeep', 'TRAILHAND', 2024, 'Wrangler'],
  ['Ram', 'PROMASTER CITY', 2019, 'ProMaster 1500'],
  ['Ram', 'PROMASTER', 2019, 'ProMaster City'],
  ['Ram', '1500', 2019, 'ProMaster 1500'],
  ['Ram', '2500', 2019, '3500'],
  ['Fiat', '500X', 2015, '500'],
  ['Fiat', '500E', 2015, '500'],
  ['Fiat', '500', 2016, '500X'],
  ['Fiat', '500', 2016, '500L'],
  ['Dodge', 'CHARGER', 2019, 'Challenger'],
  ['Ford', 'TRANSIT', 2018, 'Transit Connect'],
  ['Tesla', 'MODEL S', 2020, 'Model 3'],
])('%s %s of %i does not reach the %s', (make, name, year, model) => {
  expect(reaches(make, name, year, model)).toBe(false);
});

test('a campaign under a sister make reaches a model that its own make lacks', () => {
  const van = { make: 'Ram', model: 'ProMaster 1500', year: 2019 };
  expect(reachesVehicle({ make: 'Dodge', model: 'PROMASTER', year: 2019 }, van)).toBe(true);
  const caravan = { make: 'Chrysler', model: 'Grand Caravan', year: 2021 };
  expect(reachesVehicle({ make: 'Dodge', model: 'GRAND CARAVAN', year: 2021 }, caravan)).toBe(false);
});

test('only a name that the VIN data lacks cannot be placed', () => {
  const placed = (make: string, model: string) => canPlace({ make, model, year: 2023 }, sampleProfile.makes);
  expect([placed('Dodge', 'DURANGO1'), placed('Dodge', 'PROMASTER'), placed('Jeep', 'AVENGER')]).toEqual([
    true,
    true,
    false,
  ]);
});

test('every model is reached by its own name, in any case and with or without its make', () => {
  const vehicles = [...sampleProfile.makes, 'Ford', 'Toyota', 'BMW', 'Mercedes-Benz', 'Honda'].flatMap((make) =>
    modelsOf(make).map(({ model, from }) => ({ make, model, year: from })),
  );
  fc.assert(
    fc.property(fc.constantFrom(...vehicles), fc.boolean(), (vehicle, withMake) => {
      const model = `${withMake ? `${vehicle.make} ` : ''}${vehicle.model}`.toUpperCase();
      expect(reachesVehicle({ ...vehicle, model }, vehicle)).toBe(true);
    }),
    { seed: 573, numRuns: 500 },
  );
});
