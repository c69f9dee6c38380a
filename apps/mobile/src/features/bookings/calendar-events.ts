import { WHOLE_ACCOUNT, type LocalStore } from '@companion/client';
import { isCalledOff, SLOT_MS } from '@companion/domain';
import { showToast } from '@companion/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { addToCalendar, removeFromCalendar } from '@/device/calendar';
import type { CalendarEntry, CalendarOutcome } from '@/device/calendar-types';
import { onForeground } from '@/device/foreground';
import { useAccount, useAppState } from '@/shared/app-state';
import type { OwnedVehicle } from '@/shared/queries';
import { servicesOf } from './copy';
import type { SavedBooking } from './queries';

const EVENTS_KEY = 'calendar events';
const eventIdsSchema = z.record(z.string(), z.string());
/** Mutations of one scope take turns, so none overwrites another's list. */
const scope = { id: EVENTS_KEY };

/** By booking. They belong to the account, since an event must still be found after its vehicle is deleted. */
async function readEventIds(store: LocalStore): Promise<Record<string, string>> {
  return (await store.kept(WHOLE_ACCOUNT, EVENTS_KEY, eventIdsSchema))?.value ?? {};
}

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
  const { store } = useAccount();
  return useMutation({
    scope,
    async mutationFn() {
      const eventIds = await readEventIds(store);
      const outcome = await addToCalendar(entryFor(booking, vehicle), eventIds[booking.id]);
      if (outcome.status === 'downloaded') showToast('Calendar file saved. Open it to add the event.');
      if (outcome.status === 'added') {
        await store.keep(WHOLE_ACCOUNT, EVENTS_KEY, { ...eventIds, [booking.id]: outcome.eventId });
        showToast("It's in your calendar");
      }
      return outcome;
    },
  });
}

async function removeDeadEvents(store: LocalStore): Promise<void> {
  const eventIds = await readEventIds(store);
  for (const [bookingId, eventId] of Object.entries(eventIds)) {
    const booking = await store.get('booking', bookingId);
    if ((booking && !isCalledOff(booking)) || !(await removeFromCalendar(eventId))) continue;
    delete eventIds[bookingId];
    await store.keep(WHOLE_ACCOUNT, EVENTS_KEY, eventIds);
  }
}

/** Renders nothing. It takes cancelled, declined and deleted bookings out of the calendar; a failure waits for next time. */
export function BookingsBackground(): null {
  const store = useAppState((state) => state.account?.store);
  const { mutate } = useMutation({ scope, mutationFn: removeDeadEvents });
  useEffect(() => {
    if (!store) return undefined;
    mutate(store);
    const stops = [
      store.onChange(({ topics }) => topics.has('booking') && mutate(store)),
      onForeground(() => mutate(store)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [store, mutate]);
  return null;
}
