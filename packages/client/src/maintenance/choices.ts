import { serviceKey, type ServiceInterval } from '@companion/domain';
import type { VehicleKey } from '../garage/odometer.ts';
import type { LocalStore } from '../store/local-store.ts';

export interface ScheduleAdjustment {
  /** Null goes back to the template's interval, or takes an item of the owner's own off the schedule. */
  interval?: ServiceInterval | null;
  enabled?: boolean;
}

/** Every phone derives the same id (a version 8 UUID), so two that adjust an item offline end with one row. */
async function choiceId(store: LocalStore, vehicleId: string, serviceType: string): Promise<string> {
  const hex = await store.device.sha256Hex(new TextEncoder().encode(`${vehicleId} ${serviceKey(serviceType)}`));
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-a$4-$5');
}

/** The row is never deleted, because a deleted id could not be used again. */
export async function adjustScheduleItem(
  store: LocalStore,
  vehicle: VehicleKey,
  serviceType: string,
  { interval, enabled }: ScheduleAdjustment,
): Promise<void> {
  const id = await choiceId(store, vehicle.id, serviceType);
  const intervalFields = interval !== undefined && {
    intervalDistance: interval?.distance ?? null,
    intervalUnit: vehicle.odometerUnit,
    intervalMonths: interval?.months ?? null,
  };
  const fields = { serviceType, enabled, ...intervalFields };
  await store.edit((editor) => editor.create('scheduleChoice', vehicle.id, fields, id));
}
