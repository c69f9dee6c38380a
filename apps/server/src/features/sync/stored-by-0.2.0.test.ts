// Release 0.2.0 (commit 89d1984) wrote these files, with its own client and server, and they never change. The next
// release adds a folder and a test like these: run two `steppedPhone`s against a real-mode `startTestServer`, leave one
// with unsent work, and save its database, photos and token beside the stopped server's database.
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import {
  httpTransport,
  listNotSynced,
  readHistoryPage,
  readOdometer,
  readSchedule,
  readSyncProgress,
  readYearTotals,
  retryNotSynced,
  WHOLE_ACCOUNT,
} from '@companion/client';
import { memoryDevice, testPhone } from '@companion/client/testing';
import { dealerSchema, ownerAccountSchema, recallCheckSchema } from '@companion/domain';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { openContext } from '../../context.ts';
import { sqliteFileIn } from '../../db/connect.ts';
import { readSettings } from '../../settings.ts';
import { scratchInstallation } from '../../testing/index.ts';
import { realProfile, serverForTest } from '../../testing/server-for-test.ts';
import { moveToPostgres } from '../backup/backups.ts';

const STORED = join(import.meta.dirname, 'testing/release-0.2.0');
const TODAY = '2026-11-12';
const now = () => new Date(`${TODAY}T12:00:00Z`);

const ACCOUNT_ID = '9f4b4e1b-c934-42f2-acfb-e058109024ec';
const [JEEP, RAM, MISTYPED_READING, SOLD_CAR, REPORT, DRAFT] = [10, 20, 21, 30, 40, 50].map(
  (number) => `00000000-0000-4000-8000-0000000000${number}`,
);

const jeep = {
  id: JEEP,
  vin: '1C4RJFBGXGC300123',
  year: 2016,
  make: 'Jeep',
  model: 'Grand Cherokee',
  trim: 'Limited',
  nickname: 'Daily',
  odometerUnit: 'mi',
  plate: '1ABC23',
  color: 'Blue',
  preferredDealerId: 'D1001',
  createdAt: '2026-11-02T12:00:00.000Z',
};
const ram = { id: RAM, vin: '1D7RB1GP5BS500100', odometerUnit: 'km', color: 'Red' };
const overrides = [{ id: MISTYPED_READING, odometer: 210_500 }];
const oilChange = {
  parentId: JEEP,
  date: '2026-05-01',
  odometer: 24_000,
  odometerUnit: 'mi',
  serviceTypes: ['oil_change', 'Undercoating'],
  notes: 'Synthetic 0W-20, “full” ✓',
  costCents: 8_950,
  performedBy: 'Corner Garage',
  source: 'user',
};
const ramRecord = { parentId: RAM, date: '2026-08-01', odometer: 115_000, odometerUnit: 'km', costCents: null };
const dealerRecord = { parentId: JEEP, odometer: 29_900, performedBy: 'Harbor Motors', source: 'dealer' };
const unsentRecord = { parentId: JEEP, odometer: 30_100, notes: 'Saved with no signal', costCents: 9_500 };
const heldRecord = { date: '2026-10-20', odometer: 79_500, notes: 'Front pads', costCents: 31_000 };
const harbor = { name: 'Harbor Motors', address: '100 Example Street, Boston, MA 02134', phone: '617-555-0101' };
const report = {
  id: REPORT,
  parentId: JEEP,
  occurredAt: '2026-11-01T22:30:00.000Z',
  minutesEastOfUtc: -300,
  lat: 42.3601,
  lng: -71.0589,
  locationText: 'Main St at 2nd Ave',
  description: 'Hit from behind.\nStopped at the light.',
  otherParty: {
    name: 'Other Driver',
    phone: '617-555-0169',
    insurer: 'Sample Casualty',
    policyNumber: 'SC-2002',
    plate: '9XYZ87',
    vehicle: 'Gray sedan',
  },
  furtherParties: [
    {
      name: 'Third Driver',
      phone: '617-555-0161',
      insurer: 'Model Assurance',
      policyNumber: 'MA-3003',
      plate: '5JKL55',
      vehicle: 'White van',
    },
  ],
  witnesses: [
    { name: 'First Witness', phone: '617-555-0171' },
    { name: 'Second Witness', phone: '617-555-0179' },
    { name: 'Third Witness', phone: '617-555-0173' },
  ],
  police: { officer: 'Duty Officer', badge: '4411', reportNumber: 'R-2026-118' },
  conditions: { weather: 'Rain', road: 'Wet' },
  injuries: false,
  repairShop: { id: 'D1001', ...harbor },
  status: 'complete',
};
const draft = {
  id: DRAFT,
  parentId: null,
  description: 'Scraped in a rental.',
  witnesses: [{ name: 'Lot Attendant', phone: '617-555-0174' }],
  status: 'draft',
};

/** The account once every phone has synced. */
const SYNCED = {
  driver: [
    { name: 'Test Owner', phone: '617-555-0143', ownRoadsideName: 'Motor club', ownRoadsideNumber: '800-555-0151' },
  ],
  // The phone's "Hauler" was applied and its reply lost. Applied again, it would undo the other phone's later name.
  vehicle: [jeep, { ...ram, nickname: 'Work truck' }],
  reading: [
    { parentId: JEEP, date: '2026-11-02', odometer: 29_700, odometerUnit: 'mi', overrides: [] },
    { parentId: RAM, odometer: 120_000, odometerUnit: 'km' },
    { parentId: RAM, odometer: 120_500, overrides },
    { parentId: RAM, odometer: 121_000, overrides },
    { parentId: RAM, odometer: 210_500, id: MISTYPED_READING },
  ],
  record: [oilChange, ramRecord, dealerRecord, unsentRecord],
  scheduleChoice: [
    { parentId: JEEP, serviceType: 'cabin_air_filter', intervalDistance: null, enabled: false },
    { parentId: JEEP, serviceType: 'oil_change', intervalDistance: 5_000, intervalMonths: 6, enabled: true },
  ],
  booking: [
    { dealer: harbor, slotStart: '2026-11-05T15:00:00.000Z', comment: 'It pulls left.', status: 'completed' },
    { dealer: harbor, recall: { campaignCode: '00V902000', title: 'Seat belts: anchorage' }, status: 'confirmed' },
  ],
  insurancePolicy: [
    { insurer: 'Example Mutual', policyNumber: 'EM-1001', startDate: '2026-07-01', endDate: '2027-06-30' },
  ],
  roadsideRequest: [
    {
      type: 'tow',
      lat: 42.35,
      lng: -71.13,
      landmark: 'Exit 17',
      reference: 'TOW-77',
      arrivalAt: '2026-11-02T12:45:00.000Z',
    },
  ],
  accidentReport: [report],
  receiptPhoto: [photo('oil receipt'), photo('new receipt')],
  insuranceCard: [photo('insurance card'), photo('back of the card')],
  accidentPhoto: [
    { ...photo('scene'), parentId: REPORT, shot: 'scene', caption: 'From the curb' },
    { ...photo('plates'), parentId: REPORT, shot: 'plates' },
    { ...photo('their damage'), parentId: REPORT, shot: 'theirDamage' },
  ],
};
const draftPhoto = { ...photo('draft'), parentId: DRAFT, shot: 'ownDamage' };
const NOT_HERE = { file: null };

/** Each stored photo is its name between a few bytes that are not text. */
function photo(name) {
  return { file: `\xff\xd8\x00${name}\xff\xd9` };
}

async function readPhoto(store, id) {
  const bytes = await store.files.read(id);
  return { file: bytes && Buffer.from(bytes).toString('latin1') };
}

const SORTED_BY = { reading: 'odometer', record: 'date', scheduleChoice: 'serviceType', booking: 'slotStart' };

/** Every live row, with its file if it has one. */
async function readAll(store) {
  const all = {};
  for (const entity of Object.keys(SYNCED)) {
    const keyOf = (row) => (row.takenAt ? row.takenAt + row.sizeBytes : row[SORTED_BY[entity] ?? 'id']);
    const rows = (await store.list(entity)).toSorted((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
    all[entity] = await Promise.all(rows.map(async (row) => ({ ...row, ...(await readPhoto(store, row.id)) })));
  }
  return all;
}

/** Photos move in the background. */
const eventually = (read) => expect.poll(read, { timeout: 20_000 });

let folder, environment, token;

beforeEach(async () => {
  const scratch = await scratchInstallation();
  environment = scratch.environment;
  folder = environment.DATA_DIR;
  token = await readFile(join(STORED, 'token.txt'), 'utf8');
  onTestFinished(scratch.remove);
});

async function openStoredServer() {
  await copyFile(join(STORED, 'server.sqlite'), sqliteFileIn(folder));
  if (environment.DATABASE_URL) {
    const MAKER_PROFILE = join(folder, 'profile.json');
    await writeFile(MAKER_PROFILE, JSON.stringify(realProfile));
    const context = await openContext(readSettings({ ...environment, MAKER_PROFILE }), now);
    await moveToPostgres(context).finally(() => context.db.destroy());
  }
  const server = await serverForTest({ profile: realProfile, environment, now });
  return { server, transport: httpTransport(await server.app.listen({ host: '127.0.0.1', port: 0 })) };
}

function openPhone(transport, device = memoryDevice(now)) {
  const phone = testPhone(transport, token, device);
  onTestFinished(() => phone.close());
  return phone;
}

async function openStoredPhone(transport) {
  const device = memoryDevice(now);
  await copyFile(join(STORED, 'phone.sqlite'), join(folder, 'phone.sqlite'));
  const database = new DatabaseSync(join(folder, 'phone.sqlite'));
  onTestFinished(() => database.close());
  device.databases.set(ACCOUNT_ID, database);
  for (const name of await readdir(join(STORED, 'photos'))) {
    await device.files(ACCOUNT_ID).write(name, new Uint8Array(await readFile(join(STORED, 'photos', name))));
  }
  const phone = openPhone(transport, device);
  // As at launch, so that a photo which today's code takes for a stray is missed.
  await phone.store.sweepFiles();
  return phone;
}

const noSignal = () => Promise.reject(new Error('No signal'));

async function expectStillHeld(store) {
  const held = await listNotSynced(store);
  expect(held).toMatchObject([
    {
      action: 'create',
      parentId: SOLD_CAR,
      reason: 'deleted',
      detail: 'The vehicle was deleted on another device.',
      rows: [{ entity: 'record', fields: heldRecord }, { entity: 'receiptPhoto' }],
    },
  ]);
  expect(await readPhoto(store, held[0].rows[1].id)).toEqual(photo('brake receipt'));
}

async function expectMaintenance(store) {
  const [daily, truck] = [await store.get('vehicle', JEEP), await store.get('vehicle', RAM)];
  expect(await readOdometer(store, daily)).toMatchObject({ value: 30_100, unit: 'mi', date: '2026-11-11' });
  expect(await readOdometer(store, truck)).toMatchObject({ value: 121_000, unit: 'km', date: '2026-11-10' });
  expect(await readSchedule(store, daily, TODAY)).toMatchObject({
    source: 'maker',
    items: [
      { serviceType: 'oil_change', dueOdometer: 35_100, dueDate: '2027-05-11' },
      { serviceType: 'tire_rotation', dueOdometer: 39_900 },
      { serviceType: 'cabin_air_filter', enabled: false },
      { serviceType: 'Transfer case fluid', dueOdometer: 60_000 },
      { serviceType: 'coolant', dueOdometer: 150_000 },
    ],
  });
  expect((await readHistoryPage(store, JEEP)).records).toMatchObject([
    { ...unsentRecord, receipts: 1 },
    { ...dealerRecord, receipts: 0 },
    { ...oilChange, receipts: 1 },
  ]);
  expect(await readYearTotals(store, JEEP)).toEqual([{ year: '2026', records: 3, cents: 22_450 }]);
}

async function expectDeviceValues(store) {
  expect(await store.kept(WHOLE_ACCOUNT, 'account', ownerAccountSchema)).toMatchObject({
    value: { id: ACCOUNT_ID, displayName: 'Test Owner', email: 'owner@example.com' },
    savedAt: '2026-11-05T18:00:00.000Z',
  });
  expect((await store.kept(JEEP, 'recalls', recallCheckSchema)).value.recalls).toMatchObject([
    { campaignCode: '00V901000', status: 'open', match: 'vin' },
    { campaignCode: '00V902000', status: 'open', match: 'model' },
  ]);
  expect((await store.kept(JEEP, 'dealer:D1001', z.object({ dealer: dealerSchema }))).value.dealer).toMatchObject(
    harbor,
  );
  expect((await store.kept(DRAFT, 'typing', z.unknown())).value).toEqual({ locationText: 'Airport lot, level' });
}

test('the phone opens whole with no signal', async () => {
  const { store } = await openStoredPhone(noSignal);
  expect(await readAll(store)).toMatchObject({
    ...SYNCED,
    vehicle: [jeep, { ...ram, nickname: 'Hauler' }],
    accidentReport: [{ ...report, police: { ...report.police, reportNumber: 'R-1' } }, draft],
    insuranceCard: [photo('insurance card'), NOT_HERE],
    accidentPhoto: [...SYNCED.accidentPhoto.slice(0, 2), draftPhoto],
  });
  await expectMaintenance(store);
  await expectDeviceValues(store);
  await expectStillHeld(store);
  const progress = await readSyncProgress(store);
  expect(progress).toMatchObject({ notSynced: 1, syncedAt: '2026-11-09T12:00:00.000Z' });
  // Rows that an upgrade offers to the server again count too.
  expect(progress.unsent).toBeGreaterThanOrEqual(10);
});

test('the server opens whole, for the old token and the old password', async () => {
  const { server, transport } = await openStoredServer();
  const { api, store, syncRows } = openPhone(transport);
  await syncRows();
  await eventually(() => readAll(store)).toMatchObject({
    ...SYNCED,
    driver: [{ ...SYNCED.driver[0], phone: '617-555-0142', ownRoadsideNumber: '800-555-0150' }],
    record: [oilChange, { serviceTypes: ['wiper_blades'], costCents: 2_400 }, ramRecord, dealerRecord],
    accidentReport: [
      {
        ...report,
        otherParty: { ...report.otherParty, phone: '617-555-0160' },
        witnesses: [report.witnesses[0], { name: 'Second Witness', phone: '617-555-0172' }],
      },
    ],
    receiptPhoto: [photo('oil receipt'), photo('wiper receipt')],
    accidentPhoto: SYNCED.accidentPhoto.with(1, { shot: 'plates', ...NOT_HERE }),
  });
  expect((await api.listBookings()).bookings).toMatchObject(SYNCED.booking.toReversed());
  expect(await api.getDealer({ params: { id: 'D1001' } })).toMatchObject(harbor);
  expect((await api.checkRecalls({ params: { id: JEEP } })).recalls).toMatchObject([
    { match: 'vin' },
    { match: 'model' },
  ]);
  expect(await api.getScheduleTemplate({ params: { id: JEEP } })).toMatchObject({ source: 'maker' });

  const email = 'owner@example.com';
  await expect(server.signIn({ email, password: 'not the password' })).rejects.toThrow();
  const owner = await server.signIn({ email, password: 'stored by release 0.2.0' });
  expect((await owner.call('GET', '/account')).json()).toMatchObject({
    id: ACCOUNT_ID,
    displayName: 'Test Owner',
    email,
  });
});

test('every unsent edit and photo reaches the server once, and a new phone sees the same', async () => {
  const { transport } = await openStoredServer();
  const [stored, fresh] = [await openStoredPhone(transport), openPhone(transport)];
  await stored.syncRows();
  await eventually(() => readAll(stored.store)).toMatchObject({
    ...SYNCED,
    accidentReport: [report, draft],
    accidentPhoto: [...SYNCED.accidentPhoto, draftPhoto],
  });
  // The draft and its photo wait for a vehicle.
  await eventually(() => readSyncProgress(stored.store)).toMatchObject({ unsent: 2, notSynced: 1 });
  await expectMaintenance(stored.store);
  await expectDeviceValues(stored.store);
  await expectStillHeld(stored.store);

  await fresh.syncRows();
  await eventually(() => readAll(fresh.store)).toMatchObject(SYNCED);
  expect(await fresh.store.get('accidentReport', REPORT)).toEqual(await stored.store.get('accidentReport', REPORT));
});

test('the held record and the draft can be given a vehicle, with their photos', async () => {
  const { transport } = await openStoredServer();
  const [stored, fresh] = [await openStoredPhone(transport), openPhone(transport)];
  await stored.syncRows();
  const [held] = await listNotSynced(stored.store);
  await retryNotSynced(stored.store, held, RAM);
  await stored.store.edit((editor) => editor.attach(DRAFT, RAM));
  await stored.syncRows();
  await eventually(() => readSyncProgress(stored.store)).toMatchObject({ unsent: 0, notSynced: 0 });

  await fresh.syncRows();
  await eventually(() => readAll(fresh.store)).toMatchObject({
    ...SYNCED,
    record: SYNCED.record.toSpliced(2, 0, { ...heldRecord, parentId: RAM }),
    receiptPhoto: SYNCED.receiptPhoto.toSpliced(1, 0, photo('brake receipt')),
    accidentReport: [report, { ...draft, parentId: RAM }],
    accidentPhoto: [...SYNCED.accidentPhoto, draftPhoto],
  });
  expect(await readAll(fresh.store)).toEqual(await readAll(stored.store));
});
