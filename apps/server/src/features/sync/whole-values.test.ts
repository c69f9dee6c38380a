import { createApi, listNotSynced, retryNotSynced, updateOrHold } from '@companion/client';
import { memoryDevice, steppedPhone, testVehicle } from '@companion/client/testing';
import { accidentReportEntity } from '@companion/domain';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { newChange, PHOTO, startSyncServer } from './testing/sync-server.ts';

const CYCLIST = { name: 'Cyclist', phone: '' };
const BLANK = accidentReportEntity.schema.parse({ occurredAt: PHOTO.takenAt });
let server, accountId, api, phone, vehicleId, rowId, create;

beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());

/** As a phone of 0.2.0 speaks: no protocol, no mark, whole groups, and lists without ids. */
const sendWhole = async (cursor, ...edits) => {
  const changes = edits.map((fields) => newChange('update', 'accidentReport', { rowId, parentId: vehicleId, fields }));
  expect((await api.sync({ body: { cursor, changes } })).outcomes.filter(({ refusal }) => refusal)).toEqual([]);
};
const cursorNow = async () => (await api.sync({ body: {} })).latest;
const report = () => phone.exchangeRows(api).then(() => phone.store.get('accidentReport', rowId));
const edit = (fields) => phone.store.edit((editor) => editor.update('accidentReport', rowId, fields));
const people = ({ witnesses }) => witnesses.map(({ name, phone: number }) => `${name} ${number}`.trim());

beforeEach(async () => {
  accountId = await server.newAccount();
  api = createApi(server.transportFor(accountId), { token: () => null });
  phone = steppedPhone(accountId, memoryDevice());
  vehicleId = (await api.addVehicle({ body: testVehicle() })).id;
  create = newChange('create', 'accidentReport', { parentId: vehicleId, fields: { ...BLANK, witnesses: [CYCLIST] } });
  rowId = create.rowId;
  await api.sync({ body: { changes: [create] } });
  await report();
});

it.each(['as it stood', 'from zero, as after an update'])(
  'keeps all six when one phone sends whole values, %s',
  async (way) => {
    const cursor = way === 'as it stood' ? await cursorNow() : 0;
    await edit({
      'otherParty/policyNumber': 'P-7',
      'police/reportNumber': 'R-9',
      'witnesses/b': { id: 'b', name: 'Driver' },
    });
    await report();
    const typed = ['', 'N', 'Nurse'].map((name) => ({ witnesses: [CYCLIST, { name, phone: '' }] }));
    const groups = { otherParty: { ...BLANK.otherParty, phone: '555-0100' }, police: { ...BLANK.police, badge: '41' } };
    await sendWhole(cursor, groups, ...typed);
    const merged = await report();
    expect(merged).toMatchObject({
      otherParty: { phone: '555-0100', policyNumber: 'P-7' },
      police: { badge: '41', reportNumber: 'R-9' },
    });
    expect(people(merged)).toEqual(['Cyclist', 'Nurse', 'Driver']);
  },
);

it('lets whole values clear and remove what their sender has seen', async () => {
  await edit({ 'police/badge': '41', 'witnesses/b': { id: 'b', name: 'Driver' } });
  await report();
  await sendWhole(await cursorNow(), { police: BLANK.police, witnesses: [CYCLIST] });
  const cleared = await report();
  expect([cleared.police.badge, people(cleared)]).toEqual(['', ['Cyclist']]);
});

it('keeps the ids of people whom a whole list only edits', async () => {
  await edit({ 'witnesses/b': { id: 'b', name: 'Driver' } });
  await report();
  await edit({ 'witnesses/b/phone': '555-0102' });
  await sendWhole(await cursorNow(), {
    witnesses: [
      { name: 'Cyclist', phone: '555-0101' },
      { name: 'Driver of the bus', phone: '' },
    ],
  });
  expect([people(await report()), await listNotSynced(phone.store)]).toEqual([
    ['Cyclist 555-0101', 'Driver of the bus 555-0102'],
    [],
  ]);
});

it('takes an offered list that has lost its ids as no removal', async () => {
  const backup = await server.backUp();
  await edit({ 'witnesses/b': { id: 'b', name: 'Driver' } });
  await report();
  const row = (await api.sync({ body: {} })).rows.find(({ id }) => id === rowId);
  await server.restore(backup);
  const fields = { ...row.fields, witnesses: row.fields.witnesses.map(({ id: _id, ...person }) => person) };
  const { epoch } = await api.sync({ body: {} });
  await api.offerRows({ body: { epoch, rows: [{ ...row, fields }] } });
  expect(people((await server.rowsOf(accountId)).find(({ id }) => id === rowId).fields)).toEqual(['Cyclist', 'Driver']);
  expect(people(await report())).toEqual(expect.arrayContaining(['Cyclist', 'Driver']));
});

it('blanks nothing when a create comes again with its receipt lost', async () => {
  await edit({ description: 'Hit from behind', 'police/badge': '41', 'witnesses/b': { id: 'b', name: 'Driver' } });
  const before = await report();
  await server.context.db.deleteFrom('changeReceipts').where('accountId', '=', accountId).execute();
  await api.sync({ body: { cursor: await cursorNow(), changes: [create] } });
  expect(await report()).toEqual(before);
});

it('holds kept typing that no longer fits, saves the rest, and brings it back whole', async () => {
  const others = Array.from({ length: 9 }, (_, at) => [`witnesses/w${at}`, { id: `w${at}` }]);
  await edit(Object.fromEntries(others));
  const settle = (typed) =>
    phone.store.edit((it) => updateOrHold(it, phone.store.device, 'accidentReport', rowId, typed));
  await settle({
    'witnesses/b': { id: 'b', name: '', phone: '' },
    description: 'Saved',
    'witnesses/gone/name': 'Nurse',
  });
  await settle({ 'witnesses/b/name': 'Driver' });
  expect((await report()).description).toBe('Saved');
  const held = await listNotSynced(phone.store);
  expect(held.map(({ detail }) => detail).sort()).toEqual([
    'There is room for 10 at most.',
    'This witness was removed on another device.',
  ]);
  await edit(Object.fromEntries(others.map(([path]) => [path, null])));
  for (const item of held) await retryNotSynced(phone.store, item);
  expect(people(await report()).sort()).toEqual(['Cyclist', 'Driver', 'Nurse']);
});

it.each(['create', 'update'])('refuses a %s that is nested without end', async (action) => {
  await edit({ 'police/badge': '41' });
  await report();
  const change = newChange(action, 'accidentReport', {
    rowId,
    fields: { witnesses: 'DEEP', police: { badge: 'DEEP' } },
  });
  const body = JSON.stringify({ changes: [change] }).replaceAll('"DEEP"', '['.repeat(20_000) + ']'.repeat(20_000));
  const { token } = await server.addSession(accountId);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const reply = await server.app.inject({ method: 'POST', url: '/api/sync', headers, body });
  expect(reply.json()).toMatchObject({ outcomes: [{ refusal: { reason: 'invalid' } }] });
});
