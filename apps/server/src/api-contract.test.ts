import { createHash, randomUUID } from 'node:crypto';
import { createApi } from '@companion/client';
import { CANNED_VINS, guestToken, testVehicle } from '@companion/client/testing';
import { sampleProfile } from '@companion/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { contractBackends } from './testing/contract-backends.ts';

const oilChange = { date: '2026-03-01', odometer: 30_100, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
const change = (action, entity, rowId, parentId, fields) => ({
  id: randomUUID(),
  action,
  entity,
  rowId,
  parentId,
  fields,
});

describe.each(contractBackends())('%s', (_name, start) => {
  let backend, api;
  const withToken = (token) => createApi(backend.transport, { token: () => token });
  const signIn = async () => withToken(await guestToken(backend.transport));
  const addVehicle = (changes) => api.addVehicle({ body: testVehicle(changes) });
  const send = (...changes) => api.sync({ body: { changes } });

  beforeAll(async () => void (backend = await start()));
  afterAll(() => backend.close?.());
  beforeEach(async () => void (api = await signIn()));

  it('gives its health and the profile without a token, and nothing else', async () => {
    expect(await withToken(null).checkHealth()).toEqual({ status: 'ok' });
    expect(await withToken(null).getProfile()).toEqual(sampleProfile);
    await expect(withToken(null).getAccount()).rejects.toMatchObject({ kind: 'signedOut', status: 401 });
  });

  it('renews a live token for the same account', async () => {
    const { token } = await api.startSession({ body: {} });
    expect(await withToken(token).getAccount()).toEqual(await api.getAccount());
  });

  it('answers 401 after sign-out and 410 after deletion', async () => {
    await api.endSession();
    await expect(api.getAccount()).rejects.toMatchObject({ kind: 'signedOut' });
    api = await signIn();
    await api.deleteAccount();
    await expect(api.getAccount()).rejects.toMatchObject({ kind: 'accountGone' });
  });

  it('decodes a VIN, and refuses a wrong check digit', async () => {
    const decode = (vin) => api.decodeVin({ params: { vin } });
    const jeep = { year: 2016, make: 'Jeep', model: 'Grand Cherokee', supported: true };
    expect(await decode(CANNED_VINS.jeep2016.toLowerCase())).toMatchObject(jeep);
    expect(await decode(CANNED_VINS.dodge2009)).toMatchObject({ year: 2009, make: 'Dodge', supported: false });
    await expect(decode('1C4RJFBG1GC300123')).rejects.toMatchObject({ kind: 'refused', status: 400 });
  });

  it('adds a VIN once per account, and ignores a make and model that decoding gave', async () => {
    const added = await addVehicle({ make: 'Fiat', model: '500' });
    expect(added).toMatchObject({ year: 2016, make: 'Jeep', model: 'Grand Cherokee', odometer: 29_700 });
    expect(await addVehicle({ nickname: 'Again', odometer: 5 })).toEqual(added);
    api = await signIn();
    expect((await addVehicle()).id).not.toBe(added.id);
  });

  it('saves nothing for a vehicle that is not supported', async () => {
    await expect(addVehicle({ vin: CANNED_VINS.dodge2009 })).rejects.toMatchObject({
      status: 422,
      message: expect.stringMatching(/^Not supported.*2009 Dodge.*2011 and newer/),
    });
    expect((await send()).rows).toEqual([]);
  });

  it('has a sample VIN with an open recall whose parts are not available', async () => {
    const found = [];
    for (const { vin } of (await api.listSampleVins()).vins) {
      const { id } = await addVehicle({ vin });
      found.push(...(await api.checkRecalls({ params: { id } })).recalls);
    }
    expect(found).toContainEqual(expect.objectContaining({ status: 'open', partsAvailable: false, sample: true }));
  });

  it("answers 404 for another account's vehicle", async () => {
    const { id } = await addVehicle();
    await expect((await signIn()).checkRecalls({ params: { id } })).rejects.toMatchObject({ kind: 'notFound' });
  });

  it('applies a repeated change once', async () => {
    const { id } = await addVehicle();
    const first = change('update', 'vehicle', id, null, { nickname: 'First' });
    await send(first, change('update', 'vehicle', id, null, { nickname: 'Second' }));
    const reply = await send(first);
    expect(reply.outcomes).toEqual([{ changeId: first.id, refusal: null }]);
    expect(reply.rows.find((row) => row.id === id).fields.nickname).toBe('Second');
  });

  it('refuses each bad change by itself, and goes on', async () => {
    const { id } = await addVehicle();
    const { outcomes } = await send(
      change('create', 'record', randomUUID(), id, { ...oilChange, odometer: 1_000_000 }),
      change('create', 'record', randomUUID(), id, { ...oilChange, source: 'dealer' }),
      change('create', 'record', randomUUID(), randomUUID(), oilChange),
      change('create', 'vehicle', randomUUID(), null, { nickname: 'Made up' }),
      change('create', 'spaceship', randomUUID(), null, {}),
      change('create', 'record', randomUUID(), id, oilChange),
    );
    const reasons = outcomes.map(({ refusal }) => refusal?.reason);
    expect(reasons).toEqual(['invalid', 'invalid', 'missing', 'readOnly', 'invalid', undefined]);
  });

  it('stores a photo, and erases it with everything else under a deleted vehicle', async () => {
    const { id } = await addVehicle();
    const [recordId, photoId, body] = [randomUUID(), randomUUID(), Uint8Array.of(9, 0, 255, 1).subarray(1)];
    const sha256 = createHash('sha256').update(body).digest('hex');
    const photo = { sha256, sizeBytes: 3, width: 1, height: 1, takenAt: '2026-03-01T10:00:00Z' };
    await send(
      change('create', 'record', recordId, id, oilChange),
      change('create', 'receiptPhoto', photoId, recordId, photo),
    );
    await api.uploadFile({ params: { id: photoId }, body });
    expect(await api.downloadFile({ params: { id: photoId } })).toEqual(Uint8Array.of(0, 255, 1));

    const { rows, outcomes } = await send(
      change('delete', 'vehicle', id, null),
      change('update', 'record', recordId, id, { notes: 'Too late' }),
    );
    expect(outcomes[1].refusal.reason).toBe('deleted');
    expect(rows.map(({ fields }) => fields)).toEqual([null, null, null, null]);
    expect(new Set(rows.map(({ version }) => version)).size).toBe(4);
    await expect(api.downloadFile({ params: { id: photoId } })).rejects.toMatchObject({ kind: 'notFound' });
  });
});
