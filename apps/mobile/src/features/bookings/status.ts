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

/** The vehicle's next booking that includes this service, if it has one. */
export function useServiceBooking(vehicleId: string, serviceType: string): StatusLine | undefined {
  const now = useNow();
  const booked = useSavedBookings(vehicleId).data?.find(
    (booking) => isUpcoming(booking, now) && booking.serviceTypes.map(serviceKey).includes(serviceKey(serviceType)),
  );
  return booked && bookingLine([booked], now);
}
