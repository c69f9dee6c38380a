import { isEstimated, odometerIn, type DistanceUnit, type OdometerEntry, type OwnerRow } from '@companion/domain';
import { readOdometerLog, type OdometerLog } from '../garage/odometer-log.ts';
import { findRow } from '../store/local-rows.ts';
import type { RowEditor } from '../store/row-editor.ts';

type Labels = Pick<OwnerRow<'vehicle'>, 'odometerUnit' | 'relabelledFrom'>;
type Entry = OdometerEntry & { source?: string };

/** A dealer's record carries its own unit, and stays. */
const isOwners = ({ source }: Entry): boolean => source !== 'dealer';

/** Figures still under a label that was corrected, as when another phone entered them before it knew. */
export function underOldLabel({ readings, records }: OdometerLog, vehicle: Labels): OdometerEntry[] {
  const { odometerUnit, relabelledFrom } = vehicle;
  if (relabelledFrom === odometerUnit) return [];
  return [...readings, ...records].filter((entry) => isOwners(entry) && entry.odometerUnit === relabelledFrom);
}

/**
 * Each figure keeps the number that it shows in the other unit, whichever it is stored in. Where the label has been
 * corrected already, only the figures under the old one change.
 */
export function relabelled(log: OdometerLog, vehicle: Labels, odometerUnit: DistanceUnit): OdometerLog {
  const shownUnit = odometerUnit === 'km' ? 'mi' : 'km';
  const isCorrected = vehicle.odometerUnit === odometerUnit && vehicle.relabelledFrom === shownUnit;
  const changing = isCorrected ? underOldLabel(log, vehicle) : [...log.readings, ...log.records].filter(isOwners);
  const before = new Map<string, OdometerEntry>(changing.map((entry) => [entry.id, entry]));
  const figureOf = ({ id, odometer }: Pick<OdometerEntry, 'id' | 'odometer'>): number => {
    const entry = before.get(id);
    return entry?.odometer === odometer ? odometerIn(shownUnit, entry) : odometer;
  };
  const withLabel = <Row extends OdometerEntry>(entry: Row): Row =>
    before.has(entry.id) ? { ...entry, odometer: figureOf(entry), odometerUnit } : entry;
  return {
    // Overrides and estimates name their figures, so they follow.
    readings: log.readings.map((reading) => ({
      ...withLabel(reading),
      overrides: reading.overrides.map((override) => ({ ...override, odometer: figureOf(override) })),
    })),
    records: log.records.map((record) => ({
      ...withLabel(record),
      estimatedOdometer: isEstimated(record) ? figureOf(record) : null,
    })),
  };
}

/** For figures that were right but entered under the wrong unit. */
export async function relabelDistances(editor: RowEditor, vehicleId: string, unit: DistanceUnit): Promise<void> {
  const vehicle = (await findRow(editor.db, vehicleId))?.fields as Labels | undefined;
  await editor.update('vehicle', vehicleId, { odometerUnit: unit, relabelledFrom: unit === 'km' ? 'mi' : 'km' });
  if (!vehicle) return;
  const { readings, records } = relabelled(await readOdometerLog(editor.db, vehicleId), vehicle, unit);
  for (const { id, odometer, odometerUnit, overrides } of readings) {
    await editor.update('reading', id, { odometer, odometerUnit, overrides });
  }
  for (const { id, odometer, odometerUnit, estimatedOdometer } of records.filter(isOwners)) {
    await editor.update('record', id, { odometer, odometerUnit, estimatedOdometer });
  }
}
