import type { KnownPast } from '@companion/domain';
import { recentEntries } from '../garage/odometer.ts';
import type { LocalStore } from '../store/local-store.ts';
import type { ScheduledVehicle } from './schedule.ts';

const MOST_ENTRIES = 1_000;

/** What a record's estimates go by. `withoutId` leaves out the record that is being edited. */
export async function readKnownPast(store: LocalStore, vehicle: ScheduledVehicle, withoutId = ''): Promise<KnownPast> {
  const entries = await recentEntries(await store.db(), vehicle.id, MOST_ENTRIES);
  return { entries: entries.filter(({ id }) => id !== withoutId), unit: vehicle.odometerUnit, modelYear: vehicle.year };
}
