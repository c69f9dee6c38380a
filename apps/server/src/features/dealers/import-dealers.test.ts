import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sampleProfile } from '@companion/domain';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { openContext } from '../../context.ts';
import { ImportFile } from '../../imports/index.ts';
import { readSettings } from '../../settings.ts';
import { startTestServer } from '../../testing/index.ts';
import { importDealers } from './import-dealers.ts';
import { findDealer } from './index.ts';
import { searchDealers } from './network.ts';

const EXAMPLE = readFileSync(new URL('../../../../../examples/dealers.csv', import.meta.url), 'utf8');
const BOSTON = { id: 'A1', name: 'Harbor', address: '1 Main St', city: 'Boston', state: 'MA', zip: '02134' };

const server = await startTestServer();
afterAll(() => server.close());
let log: string[];

async function load(content: string) {
  const path = join(server.context.settings.DATA_DIR, 'dealers.csv');
  await writeFile(path, content);
  log = [];
  return importDealers(server.context, new ImportFile(path, (line) => log.push(line)));
}

function csv(...changes) {
  const rows = changes.map((change) => ({ ...BOSTON, phone: '617-555-0101', ...change }));
  return [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) => `"${cells.join('","')}"`).join('\n');
}

it('loads the example, in place of the samples', async () => {
  expect(await load(EXAMPLE)).toMatchObject({ rowCount: 6, certified: 3, withoutHours: 1, placedByZip: 1 });
  const owner = await server.signInAsGuest();
  const { dealers } = (await owner.call('GET', '/dealers?zip=02134')).json();
  expect(dealers.map(({ id, timeZone }) => `${id} ${timeZone}`)).toEqual([
    'D1001 America/New_York',
    'D1002 America/Chicago',
    'D1004 America/Puerto_Rico',
    'D1006 America/Denver',
    'D1003 America/Phoenix',
    'D1005 Pacific/Guam',
  ]);
  expect(dealers[1]).toMatchObject({
    address: '200 Example Avenue, Suite 4, Chicago, IL 60614',
    phone: '312-555-0102',
    hours: { monday: [{ opens: '07:00', closes: '18:00' }], sunday: [] },
    sample: false,
  });
  expect(dealers[1]).not.toHaveProperty('slotCapacity');
  const capacities = ['D1001', 'D1003', 'D1006'].map(async (id) => (await findDealer(server.context, id)).slotCapacity);
  expect(await Promise.all(capacities)).toEqual([4, 2, 0]);
});

it.each([
  [{ zip: '2134' }, { address: '1 Main St, Boston, MA 02134' }],
  [{ zip: '21341234' }, { address: '1 Main St, Boston, MA 02134' }],
  [{ zip: '2134-1234' }, { address: '1 Main St, Boston, MA 02134' }],
  [
    { zip: '2.134E+03', phone: '6.175550101E+09', lat: '4.235720E+01', lng: '-7,113010E+01', capacity: '4.00E+00' },
    { address: '1 Main St, Boston, MA 02134', phone: '617-555-0101', lat: 42.3572, lng: -71.1301, slotCapacity: 4 },
  ],
  [{ zip: '901' }, { timeZone: 'America/Puerto_Rico' }],
  [{ zip: '9011234' }, { timeZone: 'America/Puerto_Rico' }],
  [
    { zip: '96913', Latitude: '13,4877', Longitude: '144,7815' },
    { lng: 144.7815, timeZone: 'Pacific/Guam' },
  ],
  [{ zip: '86515' }, { timeZone: 'America/Denver' }],
  [{ zip: '00001', lat: '33.45', lng: '-112.07' }, { timeZone: 'America/Phoenix' }],
  [{ lat: '0', lng: '0' }, { lat: expect.closeTo(42.35, 1) }],
  [{ 'Time Zone': 'america/chicago' }, { timeZone: 'America/Chicago' }],
  [{ phone: '+1 (617) 555 0101' }, { phone: '617-555-0101' }],
  [{ 'Tues Open': '8:30 AM', 'Tues Close': '6:00 PM' }, { hours: { tuesday: [{ opens: '08:30', closes: '18:00' }] } }],
  [{ monday: 'Closed', tuesday: 'closed' }, { hours: null }],
])('reads %j', async (cells, dealer) => {
  await load(csv(cells));
  expect(await findDealer(server.context, 'A1')).toMatchObject(dealer);
});

it.each([
  [{ zip: '00001' }, 'The ZIP code 00001 is unknown'],
  [{ zip: '021341' }, 'five or nine digits'],
  [{ lat: '42.35', lng: '71.13' }, 'Check the minus signs'],
  [{ lat: '-71.13', lng: '42.35' }, 'Check the minus signs'],
  [{ lat: '42.35', lng: '' }, 'both lat and lng'],
  [{ timeZone: 'EST' }, 'such as America/Chicago'],
  [{ timeZone: 'America/Boston' }, 'such as America/Chicago'],
  [{ phone: '555-0101' }, 'area code'],
  [{ slotCapacity: '1.5' }, 'whole number'],
  [{ friday: '8-9' }, 'friday "8-9": It could be morning or afternoon'],
  [{ mondayOpen: '8:30 AM' }, 'Write hours such as'],
  [{ name: '' }, 'name "": It is empty'],
])('names the line and the cause for %j', async (cells, cause) => {
  await expect(load(csv(cells))).rejects.toThrow('1 bad row');
  expect(log).toEqual([expect.stringMatching(/^Line 2: /)]);
  expect(log[0]).toContain(cause);
});

it('keeps the earlier list when a file has a bad row', async () => {
  await load(csv({}));
  await expect(load(csv({ id: 'B' }, { id: 'B' }))).rejects.toThrow('unchanged');
  expect(log).toEqual(['Line 3: The id B is also on line 2.']);
  expect(await findDealer(server.context, 'A1')).not.toBeNull();
  expect(await findDealer(server.context, 'B')).toBeNull();
});

it('names the dealers that left, and another instance follows at once', async () => {
  const other = await openContext(readSettings(server.environment));
  onTestFinished(() => other.db.destroy());
  await load(csv({}, { id: 'B' }));
  expect(await findDealer(other, 'B')).toMatchObject({ id: 'B' });
  expect(await load(csv({}))).toMatchObject({ left: ['B'] });
  expect(await findDealer(other, 'B')).toBeNull();
});

it('has no sample dealer in real mode', async () => {
  const real = await startTestServer({ profile: { ...sampleProfile, sample: false } });
  onTestFinished(() => real.close());
  expect((await searchDealers(real.context, { zip: '02134', limit: 20 })).dealers).toEqual([]);
  expect(await findDealer(real.context, 'sample-021a')).toBeNull();
});

it('keeps every id as written, and warns of one that a spreadsheet may have shortened', async () => {
  const ids = ['4E-12', '1E-01', '1.2E1', '1E5', '007', '1.23E+11'];
  await load(csv(...ids.map((id) => ({ id }))));
  for (const id of ids) expect(await findDealer(server.context, id)).toMatchObject({ id });
  expect(log).toEqual([expect.stringMatching(/^Line 7: The id 1\.23E\+11 is kept as written/)]);
});

it.each([{ zip: '6.06E+08' }, { phone: '6.18E+09' }, { lat: '4.24E+01', lng: '-71.1301' }])(
  'says that a spreadsheet has shortened %j',
  async (cells) => {
    await expect(load(csv(cells))).rejects.toThrow('1 bad row');
    expect(log).toEqual([expect.stringMatching(`^Line 2: ${Object.keys(cells)[0]} .*digits may be lost`)]);
  },
);

it('finds no dealer for an id that a database would refuse', async () => {
  await load(csv({}));
  expect(await findDealer(server.context, 'A1\0')).toBeNull();
});
