import {
  countingEntries,
  currentOdometer,
  isEstimated,
  odometerDoubt,
  odometerIn,
  overridesFor,
  readingDoubt,
  toOwnerRows,
  type CalendarDay,
  type CurrentOdometer,
  type DistanceUnit,
  type Fields,
  type OdometerDoubt,
  type OdometerOverride,
  type OverrideMark,
  type OwnerRow,
} from '@companion/domain';
import { sql } from 'kysely';
import { fieldOf, ROW_COLUMNS, toLocalRow } from '../store/local-rows.ts';
import { IS_ODOMETER_ENTRY } from '../store/maintenance-tables.ts';
import type { RowEditor } from '../store/row-editor.ts';
import type { LocalDb } from '../store/tables.ts';
import type { VehicleKey } from './odometer.ts';

type Reading = OwnerRow<'reading'>;

/** Everything of a vehicle that carries a figure. */
export interface OdometerLog {
  readings: Reading[];
  records: OwnerRow<'record'>[];
}

export async function readOdometerLog(db: LocalDb, vehicleId: string, onlyIn?: DistanceUnit): Promise<OdometerLog> {
  const all = db
    .selectFrom('rows')
    .select(ROW_COLUMNS)
    .where('parentId', '=', vehicleId)
    .where(sql.raw<boolean>(IS_ODOMETER_ENTRY));
  const wanted = onlyIn ? all.where(fieldOf('reading', 'odometerUnit'), '=', onlyIn) : all;
  const rows = (await wanted.execute()).map(toLocalRow);
  return { readings: toOwnerRows('reading', rows), records: toOwnerRows('record', rows) };
}

export function odometerOf({ readings, records }: OdometerLog, unit: DistanceUnit): CurrentOdometer {
  return currentOdometer([...readings, ...records], unit);
}

export function markedRecords({ readings, records }: OdometerLog): (OwnerRow<'record'> & OverrideMark)[] {
  const counting = new Set(countingEntries([...readings, ...records]));
  return records.map((record) => ({ ...record, isOverridden: !isEstimated(record) && !counting.has(record) }));
}

export type LogLine = { figure: number; counts: boolean } & (
  { reading: Reading; record?: undefined } | { record: OwnerRow<'record'>; reading?: undefined }
) &
  Pick<Reading, 'id' | 'date'>;

/** Newest first, and without estimated figures, which are no readings. */
export function logLines({ readings, records }: OdometerLog, unit: DistanceUnit): LogLine[] {
  const counting = new Set(countingEntries([...readings, ...records]));
  const lineOf = (entry: Reading | OwnerRow<'record'>): Omit<LogLine, 'reading' | 'record'> => ({
    id: entry.id,
    date: entry.date,
    figure: odometerIn(unit, entry),
    counts: counting.has(entry),
  });
  return [
    ...readings.map((reading) => ({ ...lineOf(reading), reading })),
    ...records.filter((record) => !isEstimated(record)).map((record) => ({ ...lineOf(record), record })),
  ].sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date) || +b.counts - +a.counts || b.figure - a.figure);
}

function setAsideBy({ overrides, setAsideIds }: Reading): OdometerOverride[] {
  return overrides.filter(({ id }) => setAsideIds.includes(id));
}

/** A reading carries each figure that is set aside. Null when no reading counts. */
function withSetAside(log: OdometerLog, figures: OdometerOverride[], unit: DistanceUnit): Reading | null {
  const carrier = logLines(log, unit).find((line) => line.reading && line.counts)?.reading;
  if (!carrier) return null;
  const ids = figures.map(({ id }) => id);
  const overrides = [...carrier.overrides.filter(({ id }) => !ids.includes(id)), ...figures];
  return { ...carrier, overrides, setAsideIds: [...new Set([...carrier.setAsideIds, ...ids])] };
}

function saveOverrides(editor: RowEditor, { id, overrides, setAsideIds }: Reading): Promise<void> {
  return editor.update('reading', id, { overrides, setAsideIds });
}

/** The record stays, and its figure no longer counts. A figure that the dealer then corrects counts again. */
export async function setFigureAside(editor: RowEditor, vehicle: VehicleKey, record: OdometerOverride): Promise<void> {
  const log = await readOdometerLog(editor.db, vehicle.id);
  const carrier = withSetAside(log, [{ id: record.id, odometer: record.odometer }], vehicle.odometerUnit);
  if (!carrier) throw new Error('Update the odometer first, so that there is a reading to go by.');
  await saveOverrides(editor, carrier);
}

export async function countFigureAgain(editor: RowEditor, vehicleId: string, recordId: string): Promise<void> {
  for (const reading of (await readOdometerLog(editor.db, vehicleId)).readings) {
    const overrides = reading.overrides.filter(({ id }) => id !== recordId);
    if (overrides.length === reading.overrides.length) continue;
    const setAsideIds = reading.setAsideIds.filter((id) => id !== recordId);
    await saveOverrides(editor, { ...reading, overrides, setAsideIds });
  }
}

/** What the reading overrode counts again, but what was set aside stays so. Null if no reading would be left. */
export function withoutReading(log: OdometerLog, reading: Reading, unit: DistanceUnit): OdometerLog | null {
  const readings = log.readings.filter(({ id }) => id !== reading.id);
  const carrier = withSetAside({ ...log, readings }, setAsideBy(reading), unit);
  return carrier && { ...log, readings: [carrier, ...readings.filter(({ id }) => id !== carrier.id)] };
}

export const ONLY_READING = 'The odometer needs one reading of yours, so this one can be corrected but not deleted.';

export async function deleteReading(editor: RowEditor, vehicle: VehicleKey, readingId: string): Promise<void> {
  const log = await readOdometerLog(editor.db, vehicle.id);
  const reading = log.readings.find(({ id }) => id === readingId);
  if (!reading) return;
  const [carrier] = withoutReading(log, reading, vehicle.odometerUnit)?.readings ?? [];
  if (!carrier) throw new Error(ONLY_READING);
  await saveOverrides(editor, carrier);
  await editor.remove(readingId);
}

export type ReadingChange = Partial<Pick<Fields<'reading'>, 'date' | 'odometer' | 'odometerUnit'>>;

/** The edit that corrects a reading, and what to ask first. The latest reading remains the odometer. */
export function planCorrection(
  log: OdometerLog,
  reading: Reading,
  change: ReadingChange,
  { odometerUnit: unit, year: modelYear }: VehicleKey & { year: number },
  today: CalendarDay,
): { edit: Partial<Fields<'reading'>>; doubt: OdometerDoubt | null } {
  const corrected = { ...reading, ...change };
  const figure = odometerIn(unit, corrected);
  const others = [...log.readings.filter(({ id }) => id !== reading.id), ...log.records];
  const aside = setAsideBy(reading);
  const higher = overridesFor(figure, unit, others).filter(({ id }) => !aside.some((it) => it.id === id));
  const lines = logLines(log, unit).filter(({ counts }) => counts);
  const isLatest = lines[0]?.id === reading.id && corrected.date >= (lines[1]?.date ?? '');
  const overriddenBefore = new Set(reading.overrides.map(({ id, odometer }) => `${id} ${odometer}`));
  const kept = higher.filter(({ id, odometer }) => overriddenBefore.has(`${id} ${odometer}`));
  const context = { known: [...others, { ...corrected, overrides: [...aside, ...kept] }], unit, modelYear, today };
  if (!isLatest || change.odometer === undefined) {
    return { edit: { ...change, overrides: [...aside, ...kept] }, doubt: odometerDoubt(corrected, context) };
  }
  // The new figure is judged afresh against what the old one overrode.
  const current = currentOdometer([...others, { ...corrected, odometer: 0, overrides: aside }], unit);
  return { edit: { ...change, overrides: [...aside, ...higher] }, doubt: readingDoubt(corrected, current, context) };
}
