import type { Problem } from '../contract/endpoint.ts';
import type { Dealer } from '../dealers/dealer.ts';
import { LEFT_NETWORK_MESSAGE } from '../dealers/endpoints.ts';
import { mayNeed, whyNotNeeded } from '../maintenance/service-types.ts';
import type { Recall } from '../recalls/endpoints.ts';
import { changedFields } from '../sync/field-paths.ts';
import type { OwnerRow } from '../sync/entities.ts';
import { limitRefusal } from '../sync/judge-change.ts';
import type { VehicleBuild } from '../vehicles/build.ts';
import type { NewBooking } from './endpoints.ts';
import { bookingEntity, type BookingFields } from './entities.ts';
import { isFarEnoughAhead, slotStarts } from './slots.ts';
import { isUpcoming } from './status.ts';

export const MAX_UPCOMING_BOOKINGS = 10;

export interface BookingSurroundings {
  /** Some row of the account has the wanted id, or had it. */
  isIdUsed: boolean;
  /** At least those that are upcoming, and the one with the wanted id. */
  vehicleBookings: OwnerRow<'booking'>[];
  /** Past ones too. */
  vehicleBookingCount: number;
  vehicleRecalls: Recall[];
  vehicle: VehicleBuild;
  dealer: Dealer | null;
  isSlotFull: boolean;
  sampleDesk: boolean;
}

type Ruling =
  { fields: BookingFields; isNew: boolean; refusal?: undefined } | { refusal: Pick<Problem, 'status' | 'detail'> };

function refused(status: number, detail: string): Ruling {
  return { refusal: { status, detail } };
}

/** A repeat is answered before any rule is asked, since its own first try may have filled the slot. */
function judgeRepeat({ id, vehicleId: _vehicleId, ...choices }: NewBooking, bookings: OwnerRow<'booking'>[]): Ruling {
  const first = bookings.find((booking) => booking.id === id);
  if (!first) return refused(409, 'This request was used before. Start a new booking.');
  if (Object.keys(changedFields(first, choices)).length === 0) return { fields: first, isNew: false };
  return refused(409, 'Your first try went through, without these changes. Find it in Bookings.');
}

/** Decides a request for a slot, for the server and its stand-in alike. */
export function judgeBooking(wanted: NewBooking, around: BookingSurroundings, now: Date): Ruling {
  const { dealer, vehicleBookings, sampleDesk } = around;
  const { slotStart, recallId } = wanted;
  if (around.isIdUsed) return judgeRepeat(wanted, vehicleBookings);
  if (!dealer) return refused(404, LEFT_NETWORK_MESSAGE);
  if (!isFarEnoughAhead(slotStart, now)) return refused(422, 'Choose a time at least 2 hours from now.');
  if (!slotStarts(dealer, now).includes(slotStart)) return refused(422, "The dealer doesn't offer that time.");

  const needless = wanted.serviceTypes.find((type) => !mayNeed(around.vehicle, type));
  if (needless) return refused(422, whyNotNeeded(needless));

  const recall = around.vehicleRecalls.find(({ id }) => id === recallId) ?? null;
  if (recallId !== null && !recall)
    return refused(422, "That recall isn't listed for this vehicle. Remove it to book.");

  const upcoming = vehicleBookings.filter((booking) => isUpcoming(booking, now));
  if (upcoming.some((booking) => booking.slotStart === slotStart)) {
    return refused(409, 'This vehicle is already booked for that time. Find it in Bookings.');
  }
  if (upcoming.length >= MAX_UPCOMING_BOOKINGS) {
    return refused(409, `A vehicle can have ${MAX_UPCOMING_BOOKINGS} upcoming bookings. Cancel one first.`);
  }
  if (around.vehicleBookingCount >= bookingEntity.maxPerParent) return refused(409, limitRefusal(bookingEntity).detail);
  if (around.isSlotFull) return refused(409, 'That time was just taken. Choose another.');

  const made = { ...wanted, dealer, recall, sampleDesk, status: 'requested', createdAt: now.toISOString() };
  return { fields: bookingEntity.schema.parse(made), isNew: true };
}
