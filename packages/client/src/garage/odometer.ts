import {
  currentOdometer,
  distanceUnitSchema,
  convertDistance,
  localDay,
  odometerIn,
  overridesFor,
  PACE_ENTRIES,
  type CurrentOdometer,
  type OdometerEntry,
  type OwnerRow,
} from '@companion/domain';
import { sql } from 'kysely';
import type { LocalStore } from '../store/local-store.ts';
import { IS_ODOMETER_ENTRY } from '../store/maintenance-tables.ts';
import type { RowEditor } from '../store/row-editor.ts';
import type { LocalDb } from '../store/tables.ts';

export type VehicleKey = Pick<OwnerRow<'vehicle'>, 'id' | 'odometerUnit'>;

const UNITS = distanceUnitSchema.options;

const IS_ENTRY = sql.raw(IS_ODOMETER_ENTRY);

export const ENTRY_COLUMNS = sql.raw(`id, fields ->> 'date' as date, fields ->> 'odometer' as odometer,
  fields ->> 'odometerUnit' as odometerUnit`);

const STILL_COUNTS = sql.raw(`not exists (select 1 from overriddenEntries
  where entryId = rows.id and overriddenEntries.odometer = rows.fields ->> 'odometer')`);

/** `withoutId` gives the odometer as it would be without that record, against which an edit of it is judged. */
export async function readOdometer(store: LocalStore, vehicle: VehicleKey, withoutId = ''): Promise<CurrentOdometer> {
  const highest = UNITS.map(
    (unit) => sql`select * from (select ${ENTRY_COLUMNS} from rows indexed by entriesByFigure
      where parentId = ${vehicle.id} and ${IS_ENTRY} and fields ->> 'odometerUnit' = ${unit}
        and id != ${withoutId} and ${STILL_COUNTS}
      order by fields ->> 'odometer' desc, fields ->> 'date' desc limit 1)`,
  );
  const { rows } = await sql<OdometerEntry>`${sql.join(highest, sql` union all `)}`.execute(await store.db());
  return currentOdometer(rows, vehicle.odometerUnit);
}

export type StoredEntry = OdometerEntry & { entity: 'reading' | 'record' };

/** The entries above a figure in the vehicle's unit, overridden or not, highest first. */
export async function entriesAbove(db: LocalDb, vehicle: VehicleKey, figure: number): Promise<StoredEntry[]> {
  // The index finds them to within rounding, and the rule's own conversion decides.
  const near = UNITS.map(
    (unit) => sql`select entity, ${ENTRY_COLUMNS} from rows indexed by entriesByFigure
      where parentId = ${vehicle.id} and ${IS_ENTRY} and fields ->> 'odometerUnit' = ${unit}
        and fields ->> 'odometer' >= ${convertDistance(figure, vehicle.odometerUnit, unit)}`,
  );
  const { rows } = await sql<StoredEntry>`${sql.join(near, sql` union all `)}`.execute(db);
  const shown = (entry: OdometerEntry): number => odometerIn(vehicle.odometerUnit, entry);
  return rows.filter((entry) => shown(entry) > figure).sort((a, b) => shown(b) - shown(a));
}

/** The newest entries that no reading overrides. */
export async function recentEntries(db: LocalDb, vehicleId: string): Promise<OdometerEntry[]> {
  const { rows } = await sql<OdometerEntry>`
    select ${ENTRY_COLUMNS} from rows indexed by entriesByDate
    where parentId = ${vehicleId} and ${IS_ENTRY} and ${STILL_COUNTS}
    order by fields ->> 'date' desc limit ${PACE_ENTRIES}`.execute(db);
  return rows;
}

/** Makes `odometer` the vehicle's odometer as of `now`, overriding whatever is higher. */
export async function saveReading(editor: RowEditor, vehicle: VehicleKey, odometer: number, now: Date): Promise<void> {
  const { id, odometerUnit } = vehicle;
  const overrides = overridesFor(odometer, odometerUnit, await entriesAbove(editor.db, vehicle, odometer));
  await editor.create('reading', id, { date: localDay(now), odometer, odometerUnit, overrides });
}
