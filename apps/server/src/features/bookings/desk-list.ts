import { bookingEntity, DRIVER_ROW_ID, driverEntity, readFields, vehicleEntity } from '@companion/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/tables.ts';
import type { DeskBooking, DeskQuery } from './desk-endpoints.ts';

type Entries = SelectQueryBuilder<Tables, 'diary', object>;

/** Every desk query starts here, so none can reach another dealer's bookings. */
export function diaryOf(db: Db, dealerId: string): Entries {
  return db.selectFrom('diary').where('diary.dealerId', '=', dealerId);
}

export async function describeEntries(entries: Entries): Promise<DeskBooking[]> {
  const stored = await entries
    .innerJoin('users', 'users.id', 'diary.accountId')
    .leftJoin('ownerRows as booking', (join) =>
      join.onRef('booking.accountId', '=', 'diary.accountId').onRef('booking.id', '=', 'diary.bookingId'),
    )
    .leftJoin('ownerRows as vehicle', (join) =>
      join.onRef('vehicle.accountId', '=', 'diary.accountId').onRef('vehicle.id', '=', 'diary.vehicleId'),
    )
    .leftJoin('ownerRows as driver', (join) =>
      join
        .onRef('driver.accountId', '=', 'diary.accountId')
        .on('driver.id', '=', DRIVER_ROW_ID)
        .on('driver.entity', '=', 'driver'),
    )
    .select(['diary.id', 'diary.slotStart', 'diary.status', 'users.name', 'users.email'])
    .select(['booking.fields as booking', 'vehicle.fields as vehicle', 'driver.fields as driver'])
    .execute();
  return stored.map(({ booking, vehicle, driver, name, email, ...entry }) => {
    const booked = readFields(bookingEntity, JSON.parse(booking ?? 'null'));
    const car = readFields(vehicleEntity, JSON.parse(vehicle ?? 'null'));
    if (!booked || !car) return { ...entry, details: null };
    const { serviceTypes, recall, comment } = booked;
    const { vin, year, make, model } = car;
    const given = readFields(driverEntity, JSON.parse(driver ?? 'null'));
    const owner = { name: given?.name || name, email, phone: given?.phone || null };
    return { ...entry, details: { serviceTypes, recall, comment, vehicle: { vin, year, make, model }, owner } };
  });
}

/** A page ends at a place in the order, not at a count, so answering its bookings makes the next page skip none. */
export async function listForDesk(
  db: Db,
  dealerId: string,
  { status, from, after, limit }: DeskQuery,
): Promise<{ bookings: DeskBooking[]; next: string | null }> {
  let entries = diaryOf(db, dealerId);
  if (status) entries = entries.where('diary.status', '=', status);
  if (from) entries = entries.where('diary.slotStart', '>=', from);
  if (after) {
    const [slotStart, id] = after.split('_') as [string, string];
    entries = entries.where((row) => row(row.refTuple('diary.slotStart', 'diary.id'), '>', row.tuple(slotStart, id)));
  }
  const found = await describeEntries(
    entries
      .orderBy('diary.slotStart')
      .orderBy('diary.id')
      .limit(limit + 1),
  );
  const last = found.length > limit ? found[limit - 1] : undefined;
  return { bookings: found.slice(0, limit), next: last ? `${last.slotStart}_${last.id}` : null };
}
