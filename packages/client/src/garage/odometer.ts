import {
  currentOdometer,
  localDay,
  overridesFor,
  type CurrentOdometer,
  type OdometerEntry,
  type OwnerRow,
} from '@companion/domain';
import { sql } from 'kysely';
import type { LocalStore } from '../store/local-store.ts';
import type { RowEditor } from '../store/row-editor.ts';
import type { LocalDb } from '../store/tables.ts';

type VehicleKey = Pick<OwnerRow<'vehicle'>, 'id' | 'odometerUnit'>;

/** Every reading and every record's reading, in no set order. */
export async function odometerEntries(db: LocalDb, vehicleId: string): Promise<OdometerEntry[]> {
  const { rows } = await sql<Omit<OdometerEntry, 'overrides'> & { overrides: string | null }>`
    select id, fields ->> 'date' as date, fields ->> 'odometer' as odometer,
      fields ->> 'odometerUnit' as odometerUnit, fields -> 'overrides' as overrides
    from rows where parentId = ${vehicleId} and entity in ('reading', 'record') and fields is not null`.execute(db);
  return rows.map((row) => ({ ...row, overrides: JSON.parse(row.overrides ?? '[]') }));
}

export async function readOdometer(store: LocalStore, vehicle: VehicleKey): Promise<CurrentOdometer> {
  return currentOdometer(await odometerEntries(await store.db(), vehicle.id), vehicle.odometerUnit);
}

/** Makes `odometer` the vehicle's odometer as of `now`, overriding whatever is higher. */
export async function saveReading(editor: RowEditor, vehicle: VehicleKey, odometer: number, now: Date): Promise<void> {
  const { id, odometerUnit } = vehicle;
  const overrides = overridesFor(odometer, odometerUnit, await odometerEntries(editor.db, id));
  await editor.create('reading', id, { date: localDay(now), odometer, odometerUnit, overrides });
}
