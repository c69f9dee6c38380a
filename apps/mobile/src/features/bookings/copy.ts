import {
  formatSlot,
  isUpcoming,
  formatServices,
  statusRefusal,
  type BookingFields,
  type BookingStatus,
} from '@companion/domain';
import type { Tone } from '@companion/ui';
import type { StatusLine } from '@/shared/status-line';
import { listed } from '@/shared/wording';

const STATUSES: Record<BookingStatus, { label: string; tone: Tone; note?: string }> = {
  requested: { label: 'Requested', tone: 'caution', note: 'Waiting for the dealer to confirm.' },
  confirmed: { label: 'Confirmed', tone: 'good' },
  declined: { label: 'Declined', tone: 'danger', note: "The dealer can't take this booking." },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  completed: { label: 'Completed', tone: 'action' },
};

export function describeStatus(booking: BookingFields, now: Date): (typeof STATUSES)[BookingStatus] {
  const isUnanswered = booking.status === 'requested' && !isUpcoming(booking, now);
  return isUnanswered
    ? { ...STATUSES.requested, tone: 'neutral', note: "The dealer didn't answer before its time." }
    : STATUSES[booking.status];
}

export function whenOf({ dealer, slotStart }: BookingFields): string {
  return formatSlot(dealer.clock, slotStart);
}

export function servicesOf({ serviceTypes }: BookingFields): string {
  return formatServices(serviceTypes);
}

/** Both take one vehicle's bookings, earliest first. */
export function bookingLine(bookings: BookingFields[], now: Date): StatusLine {
  const next =
    bookings.find((booking) => isUpcoming(booking, now)) ??
    bookings.find(({ status, slotStart }) => status === 'declined' && new Date(slotStart) > now);
  if (!next) return { text: 'None upcoming' };
  const { label, tone } = STATUSES[next.status];
  return { text: `${label}${next.sampleDesk ? ' (sample)' : ''} · ${whenOf(next)}`, tone };
}

export function noteOnDelete(bookings: BookingFields[], now: Date, online: boolean): string | undefined {
  const upcoming = bookings.filter((booking) => isUpcoming(booking, now));
  const tooNear = upcoming.filter((booking) => statusRefusal(booking, 'cancelled', now));
  const going = upcoming.filter((booking) => !tooNear.includes(booking));
  const subject = `Its ${going.length > 1 ? 'bookings' : 'booking'} on ${listed(going.map(whenOf))}`;
  const sentences = [
    going.length > 0 && `${subject} will be cancelled${online ? '' : ' if you are back online 1 hour before'}.`,
    ...tooNear.map(
      (booking) =>
        `It's too late to cancel ${whenOf(booking)} here: call ${booking.dealer.name} at ${booking.dealer.phone}.`,
    ),
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}
