import { createApi } from '@companion/client';
import { guestToken } from '@companion/client/testing';
import { isOpenAt, kmBetween, nearestFirst } from '@companion/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { contractBackends } from '../../testing/contract-backends.ts';

// 7:30 PM on a Wednesday in Phoenix, when only some dealers are open.
const now = () => new Date('2027-01-07T02:30:00Z');
const PHOENIX = { lat: 33.4557, lng: -112.0686 };

describe.each(contractBackends(now))('%s', (_name, start) => {
  let backend, api;
  const search = (query) => api.searchDealers({ query });

  beforeAll(async () => {
    backend = await start();
    const token = await guestToken(backend.transport);
    api = createApi(backend.transport, { token: () => token });
  });
  afterAll(() => backend.close?.());

  it('lists the dealers around a position, nearest first', async () => {
    const { origin, dealers } = await search({ ...PHOENIX, limit: 3 });
    expect(origin).toEqual(PHOENIX);
    expect(dealers).toHaveLength(3);
    expect(dealers).toEqual(nearestFirst(PHOENIX, dealers));
    expect(dealers[0]).toMatchObject({ timeZone: 'America/Phoenix', sample: true });
  });

  it('finds dealers however far away they are', async () => {
    expect((await search({ lat: -33.87, lng: 151.21, limit: 3 })).dealers).toHaveLength(3);
  });

  it.each([
    ['02134', { lat: 42.35, lng: -71.13 }],
    ['02134-1234', { lat: 42.35, lng: -71.13 }],
    ['021341234', { lat: 42.35, lng: -71.13 }],
    ['00901', { lat: 18.47, lng: -66.11 }],
  ])('finds ZIP %s', async (zip, position) => {
    const { origin, dealers } = await search({ zip });
    expect(kmBetween(origin, position)).toBeLessThan(2);
    expect(dealers.length).toBeGreaterThan(0);
  });

  it('names the town of a ZIP, and says when a ZIP is unknown', async () => {
    expect((await search({ zip: '02134' })).place).toBe('Allston, MA');
    await expect(search({ zip: '00000' })).rejects.toMatchObject({
      kind: 'notFound',
      message: expect.stringContaining('ZIP code 00000'),
    });
  });

  it.each([
    {},
    { zip: '' },
    { zip: '2134' },
    { lat: 33 },
    { lat: '', lng: '' },
    { lat: 'north', lng: 0 },
    { lat: 91, lng: 0 },
    { zip: '02134', ...PHOENIX },
    { ...PHOENIX, limit: 101 },
    { ...PHOENIX, openNow: 'perhaps' },
  ])('refuses the search %j', async (query) => {
    await expect(search(query)).rejects.toMatchObject({ status: 400 });
  });

  it('filters before the limit', async () => {
    const { dealers: all } = await search({ zip: '85201', openNow: false, certified: false, limit: 100 });
    const first = async (filter) => (await search({ zip: '85201', limit: 1, ...filter })).dealers;
    expect(await first({ openNow: true })).toEqual([all.find((dealer) => isOpenAt(dealer, now()))]);
    expect(await first({ certified: true })).toEqual([all.find((dealer) => dealer.certifiedRepair)]);
  });

  it('gives one dealer by its id, and 404 for one that is not in the network', async () => {
    const [dealer] = (await search(PHOENIX)).dealers;
    expect(await api.getDealer({ params: { id: dealer.id } })).toEqual(dealer);
    await expect(api.getDealer({ params: { id: 'gone/1' } })).rejects.toMatchObject({ kind: 'notFound' });
  });

  it('needs a token', async () => {
    const stranger = createApi(backend.transport, { token: () => null });
    await expect(stranger.searchDealers({ query: PHOENIX })).rejects.toMatchObject({ kind: 'signedOut' });
  });
});
