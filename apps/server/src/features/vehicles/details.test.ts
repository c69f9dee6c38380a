import { randomUUID } from 'node:crypto';
import { createApi, listNotSynced } from '@companion/client';
import { CANNED_VINS, memoryDevice, steppedPhone, testVehicle } from '@companion/client/testing';
import { withCheckDigit } from '@companion/domain';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { writeAccount } from '../sync/index.ts';
import { newChange, startSyncServer } from '../sync/testing/sync-server.ts';
import { completeStoredVehicles } from './complete-stored.ts';

const TYPED = { vin: withCheckDigit('1C4ZZZZZ0WC100100'), make: 'Dodge', model: 'Rcon' };
let server, accountId, api, phone;

beforeAll(async () => void (server = await startSyncServer(() => new Date('2027-01-06'))));
afterAll(() => server.close());
beforeEach(async () => {
  accountId = await server.newAccount();
  api = createApi(server.transportFor(accountId), { token: () => null });
  phone = steppedPhone(accountId, memoryDevice());
});

async function add(changes) {
  const { id } = await api.addVehicle({ body: testVehicle(changes) });
  await phone.exchangeRows(api);
  return id;
}

async function correct(id, fields) {
  await phone.store.edit((editor) => editor.update('vehicle', id, fields));
  await phone.exchangeRows(api);
}

const stored = async (id) => (await server.rowsOf(accountId)).find((row) => row.id === id).fields;

/** As 0.2.0 stored it. */
async function storeOld(vin, year, make, model, modelFromOwner = false) {
  const [id, createdAt] = [randomUUID(), '2026-11-02T12:00:00.000Z'];
  const fields = { vin, year, make, model, modelFromOwner, nickname: model, odometerUnit: 'mi', createdAt };
  await writeAccount(server.context, accountId, (writer) =>
    writer.put({ id, entity: 'vehicle', parentId: null, fields }),
  );
  await phone.exchangeRows(api);
  return id;
}

async function upgrade() {
  await server.context.db.deleteFrom('installation').where('key', '=', 'vehicleDetails').execute();
  await completeStoredVehicles(server.context);
  await phone.exchangeRows(api);
}

it('gives stored vehicles their details on every phone, and leaves what the owner said', async () => {
  const fiat = await storeOld(CANNED_VINS.electricFiat, 2015, 'Fiat', '500');
  const ram = await storeOld(CANNED_VINS.dieselRam, 2018, 'Ram', '2500');
  const typed = await storeOld(TYPED.vin, 2028, 'Dodge', 'Rcon', true);
  await correct(ram, { powertrain: 'gasoline', body: 'Flatbed' });
  await correct(ram, { body: null });
  await upgrade();
  const onPhone = (id) => phone.store.get('vehicle', id);
  expect(await onPhone(fiat)).toMatchObject({
    model: '500e',
    nickname: '500',
    powertrain: 'electric',
    body: 'Hatchback',
  });
  expect(await onPhone(ram)).toMatchObject({ powertrain: 'gasoline', engine: '6.7L 6-cylinder', body: null });
  expect(await onPhone(typed)).toMatchObject({ model: 'Rcon', possibleMakes: expect.arrayContaining(['Jeep']) });
});

it('decodes a vehicle that a phone offers back as 0.2.0 stored it', async () => {
  const backup = await server.backUp();
  const fiat = await storeOld(CANNED_VINS.electricFiat, 2015, 'Fiat', '500');
  await correct(fiat, { color: 'Orange' });
  await server.restore(backup);
  await phone.exchangeRows(api);
  expect(await stored(fiat)).toMatchObject({ model: '500e', powertrain: 'electric', color: 'Orange' });
});

it.each(['in the backup', 'missing from the backup', 'added anew since'])(
  'keeps corrections through a restore, for a vehicle %s',
  async (kind) => {
    const earlier = await server.backUp();
    const ids = [await add(TYPED), await add({ body: 'Wagon' })];
    const backup = kind === 'in the backup' ? await server.backUp() : earlier;
    const corrections = [
      { make: 'Jeep', model: 'Recon', powertrain: 'electric' },
      { powertrain: 'diesel', engine: null, drive: 'all' },
    ];
    for (const [at, id] of ids.entries()) await correct(id, corrections[at]);
    await server.restore(backup);
    if (kind === 'added anew since') ids[1] = (await api.addVehicle({ body: testVehicle() })).id;
    await phone.exchangeRows(api);
    expect([await stored(ids[0]), await stored(ids[1])]).toMatchObject([
      corrections[0],
      { ...corrections[1], body: 'Wagon' },
    ]);
    expect(await listNotSynced(phone.store)).toEqual([]);
  },
);

it('refuses a change to a decoded make or model, and a make that the VIN cannot be', async () => {
  const [decoded, typed] = [await add(), await add(TYPED)];
  const changes = [
    [decoded, { model: 'Wrangler' }],
    [decoded, { make: 'Dodge' }],
    [typed, { make: 'Ford' }],
    [typed, { model: ' ' }],
    [typed, { possibleMakes: ['Ford'] }],
  ].map(([rowId, fields]) => newChange('update', 'vehicle', { rowId, fields }));
  const { outcomes } = await api.sync({ body: { epoch: null, cursor: 0, changes } });
  expect(outcomes.map(({ refusal }) => refusal?.reason)).toEqual(changes.map(() => 'invalid'));
  expect([await stored(decoded), await stored(typed)]).toMatchObject([
    { make: 'Jeep', model: 'Grand Cherokee' },
    TYPED,
  ]);
});
