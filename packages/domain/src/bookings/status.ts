import { MINUTE_MS } from '../dealers/zone-clock.ts';
import type { BookingFields, BookingStatus } from './entities.ts';

const CANCEL_NOTICE_MS = 60 * MINUTE_MS;

export const ONE_HOUR_RULE = 'A booking can only be cancelled up to 1 hour before it starts.';
export const BOOKING_NOT_FOUND = 'This booking was not found.';

/** The dealer expects the vehicle, or has yet to answer. */
export const PENDING_STATUSES: readonly BookingStatus[] = ['requested', 'confirmed'];

const COMES_FROM: Record<BookingStatus, readonly BookingStatus[]> = {
  requested: [],
  confirmed: ['requested'],
  declined: PENDING_STATUSES,
  cancelled: PENDING_STATUSES,
  completed: ['confirmed'],
};

type Standing = Pick<BookingFields, 'status' | 'slotStart'>;

export function isUpcoming({ status, slotStart }: Standing, now: Date): boolean {
  return PENDING_STATUSES.includes(status) && Date.parse(slotStart) > now.getTime();
}

export function isCalledOff({ status }: Standing): boolean {
  return status === 'cancelled' || status === 'declined';
}

/** Why a booking cannot take a status now, or null if it can. The one that it has is allowed, so a retry is safe. */
export function statusRefusal({ status, slotStart }: Standing, next: BookingStatus, now: Date): string | null {
  if (status === next) return null;
  if (!COMES_FROM[next].includes(status)) return `This booking is ${status}, so it can't be ${next}.`;
  const timeLeft = Date.parse(slotStart) - now.getTime();
  if (next === 'cancelled' && timeLeft < CANCEL_NOTICE_MS) return ONE_HOUR_RULE;
  if (next === 'completed' && timeLeft > 0) return "A booking can't be completed before it starts.";
  return null;
}
