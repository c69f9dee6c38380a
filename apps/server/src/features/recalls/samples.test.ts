import { describeVehicle, sampleProfile } from '@companion/domain';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { decodeVin } from '../vin/index.ts';
import { checkRecalls } from './check.ts';
import { SAMPLE_VEHICLES } from './samples.ts';
import { flatRow } from './testing/flat-rows.ts';
import { recallServer } from './testing/recall-server.ts';

test('each sample VIN decodes to the vehicle and shows the state that it is listed with', async () => {
  const { owner, check } = await recallServer();
  const leading = {};
  for (const { vin, vehicle, shows } of (await owner.call('GET', '/sample-vins')).json().vins) {
    expect(describeVehicle(decodeVin(vin, sampleProfile))).toBe(vehicle);
    const { recalls, ...answer } = await check(vin);
    expect(answer).toEqual({ checked: true, dataAsOf: '2027-01-10', sample: true });
    expect(recalls.filter((recall) => !recall.sample)).toEqual([]);
    Object.assign(leading, { [shows]: recalls[0] });
  }
  expect(leading).toMatchObject({
    'An open recall': { status: 'open', partsAvailable: true, doNotDrive: false, parkOutside: false },
    'Parts not yet available': { status: 'open', partsAvailable: false },
    'No remedy yet': { status: 'remedy_not_available' },
    'Do not drive': { status: 'open', doNotDrive: true },
    'Park outside': { status: 'open', parkOutside: true },
    'A remedied recall': { status: 'remedied' },
    'No recalls': undefined,
  });
});

test('any other VIN is not checked until data is imported', async () => {
  const { check } = await recallServer();
  expect(await check()).toEqual({ checked: false, dataAsOf: null, sample: false, recalls: [] });
});

test('a sample VIN gets imported campaigns too, not labelled as samples', async () => {
  const { check, loadCampaigns } = await recallServer();
  await loadCampaigns(flatRow({ make: 'ALFA ROMEO', model: 'STELVIO', year: '2020' }));
  expect((await check('ZASPAKBN5L7000107')).recalls).toMatchObject([{ campaignCode: '20V100000', sample: false }]);
});

test('real mode has no samples', async () => {
  const server = await startTestServer({ profile: sampleProfile });
  onTestFinished(() => server.close());
  const vehicle = { vin: SAMPLE_VEHICLES[0]!.vin, year: 2019, make: 'Jeep', model: 'Grand Cherokee' };
  expect(await checkRecalls(server.context, { ...vehicle, modelFromOwner: false })).toMatchObject({
    checked: false,
    recalls: [],
  });
});
