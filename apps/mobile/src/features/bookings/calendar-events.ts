import { readSyncProgress, type OpenAccount } from '@companion/client';
import { isCalledOff, SLOT_MS } from '@companion/domain';
import { showToast } from '@companion/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { addToCalendar, removeFromCalendar } from '@/device/calendar';
import type { CalendarEntry, CalendarOutcome } from '@/device/calendar-types';
import { useAccount } from '@/shared/app-state';
import type { OwnedVehicle } from '@/shared/queries';
import { servicesOf } from './copy';
import { readEventIds, savedEventIds, saveEventIds, type EventIds } from './event-ids';
import type { SavedBooking } from './queries';

/** Mutations of one scope take turns, so none overwrites another's list. */
const scope = { id: 'calendar events' };

function entryFor(booking: SavedBooking, vehicle: OwnedVehicle): CalendarEntry {
  const { id, dealer, recall, sampleDesk } = booking;
  const start = new Date(booking.slotStart);
  return {
    uid: id,
    title: `Service for ${vehicle.nickname} at ${dealer.name}${sampleDesk ? ' (sample)' : ''}`,
    location: dealer.address,
    notes: [servicesOf(booking), recall?.title, dealer.phone].filter(Boolean).join('\n'),
    start,
    end: new Date(start.getTime() + SLOT_MS),
  };
}

export function useAddToCalendar(
  booking: SavedBooking,
  vehicle: OwnedVehicle,
): UseMutationResult<CalendarOutcome, Error, void> {
  const account = useAccount();
  return useMutation({
    scope,
    async mutationFn() {
      const eventIds = await readEventIds(account);
      const outcome = await addToCalendar(entryFor(booking, vehicle), eventIds[booking.id]);
      if (outcome.status === 'downloaded') showToast('Calendar file saved. Open it to add the event.');
      if (outcome.status === 'added') {
        await saveEventIds(account.id, { ...eventIds, [booking.id]: outcome.eventId });
        showToast("It's in your calendar");
      }
      return outcome;
    },
  });
}

async function removeEvents(
  accountId: string,
  eventIds: EventIds,
  isDead: (bookingId: string) => Promise<boolean>,
): Promise<void> {
  for (const [bookingId, eventId] of Object.entries(eventIds)) {
    if (!(await isDead(bookingId)) || !(await removeFromCalendar(eventId))) continue;
    delete eventIds[bookingId];
    await saveEventIds(accountId, eventIds);
  }
}

async function removeDeadEvents(account: OpenAccount): Promise<void> {
  const { id, store } = account;
  await removeEvents(id, await readEventIds(account), async (bookingId) => {
    // After a sign-in, a booking that is missing may merely not have arrived yet.
    const hasAllRows = (await readSyncProgress(store)).syncedAt !== null;
    const booking = await store.get('booking', bookingId);
    return booking ? isCalledOff(booking) : hasAllRows;
  });
}

export function useRemoveDeadEvents(): UseMutationResult<void, Error, OpenAccount> {
  return useMutation({ scope, mutationFn: removeDeadEvents });
}

/** For an account that was deleted, which ends its bookings. A sign-out does not, and so leaves their events. */
export async function removeAccountEvents(accountId: string): Promise<void> {
  try {
    await removeEvents(accountId, await savedEventIds(accountId), async () => true);
  } finally {
    await saveEventIds(accountId, {});
  }
}
