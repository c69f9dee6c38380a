import type { LocalStore } from '@companion/client';
import { isUpcoming, serviceKey } from '@companion/domain';
import type { OwnedVehicle } from '@/shared/queries';
import type { StatusLine } from '@/shared/status-line';
import { useNow } from '@/shared/use-today';
import { bookingLine, noteOnDelete } from './copy';
import { readBookings, useSavedBookings } from './queries';

export function useBookingStatus(vehicle: OwnedVehicle): StatusLine | undefined {
  const bookings = useSavedBookings(vehicle.id).data;
  const now = useNow();
  return bookings && bookingLine(bookings, now);
}

/** For the question before deleting a vehicle: what becomes of its upcoming bookings. */
export async function readBookingNoteOnDelete(
  store: LocalStore,
  vehicleId: string,
  online: boolean,
): Promise<string | undefined> {
  return noteOnDelete(await readBookings(store, vehicleId), new Date(), online);
}

/** The vehicle's next booking that includes this service. Null if it has none, and undefined until that is known. */
export function useServiceBooking(vehicleId: string, serviceType: string): StatusLine | null | undefined {
  const now = useNow();
  const bookings = useSavedBookings(vehicleId).data;
  if (!bookings) return undefined;
  const booked = bookings.find(
    (booking) => isUpcoming(booking, now) && booking.serviceTypes.map(serviceKey).includes(serviceKey(serviceType)),
  );
  return booked ? bookingLine([booked], now) : null;
}
