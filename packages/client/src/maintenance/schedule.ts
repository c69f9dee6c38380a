import {
  drivingPace,
  estimateOdometer,
  isEstimated,
  KM_PER_MILE,
  localDay,
  odometerIn,
  scheduleItem,
  scheduleRules,
  scheduleTemplateSchema,
  templateFor,
  type CalendarDay,
  type CurrentOdometer,
  type DrivingPace,
  type EstimateMarks,
  type LastDone,
  type OdometerEntry,
  type OwnerRow,
  type ScheduleItem,
  type ScheduleRule,
  type ScheduleTemplate,
} from '@companion/domain';
import { sql } from 'kysely';
import {
  entriesAbove,
  entriesAround,
  ENTRY_COLUMNS,
  odometerWhenAdded,
  readOdometer,
  recentEntries,
} from '../garage/odometer.ts';
import type { OpenAccount } from '../session/open-account.ts';
import { fieldOf } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import type { LocalDb } from '../store/tables.ts';

const TEMPLATE_KEY = 'scheduleTemplate';

export type ScheduledVehicle = OwnerRow<'vehicle'>;

export interface VehicleSchedule {
  source: ScheduleTemplate['source'];
  today: CalendarDay;
  odometer: CurrentOdometer;
  items: ScheduleItem[];
  pace: DrivingPace | null;
  /** Records that a lower reading overrides, which the owner is offered to fix. */
  recordsAboveOdometer: OdometerEntry[];
}

/** A failure leaves the cached template as it is. */
export async function refreshScheduleTemplate({ api, store }: OpenAccount, vehicleId: string): Promise<void> {
  const template = await api.getScheduleTemplate({ params: { id: vehicleId } });
  const cached = await store.kept(vehicleId, TEMPLATE_KEY, scheduleTemplateSchema);
  if (JSON.stringify(cached?.value) === JSON.stringify(template)) return;
  await store.keep(vehicleId, TEMPLATE_KEY, template);
  store.announce([TEMPLATE_KEY]);
}

interface LatestRecord extends OdometerEntry, EstimateMarks {
  position: number;
  source: string | null;
  /** The lowest reading that overrides its figure, in km. */
  overriddenAtKm: number | null;
}

/**
 * The figure at which a record counts as done. One that is overridden is worked out from the readings around its day,
 * so that its due point does not rise with the odometer. So is an estimate, whose readings may have been corrected.
 */
async function doneAt(db: LocalDb, vehicle: ScheduledVehicle, record: LatestRecord, odometer: number): Promise<number> {
  const { odometerUnit: unit, year: modelYear } = vehicle;
  const figure = odometerIn(unit, record);
  if (record.overriddenAtKm === null && !isEstimated(record)) return figure;
  const entries = await entriesAround(db, vehicle.id, record.date);
  const overriddenAt = odometerIn(unit, { odometer: record.overriddenAtKm ?? Infinity, odometerUnit: 'km' });
  // A dealer's figure that is set aside may be too low, and the reading that carries it may be an old one.
  const earlier = record.source === 'dealer' ? entries.filter(({ date }) => date < record.date) : [];
  const bounds = [Math.round(overriddenAt), ...earlier.map((entry) => odometerIn(unit, entry))];
  const most = record.overriddenAtKm === null ? figure : Math.max(...bounds);
  return Math.min(most, odometer, estimateOdometer(record.date, { entries, unit, modelYear }));
}

/** For each rule, by its position, the matching record with the newest date and then the highest odometer. */
async function lastDone(
  db: LocalDb,
  vehicle: ScheduledVehicle,
  rules: ScheduleRule[],
  odometer: number,
): Promise<Map<number, LastDone>> {
  const marks = (['estimatedOdometer', 'estimatedDate', 'monthOnlyDate', 'source'] as const).map(
    (name) => sql`${fieldOf('record', name)} as ${sql.ref(name)}`,
  );
  const readingKm = sql`${fieldOf('reading', 'odometer', 'reading')}
    * iif(${fieldOf('reading', 'odometerUnit', 'reading')} = 'mi', ${KM_PER_MILE}, 1)`;
  const { rows } = await sql<LatestRecord>`
    select position, ${ENTRY_COLUMNS}, ${sql.join(marks)},
      (select min(${readingKm}) from overriddenEntries cross join rows as reading on reading.id = readingId
        where entryId = rows.id and overriddenEntries.odometer = ${fieldOf('record', 'odometer')}) as overriddenAtKm
    from (select key as position, value as wanted from json_each(${JSON.stringify(rules.map((rule) => rule.serviceType))}))
    cross join rows on rows.id = (select recordId from serviceLog
      where vehicleId = ${vehicle.id} and serviceType = wanted
      order by date desc, km desc, recordId desc limit 1)`.execute(db);
  // One visit is often the last for several services.
  const figures = new Map<string, number>();
  const found = new Map<number, LastDone>();
  for (const record of rows) {
    const { id: recordId, date, estimatedDate, monthOnlyDate } = record;
    const figure = figures.get(recordId) ?? (await doneAt(db, vehicle, record, odometer));
    figures.set(recordId, figure);
    const estimatedOdometer = isEstimated(record) || record.overriddenAtKm !== null ? figure : null;
    found.set(record.position, { recordId, date, odometer: figure, estimatedOdometer, estimatedDate, monthOnlyDate });
  }
  return found;
}

/** Null until the first full pull: half of a history would show overdues that are not real. */
export async function readSchedule(
  store: LocalStore,
  vehicle: ScheduledVehicle,
  today: CalendarDay,
): Promise<VehicleSchedule | null> {
  const db = await store.db();
  const { syncedAt } = await db.selectFrom('syncState').select('syncedAt').executeTakeFirstOrThrow();
  if (syncedAt === null) return null;
  const [cached, choices, odometer, recent] = await Promise.all([
    store.kept(vehicle.id, TEMPLATE_KEY, scheduleTemplateSchema),
    store.list('scheduleChoice', vehicle.id),
    readOdometer(store, vehicle),
    recentEntries(db, vehicle.id),
  ]);
  const template = templateFor(vehicle, cached?.value);
  const rules = scheduleRules(template, choices, vehicle);
  const addedOn = localDay(vehicle.createdAt);
  const [records, first, above] = await Promise.all([
    lastDone(db, vehicle, rules, odometer.value),
    odometerWhenAdded(db, vehicle, addedOn),
    entriesAbove(db, vehicle, odometer.value),
  ]);
  const added = { date: addedOn, odometer: first ?? odometer.value };
  const moment = { odometer, modelYear: vehicle.year, added, today };
  return {
    source: template.source,
    today,
    odometer,
    items: rules.map((rule, position) => scheduleItem(rule, records.get(position) ?? null, moment)),
    pace: drivingPace(recent, odometer, today),
    recordsAboveOdometer: above.filter(({ entity, source }) => entity === 'record' && source !== 'dealer'),
  };
}
