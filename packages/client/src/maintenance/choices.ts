import { serviceKey, type ServiceInterval } from '@companion/domain';
import type { VehicleKey } from '../garage/odometer.ts';
import type { LocalStore } from '../store/local-store.ts';
import { subjectRowId } from '../vehicles/index.ts';

export interface ScheduleAdjustment {
  /** Null goes back to the template's interval, or takes an item of the owner's own off the schedule. */
  interval?: ServiceInterval | null;
  enabled?: boolean;
}

/** The row is never deleted, because a deleted id could not be used again. */
export async function adjustScheduleItem(
  store: LocalStore,
  vehicle: VehicleKey,
  serviceType: string,
  { interval, enabled }: ScheduleAdjustment,
): Promise<void> {
  // Two vehicles that a restore merged bring their own rows, under other ids.
  const choices = await store.list('scheduleChoice', vehicle.id);
  const ids = choices
    .filter((choice) => serviceKey(choice.serviceType) === serviceKey(serviceType))
    .map(({ id }) => id);
  if (ids.length === 0) ids.push(await subjectRowId(store.device, 'scheduleChoice', vehicle.id, { serviceType }));
  const intervalFields = interval !== undefined && {
    intervalDistance: interval?.distance ?? null,
    intervalUnit: vehicle.odometerUnit,
    intervalMonths: interval?.months ?? null,
  };
  const fields = { serviceType, enabled, ...intervalFields };
  const rows = ids.map((id) => ({ id, fields }));
  await store.edit((editor) => editor.createMany('scheduleChoice', vehicle.id, rows));
}
