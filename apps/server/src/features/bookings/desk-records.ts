import {
  dayInZone,
  daysBetween,
  limitRefusal,
  odometerDoubt,
  recordEntity,
  type CalendarDay,
  type Fields,
  type OwnerRow,
} from '@companion/domain';
import { HttpProblem } from '../../http/problem.ts';
import type { AccountWriter } from '../sync/index.ts';
import type { RecordFromDesk } from './desk-endpoints.ts';
import type { DiaryEntry } from './tables.ts';

const DOUBTFUL_RECORD = '/problems/doubtful-record';

/** Farther from the visit, the history is not consulted, or a desk could read it by trying dates. */
const MOST_DAYS_FROM_VISIT = 30;

interface Visit {
  entry: DiaryEntry;
  day: CalendarDay;
  today: CalendarDay;
  dealerName: string;
  booked: string[];
}

/** Null once the vehicle is deleted. */
async function visitOf(writer: AccountWriter, entry: DiaryEntry, now: Date): Promise<Visit | null> {
  const booking = await writer.get('booking', entry.bookingId);
  if (!booking) return null;
  const { name, clock } = booking.dealer;
  return {
    entry,
    day: dayInZone(clock, new Date(booking.slotStart)),
    today: dayInZone(clock, now),
    dealerName: name.slice(0, recordEntity.schema.shape.performedBy.unwrap().maxLength ?? undefined),
    booked: booking.serviceTypes,
  };
}

/** It names none of the owner's figures or dates, nor which way the record is off. */
async function doubtAbout(
  writer: AccountWriter,
  { entry, day, today }: Visit,
  record: Fields<'record'> & { id: string },
): Promise<string | null> {
  if (Math.abs(daysBetween(day, record.date)) > MOST_DAYS_FROM_VISIT) {
    return `The date is more than ${MOST_DAYS_FROM_VISIT} days from the booking.`;
  }
  const vehicle = await writer.get('vehicle', entry.vehicleId);
  const known = [...(await writer.list('reading', entry.vehicleId)), ...(await writer.list('record', entry.vehicleId))];
  const doubt = vehicle && odometerDoubt(record, { known, unit: vehicle.odometerUnit, modelYear: vehicle.year, today });
  return doubt && 'The odometer figure is unlikely for this vehicle on that date.';
}

async function saveRecord(
  writer: AccountWriter,
  visit: Visit,
  { record, confirmed }: RecordFromDesk,
  before?: OwnerRow<'record'>,
): Promise<void> {
  const { id } = before ?? visit.entry;
  const fields = recordEntity.schema.parse({
    ...record,
    date: record.date ?? visit.day,
    serviceTypes: record.serviceTypes ?? visit.booked,
    performedBy: visit.dealerName,
    source: 'dealer',
  });
  if (fields.date > visit.today) throw new HttpProblem(422, "The record's date is in the future.");
  const isAsBefore = (['date', 'odometer', 'odometerUnit'] as const).every((name) => fields[name] === before?.[name]);
  const doubt = confirmed || isAsBefore ? null : await doubtAbout(writer, visit, { ...fields, id });
  if (doubt) {
    const problem = new HttpProblem(422, `${doubt} Correct it, or send it again with "confirmed": true.`);
    throw Object.assign(problem, { type: DOUBTFUL_RECORD });
  }
  const noRoom = await writer.stageIfRoom({ id, entity: 'record', parentId: visit.entry.vehicleId, fields });
  if (noRoom) throw new HttpProblem(409, noRoom.detail);
}

/** The record takes the id of its diary entry, by which a correction finds it. */
export async function addRecord(
  writer: AccountWriter,
  entry: DiaryEntry,
  sent: RecordFromDesk,
  now: Date,
): Promise<void> {
  const visit = await visitOf(writer, entry, now);
  if (!visit) return;
  if ((await writer.count('record', entry.vehicleId)) >= recordEntity.maxPerParent) {
    throw new HttpProblem(409, limitRefusal(recordEntity).detail);
  }
  await saveRecord(writer, visit, sent);
}

async function recordOf(writer: AccountWriter, visit: Visit): Promise<OwnerRow<'record'> | undefined> {
  const { entry, day, dealerName } = visit;
  const dealers = (await writer.list('record', entry.vehicleId)).filter(({ source }) => source === 'dealer');
  const own = dealers.find(({ id }) => id === entry.id);
  if (own) return own;
  // One stored by 0.2.0 has an id of its own, and is known by its dealer and its day.
  const alike = dealers.filter(({ date, performedBy }) => date === day && performedBy === dealerName);
  if (alike.length !== 1) return undefined;
  const ofAnotherBooking = writer.db.selectFrom('diary').select('id').where('id', '=', alike[0]!.id);
  return (await ofAnotherBooking.executeTakeFirst()) ? undefined : alike[0];
}

export async function correctRecord(
  writer: AccountWriter,
  entry: DiaryEntry,
  sent: RecordFromDesk,
  now: Date,
): Promise<void> {
  const visit = entry.status === 'completed' ? await visitOf(writer, entry, now) : null;
  const before = visit && (await recordOf(writer, visit));
  if (!visit || !before) throw new HttpProblem(409, 'This booking has no record to correct.');
  await saveRecord(writer, visit, sent, before);
}
