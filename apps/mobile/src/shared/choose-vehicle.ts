import { describeVehicle } from '@companion/domain';
import { askToChoose } from '@companion/ui';
import type { OwnedVehicle } from './queries';

/** Asks only when there is a choice. Null when there is no vehicle, or the owner cancels. */
export async function chooseVehicle(vehicles: OwnedVehicle[]): Promise<OwnedVehicle | null> {
  if (vehicles.length < 2) return vehicles[0] ?? null;
  const options = vehicles.map((value) => ({ value, label: value.nickname, detail: describeVehicle(value) }));
  return askToChoose({ title: 'Which vehicle?', options });
}
