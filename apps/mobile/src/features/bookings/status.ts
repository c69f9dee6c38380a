import { isUpcoming, serviceKey } from '@companion/domain';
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
