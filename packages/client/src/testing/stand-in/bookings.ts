import {
  BOOKING_NOT_FOUND,
  BOOKINGS_LISTED,
  isCalledOff,
  judgeBooking,
  LEFT_NETWORK_MESSAGE,
  slotStarts,
  statusRefusal,
  type Booking,
  type bookingEndpoints,
} from '@companion/domain';
import type { StandInCalls } from './calls.ts';
import { dealerNetwork } from './dealers.ts';
import { recallCalls } from './recalls.ts';
import { refuse, type StandInAccount, type StandInWorld } from './world.ts';

const SLOTS_OFFERED = 14;
const SLOT_CAPACITY = 2;

function bookingsOf(account: StandInAccount): Booking[] {
  const under = (vehicleId: string): Booking[] =>
    account.list('booking', vehicleId).map((row) => ({ ...row, vehicleId }));
  return account.list('vehicle', null).flatMap(({ id }) => under(id));
}

function save(account: StandInAccount, booking: Booking): Booking {
  const { id, vehicleId, ...fields } = booking;
  account.put({ id, entity: 'booking', parentId: vehicleId, fields });
  return booking;
}

function isFull(world: StandInWorld, dealerId: string, slotStart: string): boolean {
  const all = [...new Set(world.sessions.values())].flatMap(bookingsOf);
  const held = all.filter((one) => one.dealerId === dealerId && one.slotStart === slotStart && !isCalledOff(one));
  return held.length >= SLOT_CAPACITY;
}

/** No desk answers here. A test plays the dealer by putting the booking's row again. */
export const bookingCalls: StandInCalls<typeof bookingEndpoints> = {
  listSlots({ world, params }) {
    const dealer = dealerNetwork(world).get(params.id) ?? refuse(404, LEFT_NETWORK_MESSAGE);
    const soonest = slotStarts(dealer, world.now()).slice(0, SLOTS_OFFERED);
    return { clock: dealer.clock, slots: soonest.filter((start) => !isFull(world, dealer.id, start)) };
  },
  requestBooking({ world, account, body }) {
    const { id, vehicleId, dealerId, slotStart } = body;
    const vehicleBookings = account.list('booking', vehicleId);
    const around = {
      isIdUsed: account.rows.has(id),
      vehicle: account.vehicle(vehicleId),
      vehicleBookings,
      vehicleBookingCount: vehicleBookings.length,
      vehicleRecalls: recallCalls.checkRecalls({ world, account, params: { id: vehicleId } }).recalls,
      dealer: dealerNetwork(world).get(dealerId) ?? null,
      isSlotFull: isFull(world, dealerId, slotStart),
      sampleDesk: false,
    };
    const ruling = judgeBooking(body, around, world.now());
    if (ruling.refusal) return refuse(ruling.refusal.status, ruling.refusal.detail);
    const booking = { ...ruling.fields, id, vehicleId };
    return ruling.isNew ? save(account, booking) : booking;
  },
  listBookings({ account }) {
    const latestFirst = bookingsOf(account).sort((a, b) => b.slotStart.localeCompare(a.slotStart));
    return { bookings: latestFirst.slice(0, BOOKINGS_LISTED) };
  },
  cancelBooking({ world, account, params }) {
    const booking = bookingsOf(account).find(({ id }) => id === params.id) ?? refuse(404, BOOKING_NOT_FOUND);
    const refusal = statusRefusal(booking, 'cancelled', world.now());
    return refusal ? refuse(409, refusal) : save(account, { ...booking, status: 'cancelled' });
  },
};
