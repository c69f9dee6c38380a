import { randomUUID } from 'node:crypto';
import {
  BOOKING_NOT_FOUND,
  bookingEntity,
  BOOKINGS_LISTED,
  judgeBooking,
  LEFT_NETWORK_MESSAGE,
  readFields,
  slotStarts,
  type Booking,
  type FreeSlots,
  type NewBooking,
} from '@companion/domain';
import { sql } from 'kysely';
import { engineOf } from '../../db/connect.ts';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { findDealer } from '../dealers/index.ts';
import { checkRecalls } from '../recalls/index.ts';
import { writeAccount } from '../sync/index.ts';
import { requireVehicle } from '../vehicles/index.ts';
import { hasDeskKey } from './desk-keys.ts';
import { changeStatus, findEntry, readFullness, upcomingEntries } from './diary.ts';

export async function listSlots(context: ServerContext, dealerId: string): Promise<FreeSlots> {
  const dealer = await findDealer(context, dealerId);
  if (!dealer) throw new HttpProblem(404, LEFT_NETWORK_MESSAGE);
  const now = context.now();
  const isFull = await readFullness(context.db, dealer, now);
  return { clock: dealer.clock, slots: slotStarts(dealer, now).filter((start) => !isFull(start)) };
}

/** An account's lock does not hold off other owners. SQLite needs no more, since it has one writer at a time. */
async function lockSlot({ db, settings }: ServerContext, dealerId: string, slotStart: string): Promise<void> {
  if (engineOf(settings) !== 'postgres') return;
  await sql`select pg_advisory_xact_lock(hashtext(${dealerId}), hashtext(${slotStart}))`.execute(db);
}

export function requestBooking(
  outer: ServerContext,
  accountId: string,
  wanted: NewBooking,
): Promise<{ booking: Booking; isNew: boolean }> {
  const { id, vehicleId, dealerId, slotStart } = wanted;
  return writeAccount(outer, accountId, async (writer) => {
    const { db } = writer;
    const context = { ...outer, db };
    const vehicle = await requireVehicle(db, accountId, vehicleId);
    const dealer = await findDealer(context, dealerId);
    if (dealer) await lockSlot(context, dealerId, slotStart);
    const now = context.now();
    const upcomingIds = (await upcomingEntries(writer, vehicleId, now)).map(({ bookingId }) => bookingId);
    const bookings = await writer.getMany('booking', [id, ...upcomingIds]);
    const around = {
      dealer,
      vehicle,
      isIdUsed: (await writer.find(id)) !== undefined,
      vehicleBookings: bookings.filter(({ parentId }) => parentId === vehicleId),
      vehicleBookingCount: await writer.count('booking', vehicleId),
      vehicleRecalls: wanted.recallId === null ? [] : (await checkRecalls(context, vehicle)).recalls,
      isSlotFull: dealer !== null && (await readFullness(db, dealer, now))(slotStart),
      sampleDesk: dealer !== null && context.profile.sample && !(await hasDeskKey(db, dealerId)),
    };
    const ruling = judgeBooking(wanted, around, now);
    if (ruling.refusal) throw new HttpProblem(ruling.refusal.status, ruling.refusal.detail);
    const { fields, isNew } = ruling;
    if (isNew) {
      const noRoom = await writer.stageIfRoom({ id, entity: 'booking', parentId: vehicleId, fields });
      if (noRoom) throw new HttpProblem(409, noRoom.detail);
      const entry = { id: randomUUID(), accountId, bookingId: id, vehicleId, dealerId, slotStart };
      await db
        .insertInto('diary')
        .values({ ...entry, status: fields.status })
        .execute();
    }
    return { booking: { ...fields, id, vehicleId }, isNew };
  });
}

export async function listBookings(db: Db, accountId: string): Promise<Booking[]> {
  const stored = await db
    .selectFrom('diary')
    .innerJoin('ownerRows', (join) =>
      join.onRef('ownerRows.accountId', '=', 'diary.accountId').onRef('ownerRows.id', '=', 'bookingId'),
    )
    .select(['bookingId as id', 'vehicleId', 'fields'])
    .where('diary.accountId', '=', accountId)
    .where('fields', 'is not', null)
    .$narrowType<{ fields: string }>()
    .orderBy('slotStart', 'desc')
    .limit(BOOKINGS_LISTED)
    .execute();
  return stored.flatMap(({ fields, ...ids }) => {
    const booking = readFields(bookingEntity, JSON.parse(fields));
    return booking ? { ...booking, ...ids } : [];
  });
}

export function cancelBooking(context: ServerContext, accountId: string, id: string): Promise<Booking> {
  return writeAccount(context, accountId, async (writer) => {
    const [booking, entry] = [await writer.get('booking', id), await findEntry(writer, id)];
    if (!booking || !entry) throw new HttpProblem(404, BOOKING_NOT_FOUND);
    await changeStatus(writer, entry, 'cancelled', context.now());
    return { ...booking, vehicleId: entry.vehicleId, status: 'cancelled' };
  });
}
