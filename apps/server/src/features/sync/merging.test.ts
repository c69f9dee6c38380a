import { createApi, listNotSynced, retryNotSynced } from '@companion/client';
import { memoryDevice, steppedPhone, testVehicle } from '@companion/client/testing';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { OIL_CHANGE, PHOTO, startSyncServer } from './testing/sync-server.ts';

let server, api, first, second, vehicleId;

beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());

async function reconnect() {
  for (const phone of [first, second, first]) await phone.exchangeRows(api);
}

beforeEach(async () => {
  const accountId = await server.newAccount();
  api = createApi(server.transportFor(accountId), { token: () => null });
  [first, second] = [steppedPhone(accountId, memoryDevice()), steppedPhone(accountId, memoryDevice())];
  vehicleId = (await api.addVehicle({ body: testVehicle() })).id;
  await reconnect();
});

async function sharedRow(entity, fields, parentId = vehicleId) {
  const id = await first.store.edit((editor) => editor.create(entity, parentId, fields));
  await reconnect();
  const edit = async ({ store }, change) => {
    const given = change(await store.get(entity, id));
    await store.edit((editor) => editor.update(entity, id, given));
  };
  return { edit, onBoth: () => Promise.all([first, second].map(({ store }) => store.get(entity, id))) };
}

it("keeps both phones' edits to the other driver, the police and the witnesses", async () => {
  const { edit, onBoth } = await sharedRow('accidentReport', { occurredAt: PHOTO.takenAt });
  await edit(first, ({ otherParty, police }) => ({
    otherParty: { ...otherParty, phone: '555-0100' },
    police: { ...police, badge: '41' },
    witnesses: [{ id: 'a', name: 'Cyclist' }],
  }));
  await edit(second, ({ otherParty, police }) => ({
    otherParty: { ...otherParty, policyNumber: 'P-7' },
    police: { ...police, reportNumber: 'R-9' },
    witnesses: [{ id: 'b', name: 'Bus driver' }],
  }));
  await reconnect();
  for (const { otherParty, police, witnesses } of await onBoth()) {
    expect(otherParty).toMatchObject({ phone: '555-0100', policyNumber: 'P-7' });
    expect(police).toMatchObject({ badge: '41', reportNumber: 'R-9' });
    expect(witnesses.map(({ name }) => name).sort()).toEqual(['Bus driver', 'Cyclist']);
  }
});

it.each([
  ['driver', {}, { ownRoadsideName: 'Motor club' }, { ownRoadsideNumber: '555-0100' }],
  ['insurancePolicy', {}, { startDate: '2026-01-01' }, { endDate: '2026-12-31' }],
])('merges the two halves of a pair in the %s', async (entity, fields, one, other) => {
  const { edit, onBoth } = await sharedRow(entity, fields, entity === 'driver' ? null : vehicleId);
  await edit(first, () => one);
  await edit(second, () => other);
  await reconnect();
  expect(await onBoth()).toMatchObject(Array(2).fill({ ...one, ...other }));
});

it("merges a record's services one by one", async () => {
  const { edit, onBoth } = await sharedRow('record', { ...OIL_CHANGE, serviceTypes: ['oil_change', 'battery'] });
  await edit(first, () => ({ serviceTypes: ['oil_change', 'A/C recharge'] }));
  await edit(second, () => ({ serviceTypes: ['oil_change', 'battery', 'tires'] }));
  await reconnect();
  for (const { serviceTypes } of await onBoth())
    expect(serviceTypes.sort()).toEqual(['A/C recharge', 'oil_change', 'tires']);
});

it('holds the edits to a witness whom the other phone removed, and brings the witness back on Retry', async () => {
  const witness = { id: 'a', name: 'Cyclist' };
  const { edit, onBoth } = await sharedRow('accidentReport', { occurredAt: PHOTO.takenAt, witnesses: [witness] });
  await edit(first, () => ({ witnesses: [] }));
  await edit(second, () => ({ witnesses: [{ ...witness, phone: '555' }], description: 'Kept' }));
  await edit(second, () => ({ witnesses: [{ ...witness, phone: '555-0100' }] }));
  await reconnect();
  expect(await onBoth()).toMatchObject(Array(2).fill({ witnesses: [], description: 'Kept' }));
  const held = await listNotSynced(second.store);
  expect(held).toMatchObject([{ fields: { 'witnesses/a/phone': '555-0100' } }]);
  await retryNotSynced(second.store, held[0]);
  await reconnect();
  expect(await onBoth()).toMatchObject(Array(2).fill({ witnesses: [{ ...witness, phone: '555-0100' }] }));
});

it('saves the notes of a phone whose change to the services can no longer be made', async () => {
  const { edit, onBoth } = await sharedRow('record', { ...OIL_CHANGE, serviceTypes: ['oil_change', 'battery'] });
  await edit(first, () => ({ serviceTypes: ['battery'] }));
  await edit(second, () => ({ serviceTypes: ['oil_change'], notes: 'Synthetic' }));
  await reconnect();
  expect(await onBoth()).toMatchObject(Array(2).fill({ serviceTypes: ['battery'], notes: 'Synthetic' }));
  expect(await listNotSynced(second.store)).toMatchObject([{ fields: { 'serviceTypes/battery': null } }]);
});
