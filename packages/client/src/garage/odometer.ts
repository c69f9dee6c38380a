import {
  addDays,
  currentOdometer,
  datePrecision,
  distanceUnitSchema,
  convertDistance,
  estimateOdometer,
  localDay,
  odometerIn,
  overridesFor,
  PACE_ENTRIES,
  type CalendarDay,
  type CheckedEntry,
  type DoubtContext,
  type CurrentOdometer,
  type OdometerEntry,
  type OdometerOverride,
  type OwnerRow,
} from '@companion/domain';
import { sql, type RawBuilder } from 'kysely';
import { fieldOf } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import { IS_ODOMETER_ENTRY } from '../store/maintenance-tables.ts';
import type { RowEditor } from '../store/row-editor.ts';
import type { LocalDb } from '../store/tables.ts';

export type VehicleKey = Pick<OwnerRow<'vehicle'>, 'id' | 'odometerUnit'>;

const UNITS = distanceUnitSchema.options;

const DATE = fieldOf('reading', 'date');
const FIGURE = fieldOf('reading', 'odometer');
const UNIT = fieldOf('reading', 'odometerUnit');

/** An estimated figure is no entry, and nor is one that only a later release can read. */
const IS_ENTRY = sql`${sql.raw(IS_ODOMETER_ENTRY)} and ${DATE} glob '????-??-??' and typeof(${FIGURE}) = 'integer'
  and ${UNIT} in (${sql.join(UNITS)})
  and ${fieldOf('record', 'estimatedOdometer')} is not ${FIGURE}`;

const HAS_EXACT_DAY = sql`${fieldOf('record', 'estimatedDate')} is not ${DATE}
  and ${fieldOf('record', 'monthOnlyDate')} is not ${DATE}`;

export const ENTRY_COLUMNS = sql`id, ${DATE} as date, ${FIGURE} as odometer, ${UNIT} as odometerUnit`;

const DATE_MARKS = sql`${fieldOf('record', 'estimatedDate')} as estimatedDate,
  ${fieldOf('record', 'monthOnlyDate')} as monthOnlyDate`;

export const STILL_COUNTS = sql`not exists (select 1 from overriddenEntries
  where entryId = rows.id and overriddenEntries.odometer = ${FIGURE})`;

/** `withoutId` gives the odometer as it would be without that record, against which an edit of it is judged. */
export async function readOdometer(store: LocalStore, vehicle: VehicleKey, withoutId = ''): Promise<CurrentOdometer> {
  const highest = UNITS.map(
    (unit) => sql`select * from (select ${ENTRY_COLUMNS}, ${DATE_MARKS} from rows indexed by entriesByFigure
      where parentId = ${vehicle.id} and ${IS_ENTRY} and ${UNIT} = ${unit}
        and id != ${withoutId} and ${STILL_COUNTS}
      order by ${FIGURE} desc, ${DATE} desc limit 1)`,
  );
  const { rows } = await sql<OdometerEntry>`${sql.join(highest, sql` union all `)}`.execute(await store.db());
  return currentOdometer(rows, vehicle.odometerUnit);
}

export async function isOverridden(db: LocalDb, { id, odometer }: OdometerOverride): Promise<boolean> {
  const { rows } = await sql`select 1 from overriddenEntries where entryId = ${id} and odometer = ${odometer}`.execute(
    db,
  );
  return rows.length > 0;
}

export type StoredEntry = OdometerEntry & { entity: 'reading' | 'record'; source: string | null };

/** The entries above a figure in the vehicle's unit, overridden or not, highest first. */
export async function entriesAbove(db: LocalDb, vehicle: VehicleKey, figure: number): Promise<StoredEntry[]> {
  // The index finds them to within rounding, and the rule's own conversion decides.
  const near = UNITS.map(
    (unit) => sql`select entity, ${fieldOf('record', 'source')} as source, ${ENTRY_COLUMNS}, ${DATE_MARKS}
      from rows indexed by entriesByFigure
      where parentId = ${vehicle.id} and ${IS_ENTRY} and ${UNIT} = ${unit}
        and ${FIGURE} >= ${convertDistance(figure, vehicle.odometerUnit, unit)}`,
  );
  const { rows } = await sql<StoredEntry>`${sql.join(near, sql` union all `)}`.execute(db);
  const shown = (entry: OdometerEntry): number => odometerIn(vehicle.odometerUnit, entry);
  return rows.filter((entry) => shown(entry) > figure).sort((a, b) => shown(b) - shown(a));
}

function exactEntries(vehicleId: string): RawBuilder<OdometerEntry> {
  return sql`select ${ENTRY_COLUMNS} from rows indexed by entriesByDate
    where parentId = ${vehicleId} and ${IS_ENTRY} and ${HAS_EXACT_DAY} and ${STILL_COUNTS}`;
}

/** The newest entries with an exact day that no reading overrides. */
export async function recentEntries(db: LocalDb, vehicleId: string, most = PACE_ENTRIES): Promise<OdometerEntry[]> {
  return (await sql<OdometerEntry>`${exactEntries(vehicleId)} order by ${DATE} desc limit ${most}`.execute(db)).rows;
}

/** Those of the same that lie nearest to a day, on both sides. */
export async function entriesAround(db: LocalDb, vehicleId: string, day: CalendarDay): Promise<OdometerEntry[]> {
  const { rows } = await sql<OdometerEntry>`
    select * from (${exactEntries(vehicleId)} and ${DATE} <= ${day} order by ${DATE} desc limit ${PACE_ENTRIES})
    union all select * from (${exactEntries(vehicleId)} and ${DATE} > ${day} order by ${DATE} limit ${PACE_ENTRIES})`.execute(
    db,
  );
  return rows;
}

/** What `odometerDoubts` needs in order to check these entries. One entry reads only its neighbours. */
export async function readDoubtContext(
  store: LocalStore,
  vehicle: VehicleKey & { year: number },
  entries: readonly CheckedEntry[],
  today: CalendarDay,
): Promise<DoubtContext> {
  const [db, [only]] = [await store.db(), entries];
  const known =
    only && entries.length === 1
      ? await entriesAround(db, vehicle.id, datePrecision(only) === 'estimate' ? today : only.date)
      : (await exactEntries(vehicle.id).execute(db)).rows;
  return { known, unit: vehicle.odometerUnit, modelYear: vehicle.year, today };
}

/** Where tracking began: the owner's lowest reading, or an estimate once that day's no longer counts. Null without any. */
export async function odometerWhenAdded(
  db: LocalDb,
  { id, odometerUnit: unit, year: modelYear }: VehicleKey & { year: number },
  addedOn: CalendarDay,
): Promise<number | null> {
  const { rows } = await sql<OdometerEntry>`
    select min(${FIGURE}) as odometer, min(${DATE}) as date, ${UNIT} as odometerUnit from rows
    indexed by liveRowsByParent where parentId = ${id} and entity = 'reading' and ${IS_ENTRY} and ${STILL_COUNTS}
    group by ${UNIT}`.execute(db);
  if (rows.length === 0) return null;
  const lowest = Math.min(...rows.map((entry) => odometerIn(unit, entry)));
  // The first reading may be dated in another time zone.
  if (rows.some(({ date }) => date <= addDays(addedOn, 1))) return lowest;
  return Math.min(
    lowest,
    estimateOdometer(addedOn, { entries: await entriesAround(db, id, addedOn), unit, modelYear }),
  );
}

/** Makes `odometer` the vehicle's odometer as of `now`, overriding whatever is higher. */
export async function saveReading(editor: RowEditor, vehicle: VehicleKey, odometer: number, now: Date): Promise<void> {
  const { id, odometerUnit } = vehicle;
  const overrides = overridesFor(odometer, odometerUnit, await entriesAbove(editor.db, vehicle, odometer));
  await editor.create('reading', id, { date: localDay(now), odometer, odometerUnit, overrides });
}
