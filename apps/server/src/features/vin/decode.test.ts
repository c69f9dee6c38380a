import { decodedVinSchema, describeVehicle, sampleProfile, withCheckDigit } from '@companion/domain';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decodeVin } from './decode.ts';

const TODAY = new Date('2027-01-06');

/** A VIN's check digit may be left as `_`. */
function decode(vin: string, makes = sampleProfile.makes) {
  return decodeVin(withCheckDigit(vin.replace('_', '0')), { ...sampleProfile, makes }, TODAY);
}

describe('a VIN that the data knows', () => {
  test.each([
    ['1C4RJFBGXGC300123', '2016 Jeep Grand Cherokee', 'Limited'],
    ['1D7RB1GP5BS500100', '2011 Ram 1500', null],
    ['1D7RW3GK_BS500100', '2011 Ram Dakota', 'SXT/SLT'],
    ['2C4JDGAG_CR100100', '2012 Ram Cargo Van', null],
    ['3C7WDNBL_CG100100', '2012 Ram 5500', null],
    ['2C4RC1BG_ER100100', '2014 Chrysler Town & Country', 'Touring'],
    ['JC1NFAEK_H0100100', '2017 Fiat 124 Spider', null],
    ['ZARFAEDN_H7100100', '2017 Alfa Romeo Giulia', null],
    ['ZFBERFAB_H6100100', '2017 Ram ProMaster City', 'ST'],
    ['1C6RRFFG_VN100100', '2027 Ram 1500', 'Big Horn/Lonestar'],
  ])('%s is a supported %s', (vin, vehicle, trim) => {
    const decoded = decode(vin);
    expect(describeVehicle(decoded)).toBe(vehicle);
    expect(decoded).toMatchObject({ trim, supported: true, possibleMakes: [] });
  });

  test.each([
    ['1B3LC56B99N561809', '2009 Dodge Avenger'],
    ['1D7RB1GP_AS500100', '2010 Dodge Ram'],
    ['2C4RVABG9CR100200', '2012 Volkswagen Routan'],
    ['1C4GP64L_VB100100', '1997 Chrysler Town & Country'],
    ['1B7HC16X_VS100100', '1997 Dodge Ram'],
    ['1HGCV1F3_LA100100', '2020 Honda Accord'],
    ['1XPBD49X_GD100100', '2016 Peterbilt 579'],
    ['VF9SP3V3_JM795100', '2018 Bugatti Chiron'],
  ])('%s is a %s, and not supported', (vin, vehicle) => {
    const decoded = decode(vin);
    expect(describeVehicle(decoded)).toBe(vehicle);
    expect(decoded.supported).toBe(false);
  });

  test.each([
    ['3C3CFFGE4FT500100', '2015 Fiat 500e', 'electric', null, 'Hatchback'],
    ['3C6UR5DL9JG200100', '2018 Ram 2500', 'diesel', '6.7L 6-cylinder', 'Pickup'],
    ['1C4JJXP68MW700100', '2021 Jeep Wrangler', 'hybrid', '2.0L 4-cylinder', 'SUV'],
    ['3C3CFFAR_DT500100', '2013 Fiat 500', 'gasoline', '1.4L 4-cylinder', 'Hatchback'],
    ['2C4RC1N7_LR100100', '2020 Chrysler Pacifica', 'hybrid', '3.6L 6-cylinder', 'Minivan'],
    // eTorque, EcoDiesel, flex fuel and natural gas
    ['1C6SRFFT_LN100100', '2020 Ram 1500', 'gasoline', '5.7L 8-cylinder', 'Pickup'],
    ['1C6RR7LM_FS100100', '2015 Ram 1500', 'diesel', '3.0L 6-cylinder', 'Pickup'],
    ['2C4RDGBG_CR100100', '2012 Dodge Grand Caravan', 'gasoline', '3.6L 6-cylinder', 'Minivan'],
    ['3C6UR5H2_EG100100', '2014 Ram 2500', 'gasoline', '5.7L 8-cylinder', 'Pickup'],
    // Gaps and faults in the data
    ['3C4NJCBBXHT629766', '2017 Jeep Compass', 'gasoline', '2.4L 4-cylinder', 'SUV'],
    ['2C3CDBCK_SR100100', '2025 Dodge Charger', 'electric', null, 'Coupe'],
    ['3C6UR5DL_DG200100', '2013 Ram 2500', 'diesel', '6.7L 6-cylinder', 'Pickup'],
    ['1C4RJYB6_SC100100', '2025 Jeep Grand Cherokee', 'hybrid', '2.0L 4-cylinder', 'SUV'],
    ['2C3CDZAG_LH100100', '2020 Dodge Challenger', 'gasoline', '3.6L 6-cylinder', 'Coupe'],
    ['1C4RJFB0_GC300123', '2016 Jeep Grand Cherokee', null, null, 'SUV'],
  ])('%s is a %s: %s, %s, %s', (vin, vehicle, powertrain, engine, body) => {
    const decoded = decode(vin);
    expect(describeVehicle(decoded)).toBe(vehicle);
    expect(decoded).toMatchObject({ powertrain, engine, body });
  });

  test("follows another maker's profile, and its spelling", () => {
    expect(decode('2C4RVABG9CR100200', ['VOLKSWAGEN'])).toMatchObject({ make: 'VOLKSWAGEN', supported: true });
    expect(decode('JF1ZNAA1_H9100100', ['Toyota'])).toMatchObject({ make: 'Toyota', model: '86', supported: true });
    expect(decode('JF1ZNAA1_H9100100', ['Subaru'])).toMatchObject({ make: 'Toyota', supported: false });
    expect(decode('1C4RJFBGXGC300123', ['Toyota'])).toMatchObject({ make: 'Jeep', supported: false });
  });
});

describe('a VIN that fits no pattern', () => {
  test('leaves the model to the owner when it is newer than the data', () => {
    expect(decode('ZARZZZZZ_W7100100')).toEqual({
      year: 2028,
      make: 'Alfa Romeo',
      model: null,
      trim: null,
      powertrain: null,
      engine: null,
      body: null,
      supported: true,
      possibleMakes: [],
    });
  });

  test('leaves the make to the owner too when the prefix serves several', () => {
    expect(decode('1C4ZZZZZ_WC100100')).toMatchObject({
      year: 2028,
      make: null,
      supported: true,
      possibleMakes: ['Chrysler', 'Dodge', 'Jeep', 'Ram', 'Fiat'],
    });
    expect(decode('JF1ZZZZZ_W9100100', ['Subaru'])).toMatchObject({ make: null, possibleMakes: ['Subaru'] });
  });

  test('is supported where the data has a gap, as for the 2023 Tonale', () => {
    expect(decode('ZASPATCW_P3100100')).toMatchObject({ year: 2023, make: 'Alfa Romeo', model: null, supported: true });
  });

  test('is named as far as is known when it is old or foreign', () => {
    expect(decode('1B7ZZZZZ_VS100100')).toMatchObject({ year: 1997, make: 'Dodge', supported: false });
    expect(decode('1HGZZZZZ_WA100100')).toMatchObject({ year: 2028, make: 'Honda', supported: false });
  });

  test.each([
    ['a year in which another make shared the prefix', '2C4ZZZZZ_CR100100', undefined],
    ['a prefix that the make has left', '2C4ZZZZZ_WR100100', ['Volkswagen']],
    ['a year before the prefix was issued', 'ZACZZZZZ_CP100100', undefined],
    ["another market's layout", 'ZFA31200_V0100100', undefined],
    ['a year too far ahead', '1C4ZZZZZ_5C100100', undefined],
    ['no year code', '1C4RJFBG_ZC300123', undefined],
    ['an unknown prefix', '0AAZZZZZ_WC100100', undefined],
  ])('is not supported with %s', (_reason, vin, makes) => {
    expect(decode(vin, makes).supported).toBe(false);
  });
});

describe('any VIN under our prefixes', () => {
  const characters = (count: number) => fc.stringMatching(new RegExp(`^[A-HJ-NPR-Z0-9]{${count}}$`));
  const vins = fc
    .tuple(fc.constantFrom('1C4', '2C4', '1D7', '1B3', '3C6', 'ZFA', 'ZAC', 'JC1', '1J4'), characters(14))
    .map((parts) => parts.join(''));

  test('is supported only with a year in range and a make of the profile to show or choose', () => {
    fc.assert(
      fc.property(vins, (vin) => {
        const { supported, year, make, possibleMakes } = decodedVinSchema.parse(decode(vin));
        if (!supported) return;
        const makes = make ? [make] : possibleMakes;
        expect(year).toBeGreaterThanOrEqual(2011);
        expect(year).toBeLessThanOrEqual(2029);
        expect(makes).not.toEqual([]);
        expect(sampleProfile.makes).toEqual(expect.arrayContaining(makes));
      }),
      { seed: 565, numRuns: 500 },
    );
  });

  test('is never supported without a model when position 7 marks it as old', () => {
    fc.assert(
      fc.property(vins, fc.nat(9), (vin, digit) => {
        const { supported, model } = decode(vin.slice(0, 6) + digit + vin.slice(7));
        expect(supported && model === null).toBe(false);
      }),
      { seed: 565, numRuns: 500 },
    );
  });
});
