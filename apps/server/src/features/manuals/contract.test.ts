import { randomUUID } from 'node:crypto';
import { createApi } from '@companion/client';
import { guestToken } from '@companion/client/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { contractBackends } from '../../testing/contract-backends.ts';

const vehicle = { id: randomUUID(), vin: '1C4RJFBGXGC300123', nickname: 'Car', odometer: 1, odometerUnit: 'mi' };

describe.each(contractBackends())('%s', (_name, start) => {
  let backend, api, manuals;
  const read = (query, id = manuals[1].id) => api.readManual({ params: { id }, query });
  async function newGuest() {
    const token = await guestToken(backend.transport);
    return createApi(backend.transport, { token: () => token });
  }

  beforeAll(async () => {
    backend = await start();
    api = await newGuest();
    await api.addVehicle({ body: vehicle });
    ({ manuals } = await api.listManuals({ params: vehicle }));
  });
  afterAll(() => backend.close?.());

  it("lists a vehicle's manuals to its owner alone", async () => {
    expect(manuals).toMatchObject([
      { title: "Owner's manual", vehicleId: vehicle.id, sample: true, url: `/api/manuals/${manuals[0].id}/file` },
      { title: 'Warranty guide', vehicleId: vehicle.id, sample: true },
    ]);
    await expect((await newGuest()).listManuals({ params: vehicle })).rejects.toMatchObject({ kind: 'notFound' });
  });

  it('gives a PDF of the listed size, whole or in parts', async () => {
    const whole = await read({});
    expect(whole).toHaveLength(manuals[1].sizeBytes);
    expect(String.fromCharCode(...whole.subarray(0, 5))).toBe('%PDF-');
    expect(await read({ offset: 100, length: 50 })).toEqual(whole.slice(100, 150));
    expect(await read({ offset: whole.length - 3, length: 50 })).toEqual(whole.slice(-3));
  });

  it('refuses an unknown manual and a part that is not in the file', async () => {
    await expect(read({}, '0'.repeat(64))).rejects.toMatchObject({ kind: 'notFound' });
    await expect(read({ offset: manuals[1].sizeBytes })).rejects.toMatchObject({ status: 416 });
    await expect(read({ offset: -1 })).rejects.toMatchObject({ status: 400 });
    await expect(read({ length: 0 })).rejects.toMatchObject({ status: 400 });
  });
});
