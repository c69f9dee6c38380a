import { CANNED_DEALERS } from '@companion/client/testing';
import { bookingEntity, type BookingStatus } from '@companion/domain';
import { phone } from './phone';

/** Puts an oil change at Phoenix Motors on the stand-in, and gives its id. Naming an id replaces that booking. */
export function putBooking(
  vehicleId: string,
  status: BookingStatus,
  minutesAway: number,
  id: string = crypto.randomUUID(),
): string {
  const [dealer] = CANNED_DEALERS;
  const fields = bookingEntity.schema.parse({
    dealer,
    dealerId: dealer.id,
    slotStart: new Date(Date.now() + minutesAway * 60_000).toISOString(),
    serviceTypes: ['oil_change'],
    status,
    createdAt: new Date().toISOString(),
  });
  phone.backend.world.owner.put({ id, entity: 'booking', parentId: vehicleId, fields });
  return id;
}
