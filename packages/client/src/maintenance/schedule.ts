import {
  drivingPace,
  GENERAL_SCHEDULE,
  localDay,
  scheduleItem,
  scheduleRules,
  scheduleTemplateSchema,
  type CalendarDay,
  type CurrentOdometer,
  type DrivingPace,
  type OdometerEntry,
  type OwnerRow,
  type ScheduleItem,
  type ScheduleRule,
  type ScheduleTemplate,
} from '@companion/domain';
import { sql } from 'kysely';
import { entriesAbove, ENTRY_COLUMNS, readOdometer, recentEntries, type VehicleKey } from '../garage/odometer.ts';
import type { OpenAccount } from '../session/open-account.ts';
import type { LocalStore } from '../store/local-store.ts';
import type { LocalDb } from '../store/tables.ts';

const TEMPLATE_KEY = 'scheduleTemplate';

export type ScheduledVehicle = VehicleKey & Pick<OwnerRow<'vehicle'>, 'createdAt'>;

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

/** For each rule, by its position, the matching record with the newest date and then the highest odometer. */
async function lastDone(db: LocalDb, vehicleId: string, rules: ScheduleRule[]): Promise<Map<number, OdometerEntry>> {
  const { rows } = await sql<OdometerEntry & { position: number }>`
    select position, ${ENTRY_COLUMNS}
    from (select key as position, value as wanted from json_each(${JSON.stringify(rules.map((rule) => rule.serviceType))}))
    cross join rows on rows.id = (select recordId from serviceLog
      where vehicleId = ${vehicleId} and serviceType = wanted
      order by date desc, km desc, recordId desc limit 1)`.execute(db);
  return new Map(rows.map(({ position, ...entry }) => [position, entry]));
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
  const template = cached?.value ?? GENERAL_SCHEDULE;
  const rules = scheduleRules(template, choices, vehicle.odometerUnit);
  const [records, above] = await Promise.all([
    lastDone(db, vehicle.id, rules),
    entriesAbove(db, vehicle, odometer.value),
  ]);
  const moment = { odometer, addedOn: localDay(vehicle.createdAt), today };
  return {
    source: template.source,
    today,
    odometer,
    items: rules.map((rule, position) => scheduleItem(rule, records.get(position) ?? null, moment)),
    pace: drivingPace(recent, odometer, today),
    recordsAboveOdometer: above.filter(({ entity }) => entity === 'record'),
  };
}
