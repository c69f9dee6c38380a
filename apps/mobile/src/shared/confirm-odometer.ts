import { readDoubtContext, readOdometer, type LocalStore, type VehicleKey } from '@companion/client';
import { localDay, odometerDoubt, readingDoubt, type CheckedEntry, type OdometerDoubt } from '@companion/domain';
import { askToConfirm } from '@companion/ui';

type CheckedVehicle = VehicleKey & { year: number };

/** True when there is no doubt, or the owner says that the entry is right. */
export async function confirmDespite(doubt: OdometerDoubt | null | undefined): Promise<boolean> {
  if (!doubt) return true;
  return askToConfirm({
    title: doubt.question,
    text: doubt.reason,
    confirmLabel: `Yes, use ${doubt.subject}`,
    cancelLabel: 'No, let me fix it',
  });
}

/** Asks about a record whose date or figure looks like a mistake. Give an edited record its id. */
export async function confirmRecord(
  store: LocalStore,
  vehicle: CheckedVehicle,
  record: CheckedEntry,
): Promise<boolean> {
  return confirmDespite(odometerDoubt(record, await readDoubtContext(store, vehicle, [record], localDay(new Date()))));
}

/** The same for a reading that is to become the odometer. */
export async function confirmReading(
  store: LocalStore,
  vehicle: CheckedVehicle,
  reading: CheckedEntry,
): Promise<boolean> {
  const context = await readDoubtContext(store, vehicle, [reading], localDay(new Date()));
  return confirmDespite(readingDoubt(reading, await readOdometer(store, vehicle), context));
}
