import { PENDING_STATUSES, statusRefusal, type BookingStatus } from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import { HttpProblem } from '../../http/problem.ts';
import type { NetworkDealer } from '../dealers/index.ts';
import type { AccountWriter } from '../sync/index.ts';
import type { DiaryEntry } from './tables.ts';

/** Tells whether a slot after `now` takes no more bookings. A dealer's capacity may be 0. */
export async function readFullness(db: Db, dealer: NetworkDealer, now: Date): Promise<(slotStart: string) => boolean> {
  const counted = await db
    .selectFrom('diary')
    .select((slot) => ['slotStart', slot.fn.countAll<number>().as('held')])
    .where('dealerId', '=', dealer.id)
    .where('status', 'in', PENDING_STATUSES)
    .where('slotStart', '>', now.toISOString())
    .groupBy('slotStart')
    .execute();
  const held = new Map(counted.map((slot) => [slot.slotStart, slot.held]));
  return (slotStart) => (held.get(slotStart) ?? 0) >= dealer.slotCapacity;
}

export function findEntry({ db, accountId }: AccountWriter, bookingId: string): Promise<DiaryEntry | undefined> {
  const own = db.selectFrom('diary').selectAll().where('accountId', '=', accountId);
  return own.where('bookingId', '=', bookingId).executeTakeFirst();
}

/** Moves the diary's entry and the owner's row together. Read the entry under the same writer. */
export async function changeStatus(
  writer: AccountWriter,
  entry: DiaryEntry,
  status: BookingStatus,
  now: Date,
): Promise<void> {
  const refusal = statusRefusal(entry, status, now);
  if (refusal) throw new HttpProblem(409, refusal);
  if (entry.status === status) return;
  await writer.db.updateTable('diary').set({ status }).where('id', '=', entry.id).execute();
  const row = await writer.find(entry.bookingId);
  if (row?.fields) await writer.put({ ...row, fields: { ...row.fields, status } });
}

/** The vehicle's bookings that hold a place after `now`. */
export function upcomingEntries({ db, accountId }: AccountWriter, vehicleId: string, now: Date): Promise<DiaryEntry[]> {
  return db
    .selectFrom('diary')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('slotStart', '>', now.toISOString())
    .where('vehicleId', '=', vehicleId)
    .where('status', 'in', PENDING_STATUSES)
    .execute();
}

/** For a vehicle that is being deleted. A booking that is too near stays in the diary, and the app says to call. */
export async function cancelWhereAllowed(writer: AccountWriter, vehicleId: string, now: Date): Promise<void> {
  for (const entry of await upcomingEntries(writer, vehicleId, now)) {
    if (!statusRefusal(entry, 'cancelled', now)) await changeStatus(writer, entry, 'cancelled', now);
  }
}
