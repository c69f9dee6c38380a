import { withCheckDigit } from '@companion/domain';
import { describe, expect, test } from 'vitest';
import { flatRow } from './testing/flat-rows.ts';
import { JEEP, recallServer } from './testing/recall-server.ts';

const OTHER_JEEP = withCheckDigit('1C4RJFBG0GC300999');
const RAM = withCheckDigit('3C7WDNBL0CG100100');
const NEW_JEEP = withCheckDigit('1C4ZZZZZ0WC100100');

describe('with the campaign list alone', () => {
  test('a campaign for the model and year may apply, with parts unknown', async () => {
    const { check, loadCampaigns } = await recallServer();
    await loadCampaigns(flatRow() + flatRow({ code: '20V200000', year: '2017' }));
    expect(await check()).toEqual({
      checked: true,
      dataAsOf: '2020-02-17',
      sample: false,
      recalls: [
        {
          id: `${JEEP}-20V100000`,
          campaignCode: '20V100000',
          title: 'Fuel system: fuel pump',
          reportedOn: '2020-02-14',
          defect: 'The fuel pump may stop.',
          risk: 'The engine can stall.',
          remedy: 'Dealers will replace the pump.',
          partsAvailable: null,
          status: 'open',
          match: 'model',
          doNotDrive: false,
          parkOutside: false,
          sample: false,
        },
      ],
    });
  });

  test('a vehicle that nothing matches is checked, as of the newest record of any make', async () => {
    const { check, loadCampaigns } = await recallServer();
    await loadCampaigns(
      flatRow({ model: 'CHEROKEE' }) +
        flatRow({ make: 'HONDA', createdOn: '20261230' }) +
        flatRow({ make: 'HONDA', createdOn: '20991231', reportedOn: '20261399' }),
    );
    expect(await check()).toMatchObject({ checked: true, dataAsOf: '2026-12-30', recalls: [] });
  });

  test('a make that the file lacks is not checked, whatever it says of accessories and old vehicles', async () => {
    const { check, loadCampaigns } = await recallServer();
    await loadCampaigns(
      flatRow({ make: 'FIAT', model: '500' }) + flatRow({ model: 'ROOF RACK', type: 'E' }) + flatRow({ year: '2004' }),
    );
    expect(await check()).toMatchObject({ checked: false, dataAsOf: null, recalls: [] });
  });

  test('a model that the owner typed is not checked, and still lists its matches', async () => {
    const { check, loadCampaigns } = await recallServer();
    await loadCampaigns(flatRow({ model: 'TRAILHAND', year: '2028' }) + flatRow({ code: '20V200000', year: '2028' }));
    expect(await check(NEW_JEEP, { make: 'Jeep', model: 'trailhand' })).toMatchObject({
      checked: false,
      recalls: [{ campaignCode: '20V100000' }],
    });
  });

  test('one campaign on several rows is one recall, with the advisories of all', async () => {
    const { check, loadCampaigns } = await recallServer();
    await loadCampaigns(
      flatRow({ component: 'SEAT BELTS:FRONT' }) +
        flatRow({ component: 'AIR BAGS:FRONTAL', parkOutside: 'Yes' }) +
        flatRow({ component: 'AIR BAGS:FRONTAL', model: 'GRAND CHEROKEE SRT' }),
    );
    expect((await check()).recalls).toMatchObject([{ title: 'Air bags, seat belts', parkOutside: true }]);
  });

  test('a Dodge Ram campaign reaches the Ram', async () => {
    const { check, loadCampaigns } = await recallServer();
    await loadCampaigns(flatRow({ make: 'DODGE', model: 'RAM 5500', year: '2012' }));
    expect(await check(RAM)).toMatchObject({ checked: true, recalls: [{ match: 'model' }] });
  });

  test('a campaign with no model year may apply to vehicles that existed then', async () => {
    const { check, loadCampaigns } = await recallServer();
    await loadCampaigns(
      flatRow({ year: '9999' }) + flatRow({ code: '96V100000', year: '9999', reportedOn: '19960301' }),
    );
    expect((await check()).recalls).toMatchObject([{ campaignCode: '20V100000' }]);
  });
});

describe("with the maker's statuses", () => {
  test("a VIN's row decides, however the campaign is spelled, and the recall keeps its id", async () => {
    const { check, loadCampaigns, loadStatuses } = await recallServer();
    await loadCampaigns(flatRow({ makerCodes: 'W12, W13' }));
    const [{ id }] = (await check()).recalls as [{ id: string }];
    for (const code of ['20V100000', '20v-100', 'W13']) {
      await loadStatuses([`${JEEP},${code},open,false`]);
      expect((await check()).recalls).toMatchObject([
        { id, campaignCode: '20V100000', match: 'vin', status: 'open', partsAvailable: false },
      ]);
    }
  });

  test('a campaign number may end in a letter', async () => {
    const { check, loadCampaigns, loadStatuses } = await recallServer();
    await loadCampaigns(flatRow({ code: '21V00A000' }));
    await loadStatuses([`${JEEP},21V00A,remedied,true`]);
    expect((await check()).recalls).toMatchObject([{ campaignCode: '21V00A000', status: 'remedied' }]);
  });

  test('a row shows even if the campaign list lacks it, or there is no list', async () => {
    const { check, loadCampaigns, loadStatuses } = await recallServer();
    await loadStatuses([`${JEEP},26V900000,remedy_not_available,`], { asOf: '2027-01-09' });
    const recalls = [
      { campaignCode: '26V900000', status: 'remedy_not_available', partsAvailable: false, match: 'vin' },
    ];
    expect(await check()).toMatchObject({ checked: false, dataAsOf: '2027-01-09', recalls });
    await loadCampaigns(flatRow({ model: 'COMPASS' }));
    expect(await check()).toMatchObject({ checked: true, recalls });
  });

  test('a row takes its text and advisories from a campaign that is listed for other models', async () => {
    const { check, loadCampaigns, loadStatuses } = await recallServer();
    await loadCampaigns(flatRow({ model: 'COMPASS', doNotDrive: 'Yes' }));
    await loadStatuses([`${JEEP},20V100,open,true`]);
    expect((await check()).recalls).toMatchObject([{ risk: 'The engine can stall.', doNotDrive: true, match: 'vin' }]);
    expect((await check(OTHER_JEEP)).recalls).toEqual([]);
  });

  test('a missing row clears a VIN only of the campaigns of a complete file', async () => {
    const { check, loadCampaigns, loadStatuses } = await recallServer();
    await loadCampaigns(
      flatRow() + flatRow({ code: '20V200000' }) + flatRow({ code: '20V300000', makerCodes: 'X1/X2' }),
    );
    const rows = [`${OTHER_JEEP},20V100000,open,true`, `${OTHER_JEEP},X1,open,true`];
    const codes = async () => (await check()).recalls.map(({ campaignCode }) => campaignCode);
    await loadStatuses(rows);
    expect(await codes()).toEqual(['20V100000', '20V200000', '20V300000']);
    await loadStatuses(rows, { complete: true });
    expect(await codes()).toEqual(['20V200000', '20V300000']);
    await loadStatuses([`${OTHER_JEEP},X1,open,true`, `${OTHER_JEEP},X2,open,true`], { complete: true });
    expect(await codes()).toEqual(['20V100000', '20V200000']);
  });

  test('of rows that disagree, the open one decides', async () => {
    const { check, loadStatuses } = await recallServer();
    await loadStatuses([`${JEEP},W12,remedied,true`, `${JEEP},W12,open,true`, `${JEEP},W12,remedied,true`]);
    expect((await check()).recalls).toMatchObject([{ status: 'open' }]);
  });

  test('the answer is as old as the oldest file that it rests on', async () => {
    const { check, loadCampaigns, loadStatuses } = await recallServer();
    await loadCampaigns(flatRow({ createdOn: '20270108' }));
    await loadStatuses([`${OTHER_JEEP},20V100000,open,true`], { asOf: '2026-11-01' });
    expect((await check()).dataAsOf).toBe('2027-01-08');
    expect((await check(OTHER_JEEP)).dataAsOf).toBe('2026-11-01');
    await loadStatuses([`${OTHER_JEEP},20V100000,open,true`], { asOf: '2026-11-01', complete: true });
    expect(await check()).toMatchObject({ dataAsOf: '2026-11-01', recalls: [] });
  });

  test('the most urgent come first, and the remedied last', async () => {
    const { check, loadCampaigns, loadStatuses } = await recallServer();
    await loadCampaigns(
      flatRow({ code: '20V001000', doNotDrive: 'Yes' }) +
        flatRow({ code: '20V002000' }) +
        flatRow({ code: '20V003000', reportedOn: '20200301' }) +
        flatRow({ code: '20V004000' }) +
        flatRow({ code: '20V005000', parkOutside: 'Yes' }) +
        flatRow({ code: '20V006000', doNotDrive: 'Yes' }),
    );
    await loadStatuses([`${JEEP},20V001,remedied,true`, `${JEEP},20V004,remedy_not_available,false`]);
    expect((await check()).recalls.map(({ campaignCode }) => campaignCode[5]).join('')).toBe('654321');
  });
});
