import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { zipOf } from '../../imports/testing/zip.ts';
import { flatRow } from './testing/flat-rows.ts';
import { JEEP, recallServer } from './testing/recall-server.ts';

const NEXT = flatRow({ code: '21V200000' }) + flatRow({ code: '21V300000', make: 'HONDA' });

describe('the campaign list', () => {
  test.each([
    ['as published', NEXT],
    ['zipped', zipOf({ 'FLAT_RCL.txt': NEXT })],
    ['with LF, a BOM and empty lines', `\ufeff\n${NEXT.replaceAll('\r', '\n')}`],
    ['under a title and a header', `Recalls\r\nRECORD_ID\tCAMPNO\tMAKETXT\r\n${NEXT}`],
    ['with no record numbers', NEXT.replace(/^1/gm, '')],
    ['with no last line break', NEXT.trimEnd()],
    ['in the older layout of 27 fields', NEXT.replaceAll('\tNo\tNo', '')],
    ["with another make's broken row", flatRow({ make: 'HONDA', defect: 'One\r\ntwo' }) + NEXT],
  ])('replaces the old one when %s', async (_form, content) => {
    const { check, loadCampaigns } = await recallServer();
    await loadCampaigns(flatRow());
    await loadCampaigns(content);
    expect((await check()).recalls).toMatchObject([{ campaignCode: '21V200000', doNotDrive: false }]);
  });

  test('may hold open quotes, stray bytes, markup, capitals and blank dates', async () => {
    const { check, loadCampaigns } = await recallServer();
    const defect = '"THE JEEP\x92S PUMP\0 MAY STOP.  SEE <A HREF=X>THE LETTER</A> .';
    await loadCampaigns(Buffer.from(flatRow({ defect, reportedOn: '', createdOn: '' }), 'latin1'));
    expect(await check()).toMatchObject({
      dataAsOf: null,
      recalls: [
        { defect: '"The Jeep’s pump may stop. See the letter.', risk: 'The engine can stall.', reportedOn: null },
      ],
    });
  });

  test.each([
    ['empty', '', 'is empty'],
    ['another kind of file', 'vin,status\n1,open\n', "not NHTSA's recall file"],
    ['wrong in its first record', flatRow({ code: '?' }) + NEXT, '1 bad row'],
    ['one endless line', 'x'.repeat(300_000), 'too long'],
    ['cut off in a record', NEXT.slice(0, -40), 'cut off'],
    ['cut off after 27 fields', NEXT.slice(0, -'\tNo\tNo\r\n'.length), 'cut off'],
    ['cut off at the start of a record', `${NEXT}3\t21V`, 'cut off'],
    ['a cut-off zip', zipOf({ 'FLAT_RCL.txt': NEXT }).subarray(0, -30), 'cut off'],
    ['for other makes only', flatRow({ make: 'HONDA' }), 'no recalls for Chrysler'],
    ['for old vehicles only', flatRow({ year: '2004' }), '2011 or newer'],
  ])('is refused when %s, and the old one stays', async (_fault, content, cause) => {
    const { check, loadCampaigns } = await recallServer();
    await loadCampaigns(flatRow());
    await expect(loadCampaigns(content)).rejects.toThrow(cause);
    expect((await check()).recalls).toMatchObject([{ campaignCode: '20V100000' }]);
  });

  test('names each bad row', async () => {
    const { log, loadCampaigns } = await recallServer();
    const rows = flatRow() + flatRow({ year: '16' }) + flatRow({ risk: 'a\tb' }) + flatRow({ doNotDrive: 'Maybe' });
    await expect(loadCampaigns(rows)).rejects.toThrow('3 bad rows');
    expect(log.filter((line) => line.startsWith('Line'))).toEqual([
      'Line 2: Its model year is not four digits.',
      'Line 3: It has 30 fields, not 29.',
      'Line 4: An advisory is not Yes or No.',
    ]);
  });

  test('lists the names that it cannot place', async () => {
    const { loadCampaigns } = await recallServer();
    const rows = flatRow({ model: 'TRAILHAND' }) + flatRow({ make: 'DODGE', model: 'DURANGO1' });
    expect((await loadCampaigns(rows + flatRow({ model: 'JEEPSTER COMMANDO', year: '1970' }))).unplaced).toEqual([
      'JEEP TRAILHAND',
    ]);
  });
});

describe('the status file', () => {
  test('takes values as people write them', async () => {
    const { check, loadStatuses } = await recallServer();
    await loadStatuses([`${JEEP.toLowerCase()},w12,OPEN,Yes`, `${JEEP},W13,Remedy not available,N`]);
    expect((await check()).recalls).toMatchObject([
      { campaignCode: 'W12', status: 'open', partsAvailable: true },
      { campaignCode: 'W13', status: 'remedy_not_available', partsAvailable: false },
    ]);
  });

  test('with a bad row is refused whole, since the row might have kept a recall open', async () => {
    const { check, log, loadStatuses } = await recallServer();
    await loadStatuses([`${JEEP},W12,open,true`]);
    const rows = [`${JEEP},W12,remedied,true`, '1C4RJFBG1GC300123,W12,open,true', `${JEEP},W13,done,perhaps`];
    await expect(loadStatuses(rows)).rejects.toThrow('2 bad rows');
    expect(log.join('\n')).toMatch(/Line 3: vin .*check digit.*\nLine 4: status "done".*partsAvailable "perhaps"/);
    expect((await check()).recalls).toMatchObject([{ status: 'open' }]);
  });
});

test('the command line loads the example files, and fails on a wrong one', async () => {
  const { server, check } = await recallServer();
  const path = (relative: string) => join(import.meta.dirname, relative);
  const companion = (kind: string, example: string, ...options: string[]) =>
    promisify(execFile)(
      process.execPath,
      [path('../../cli/main.ts'), 'import', kind, path(`../../../../../examples/${example}`), ...options],
      { env: server.environment },
    );
  expect((await companion('recalls', 'recalls.txt')).stdout).toContain('Campaigns: 3');
  await companion('recall-status', 'recall-status.csv', '--complete', '--as-of', '2024-06-01');
  await expect(companion('recalls', 'recall-status.csv')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('recall-status.csv was not imported'),
  });
  expect(await check()).toMatchObject({
    dataAsOf: '2024-06-01',
    recalls: [{ match: 'vin', partsAvailable: false }, { match: 'model' }],
  });
});
