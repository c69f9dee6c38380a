import { randomUUID } from 'node:crypto';
import { createApi } from '@companion/client';
import { CANNED_VINS, guestToken, testVehicle } from '@companion/client/testing';
import { MAX_UPCOMING_BOOKINGS, ONE_HOUR_RULE } from '@companion/domain';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { contractBackends } from '../../testing/contract-backends.ts';

const HOUR = 3_600_000;
let time;
const now = () => new Date(time);

describe.each(contractBackends(now))('%s', (_name, start) => {
  let backend, owner, dealer, slots;

  async function newOwner() {
    const token = await guestToken(backend.transport);
    const api = createApi(backend.transport, { token: () => token });
    const { vin } = (await api.listSampleVins()).vins.find(({ shows }) => shows === 'Parts not yet available');
    const vehicleId = (await api.addVehicle({ body: testVehicle({ vin }) })).id;
    const usual = () => ({ vehicleId, dealerId: dealer.id, slotStart: slots[0], serviceTypes: ['oil_change'] });
    return {
      api,
      vehicleId,
      book: (changes = {}) => api.requestBooking({ body: { id: randomUUID(), ...usual(), ...changes } }),
      cancel: ({ id }) => api.cancelBooking({ params: { id } }),
      list: async () => (await api.listBookings()).bookings,
    };
  }
  const freeSlots = async () => (await owner.api.listSlots({ params: { id: dealer.id } })).slots;

  beforeEach(async () => {
    // 8 AM on a Wednesday in Phoenix.
    time = Date.parse('2027-01-06T15:00:00Z');
    backend = await start();
    owner = await newOwner();
    [dealer] = (await owner.api.searchDealers({ query: { zip: '85004' } })).dealers;
    slots = await freeSlots();
  });
  afterEach(() => backend.close?.());

  it('refuses a service that the vehicle cannot need', async () => {
    const { id: vehicleId } = await owner.api.addVehicle({ body: testVehicle({ vin: CANNED_VINS.electricFiat }) });
    const book = (...serviceTypes) => owner.book({ vehicleId, serviceTypes });
    await expect(book('tire_rotation', 'oil_change')).rejects.toThrow("Oil change isn't a service that this vehicle");
    await expect(book('spark plugs')).rejects.toThrow("isn't a service that this vehicle needs");
    expect(await book('Battery coolant')).toMatchObject({ status: 'requested' });
  });

  it('books a slot exactly 2 hours ahead, and no nearer', async () => {
    expect(slots[0]).toBe('2027-01-06T17:00:00.000Z');
    const booking = await owner.book({ slotStart: '2027-01-06T10:00:00-07:00', comment: 'It rattles.\0' });
    expect(booking).toMatchObject({ status: 'requested', slotStart: slots[0], comment: 'It rattles.\0' });
    expect(booking.dealer).toMatchObject({ name: dealer.name, phone: dealer.phone, timeZone: 'America/Phoenix' });
    expect(await owner.list()).toEqual([booking]);
    time += HOUR + 1;
    await expect(owner.book({ slotStart: slots[1] })).rejects.toThrow('at least 2 hours');
  });

  it('cancels exactly 1 hour before, and no later', async () => {
    const [first, second] = [await owner.book(), await owner.book({ slotStart: slots[1] })];
    time += HOUR;
    expect(await owner.cancel(first)).toEqual({ ...first, status: 'cancelled' });
    time += HOUR + 1;
    await expect(owner.cancel(second)).rejects.toMatchObject({ status: 409, message: ONE_HOUR_RULE });
    expect(await owner.cancel(first)).toMatchObject({ status: 'cancelled' });
  });

  it('makes one booking of a retry, even once the slot is full and too near', async () => {
    const id = randomUUID();
    await (await newOwner()).book();
    const [first, repeat] = await Promise.all([owner.book({ id }), owner.book({ id })]);
    time += 1_000;
    expect([repeat, await owner.book({ id })]).toEqual([first, first]);
    await expect(owner.book({ id, slotStart: slots[1] })).rejects.toThrow('Your first try went through');
    expect(await owner.list()).toHaveLength(1);
  });

  it('gives a last place to one of those who race for it, and frees it on cancelling', async () => {
    const held = await owner.book();
    const rivals = await Promise.all(Array.from({ length: 6 }, newOwner));
    const outcomes = await Promise.allSettled(rivals.map((rival) => rival.book()));
    expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
      Array(5).fill('That time was just taken. Choose another.'),
    );
    expect(await freeSlots()).toEqual(slots.slice(1));
    await owner.cancel(held);
    expect(await freeSlots()).toEqual(slots);
  });

  it("keeps a copy of the vehicle's recall", async () => {
    const [{ id, title, campaignCode }] = (await owner.api.checkRecalls({ params: { id: owner.vehicleId } })).recalls;
    expect(await owner.book({ recallId: id })).toMatchObject({ recallId: id, recall: { title, campaignCode } });
  });

  it('refuses what cannot be booked, and keeps nothing of it', async () => {
    for (const [changes, status] of [
      [{ serviceTypes: [] }, 400],
      [{ slotStart: 'tomorrow' }, 400],
      [{ comment: 'x'.repeat(1_001) }, 400],
      [{ dealerId: 'gone\0' }, 404],
      [{ vehicleId: randomUUID() }, 404],
      [{ id: owner.vehicleId }, 409],
      [{ slotStart: '2027-01-07T10:00:00Z' }, 422],
      [{ slotStart: '2027-01-06T17:30:00Z' }, 422],
      [{ slotStart: '2027-06-09T17:00:00Z' }, 422],
      [{ recallId: 'another vehicle' }, 422],
    ]) {
      await expect(owner.book(changes), JSON.stringify(changes)).rejects.toMatchObject({ status });
    }
    expect(await owner.list()).toEqual([]);
    await expect(owner.api.listSlots({ params: { id: 'gone' } })).rejects.toMatchObject({ status: 404 });
  });

  it('lets one vehicle hold neither a slot twice nor the whole diary', async () => {
    for (const slotStart of slots.slice(0, MAX_UPCOMING_BOOKINGS)) await owner.book({ slotStart });
    await expect(owner.book()).rejects.toThrow('already booked');
    await expect(owner.book({ slotStart: slots[MAX_UPCOMING_BOOKINGS] })).rejects.toThrow('Cancel one first');
  });

  it("shows nothing of another account's booking, even one with the same id", async () => {
    const [booking, other] = [await owner.book(), await newOwner()];
    expect(await other.list()).toEqual([]);
    await expect(other.cancel(booking)).rejects.toMatchObject({ status: 404 });
    await expect(other.book({ vehicleId: owner.vehicleId })).rejects.toMatchObject({ status: 404 });
    await other.cancel(await other.book({ id: booking.id }));
    expect(await owner.list()).toEqual([booking]);
  });
});
