import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { testVehicle } from '@companion/client/testing';
import { DRIVER_ROW_ID } from '@companion/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { ImportFile } from '../../imports/index.ts';
import { serverForTest } from '../../testing/server-for-test.ts';
import { restoreBackup, takeBackup } from '../backup/backups.ts';
import { importDealers } from '../dealers/import-dealers.ts';
import { writeAccount } from '../sync/index.ts';
import { issueDeskKey, revokeDeskKey } from './desk-keys.ts';

const [HARBOR, LAKESIDE, NO_CAPACITY] = ['D1', 'D2', 'D3'];
const DEALERS = `id,name,address,city,state,zip,phone,capacity,thursday
${HARBOR},Harbor Motors,1 Main St,Boston,MA,02134,617-555-0101,2,08:00-18:00
${LAKESIDE},Lakeside Motors,2 Main St,Boston,MA,02134,617-555-0102,2,08:00-18:00
${NO_CAPACITY},Summit Motors,3 Main St,Boston,MA,02134,617-555-0103,0,08:00-18:00`;
const SLOT = '2027-01-07T15:00:00.000Z';
const WORK = { odometer: 30_100, odometerUnit: 'mi', costCents: 0 };

let time, server, owner, harbor;

async function newOwner(session) {
  const vehicle = testVehicle();
  await session.call('POST', '/vehicles', vehicle);
  const sync = async (...changes) => (await session.call('POST', '/sync', { changes })).json();
  return {
    ...session,
    vehicle,
    rows: async (entity) => (await sync()).rows.filter((row) => row.fields && (!entity || row.entity === entity)),
    change: (action, entity, rowId, fields) => sync({ id: randomUUID(), action, entity, rowId, fields }),
    book: (changes = {}) =>
      session.call('POST', '/bookings', {
        ...{ id: randomUUID(), vehicleId: vehicle.id, dealerId: HARBOR, slotStart: SLOT, serviceTypes: ['oil_change'] },
        ...changes,
      }),
    statuses: async () => (await session.call('GET', '/bookings')).json().bookings.map(({ status }) => status),
  };
}

async function openDesk(dealerId) {
  const { call, token } = server.withToken(await issueDeskKey(server.context, dealerId));
  return {
    call,
    token,
    list: async (query = '') => (await call('GET', `/desk/bookings${query}`)).json().bookings,
    answer: (action, { id }, body) => call('POST', `/desk/bookings/${id}/${action}`, body),
  };
}

beforeEach(async () => {
  time = Date.parse('2027-01-06T15:00:00Z');
  server = await serverForTest({ now: () => new Date(time) });
  const file = join(server.context.settings.DATA_DIR, 'dealers.csv');
  await writeFile(file, DEALERS);
  await importDealers(server.context, new ImportFile(file, () => undefined));
  owner = await newOwner(await server.signInAsGuest());
  harbor = await openDesk(HARBOR);
});

test('a booking goes from requested to confirmed to completed, and its record joins the history once', async () => {
  await owner.change('create', 'driver', DRIVER_ROW_ID, { name: 'Test Owner', phone: '617-555-0142' });
  expect((await owner.book({ comment: 'It rattles.' })).statusCode).toBe(201);
  const [request] = await harbor.list('?status=requested');
  expect(request.details).toEqual({
    serviceTypes: ['oil_change'],
    recall: null,
    comment: 'It rattles.',
    vehicle: { vin: owner.vehicle.vin, year: 2016, make: 'Jeep', model: 'Grand Cherokee' },
    owner: { name: 'Test Owner', email: null, phone: '617-555-0142' },
  });
  expect((await harbor.answer('confirm', request)).json()).toEqual({ ...request, status: 'confirmed' });
  expect(await owner.rows('booking')).toMatchObject([{ fields: { status: 'confirmed' } }]);
  expect((await harbor.answer('complete', request, { record: WORK })).statusCode).toBe(409);

  time = Date.parse(SLOT);
  const complete = async (record) => (await harbor.answer('complete', request, { record })).statusCode;
  expect(await complete({ ...WORK, cost: 5 })).toBe(400);
  expect(await complete({ ...WORK, date: '2027-01-08' })).toBe(422);
  expect(await owner.statuses()).toEqual(['confirmed']);
  expect([await complete(WORK), await complete(WORK)]).toEqual([200, 200]);
  expect(await owner.statuses()).toEqual(['completed']);
  const fields = { ...WORK, date: '2027-01-07', serviceTypes: ['oil_change'], performedBy: 'Harbor Motors' };
  expect(await owner.rows('record')).toMatchObject([{ fields: { ...fields, source: 'dealer' } }]);
});

describe("a desk's record", () => {
  const TYPO = { ...WORK, odometer: 298_000 };
  let booking;
  const correct = (body, desk = harbor) => desk.call('PUT', `/desk/bookings/${booking.id}/record`, body);
  const figures = async () => (await owner.rows('record')).map(({ fields }) => fields.odometer);

  beforeEach(async () => {
    const [reading] = await owner.rows('reading');
    await owner.change('update', 'reading', reading.id, { date: '2027-01-02' });
    await owner.book();
    [booking] = await harbor.list();
    await harbor.answer('confirm', booking);
    time = Date.parse(SLOT);
  });

  test("must be confirmed when doubtful, and the refusal tells nothing of the owner's history", async () => {
    const refusal = async (record) => (await harbor.answer('complete', booking, { record })).json();
    const high = await refusal(TYPO);
    expect(high).toMatchObject({ status: 422, type: '/problems/doubtful-record' });
    expect(high.detail).not.toMatch(/\d/);
    expect(await refusal({ ...WORK, odometer: 2_980 })).toEqual(high);
    const [fitting, unfitting] = [20_000, 90_000].map((odometer) => ({ ...WORK, date: '2024-01-07', odometer }));
    expect(await refusal(fitting)).toEqual({ ...(await refusal(unfitting)), status: 422 });
    expect([await owner.statuses(), await figures()]).toEqual([['confirmed'], []]);

    await harbor.answer('complete', booking, { record: TYPO, confirmed: true });
    expect([await owner.statuses(), await figures()]).toEqual([['completed'], [298_000]]);
  });

  test('can be corrected by that desk alone, under the same rule', async () => {
    expect((await correct({ record: WORK })).statusCode).toBe(409);
    await harbor.answer('complete', booking, { record: TYPO, confirmed: true });
    expect((await correct({ record: WORK }, await openDesk(LAKESIDE))).statusCode).toBe(404);
    expect((await correct({ record: { ...TYPO, notes: 'Synthetic' } })).statusCode).toBe(200);
    expect((await correct({ record: { ...WORK, odometer: 2_980 } })).statusCode).toBe(422);
    expect((await correct({ record: WORK })).statusCode).toBe(200);
    expect(await figures()).toEqual([30_100]);
  });

  test('can be corrected when 0.2.0 stored it', async () => {
    await harbor.answer('complete', booking);
    expect((await correct({ record: WORK })).statusCode).toBe(409);
    const visit = { date: '2027-01-07', serviceTypes: ['oil_change'], performedBy: 'Harbor Motors', source: 'dealer' };
    const row = { id: randomUUID(), entity: 'record', parentId: owner.vehicle.id, fields: { ...TYPO, ...visit } };
    await writeAccount(server.context, (await owner.call('GET', '/account')).json().id, (writer) => writer.put(row));
    await correct({ record: WORK });
    expect(await figures()).toEqual([30_100]);
  });
});

test("one dealer's key sees and answers no other dealer's bookings, and is no owner's token", async () => {
  await owner.book();
  const [[request], lakeside] = [await harbor.list(), await openDesk(LAKESIDE)];
  expect(await lakeside.list()).toEqual([]);
  for (const action of ['confirm', 'decline', 'complete']) {
    expect((await lakeside.answer(action, request)).statusCode).toBe(404);
  }
  expect((await harbor.call('GET', '/bookings')).statusCode).toBe(401);
  expect((await owner.call('GET', '/desk/bookings')).statusCode).toBe(401);
  expect(await owner.statuses()).toEqual(['requested']);
});

test('a key is stored hashed, and ends when it is replaced or revoked', async () => {
  const { db } = server.context;
  expect(JSON.stringify(await db.selectFrom('deskKeys').selectAll().execute())).not.toContain(harbor.token);
  const newer = await openDesk(HARBOR);
  const statusOf = async (desk) => (await desk.call('GET', '/desk/bookings')).statusCode;
  expect([await statusOf(harbor), await statusOf(newer)]).toEqual([401, 200]);
  await revokeDeskKey(db, HARBOR);
  expect(await statusOf(newer)).toBe(401);
  await expect(revokeDeskKey(db, HARBOR)).rejects.toThrow('has no key');
  await expect(openDesk('nobody')).rejects.toThrow('No dealer has the id');
});

test('pages skip nothing while the desk answers them', async () => {
  for (const hour of [17, 15, 16]) await owner.book({ slotStart: `2027-01-07T${hour}:00:00Z` });
  await (await newOwner(await server.signInAsGuest())).book();
  const seen = [];
  for (let after = ''; after !== null;) {
    const page = (await harbor.call('GET', `/desk/bookings?status=requested&limit=1${after}`)).json();
    seen.push((await harbor.answer('decline', page.bookings[0])).json().slotStart.slice(11, 13));
    after = page.next && `&after=${page.next}`;
  }
  expect(seen).toEqual(['15', '15', '16', '17']);
  expect(await harbor.list('?from=2027-01-07T16:00:00Z')).toHaveLength(2);
});

test('an owner who cancels while the desk confirms ends up cancelled on both sides', async () => {
  const { id } = (await owner.book()).json();
  const [request] = await harbor.list();
  await Promise.all([owner.call('DELETE', `/bookings/${id}`), harbor.answer('confirm', request)]);
  expect([await owner.statuses(), await harbor.list()]).toMatchObject([['cancelled'], [{ status: 'cancelled' }]]);
});

test('a dealer with a capacity of 0 takes no bookings', async () => {
  expect((await owner.call('GET', `/dealers/${NO_CAPACITY}/slots`)).json().slots).toEqual([]);
  expect((await owner.book({ dealerId: NO_CAPACITY, slotStart: '2027-01-07T18:00:00Z' })).statusCode).toBe(409);
});

test('deleting a vehicle cancels its bookings where the rule allows, and tells the desk nothing more', async () => {
  await owner.book();
  await owner.book({ slotStart: '2027-01-07T16:00:00Z' });
  for (const request of await harbor.list()) await harbor.answer('confirm', request);
  time = Date.parse('2027-01-07T14:30:00Z');
  await owner.change('delete', 'vehicle', owner.vehicle.id);
  const entries = await harbor.list();
  expect(entries).toMatchObject(['confirmed', 'cancelled'].map((status) => ({ status, details: null })));

  time = Date.parse(SLOT);
  expect((await harbor.answer('complete', entries[0], { record: WORK })).json().status).toBe('completed');
  expect([await owner.rows(), await owner.statuses()]).toEqual([[], []]);
});

test('deleting an account takes its bookings out of the diary', async () => {
  await owner.book();
  await owner.call('DELETE', '/account');
  expect(await server.context.db.selectFrom('diary').selectAll().execute()).toEqual([]);
});

test('the sample desk confirms after a few seconds, except for a dealer who has a key', async () => {
  await owner.book();
  const sample = await owner.book({ dealerId: LAKESIDE, slotStart: '2027-01-07T16:00:00Z' });
  expect(sample.json().sampleDesk).toBe(true);
  expect(await owner.statuses()).toEqual(['requested', 'requested']);
  time += 5_000;
  expect(await owner.statuses()).toEqual(['confirmed', 'requested']);
});

test("after a restore the diary and the owner's rows agree, whatever a phone offers, and old keys are dead", async () => {
  const backup = join(server.context.settings.DATA_DIR, 'backup');
  const accountId = (await owner.call('GET', '/account')).json().id;
  await owner.book();
  await takeBackup(server.context, backup);
  await harbor.answer('confirm', (await harbor.list())[0]);
  await owner.book({ slotStart: '2027-01-07T16:00:00Z' });
  const rows = await owner.rows('booking');
  await revokeDeskKey(server.context.db, HARBOR);

  await restoreBackup(server.context, backup);
  expect((await harbor.call('GET', '/desk/bookings')).statusCode).toBe(401);
  const [desk, { call }] = [await openDesk(HARBOR), await server.addSession(accountId)];
  const { epoch } = (await call('POST', '/sync', {})).json();
  const { outcomes } = (await call('POST', '/sync/offers', { epoch, rows })).json();
  expect(outcomes.flatMap(({ refusal }) => refusal?.reason ?? [])).toEqual(['readOnly']);
  const restored = [{ slotStart: SLOT, status: 'requested' }];
  expect([await desk.list(), (await call('GET', '/bookings')).json().bookings]).toMatchObject([restored, restored]);

  const deletion = { id: owner.vehicle.id, entity: 'vehicle', fields: null };
  await call('POST', '/sync/offers', { epoch, rows: [deletion] });
  expect(await desk.list()).toMatchObject([{ status: 'cancelled', details: null }]);
});
