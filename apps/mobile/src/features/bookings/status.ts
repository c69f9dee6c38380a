import { useOnline } from '@/shared/app-state';
import type { OwnedVehicle } from '@/shared/queries';
import type { StatusLine } from '@/shared/status-line';
import { useNow } from '@/shared/use-today';
import { bookingLine, noteOnDelete } from './copy';
import { useSavedBookings } from './queries';

export function useBookingStatus(vehicle: OwnedVehicle): StatusLine | undefined {
  const bookings = useSavedBookings(vehicle.id).data;
  const now = useNow();
  return bookings && bookingLine(bookings, now);
}

/** For the question before deleting a vehicle: what becomes of its upcoming bookings. */
export function useBookingNoteOnDelete(vehicle: OwnedVehicle): string | undefined {
  return noteOnDelete(useSavedBookings(vehicle.id).data ?? [], useNow(), useOnline());
}
