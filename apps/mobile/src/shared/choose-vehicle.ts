import { describeVehicle } from '@companion/domain';
import { askToChoose } from '@companion/ui';
import type { OwnedVehicle } from './queries';

/** Null when the owner cancels. */
export function askForVehicle(vehicles: OwnedVehicle[], title: string, text?: string): Promise<OwnedVehicle | null> {
  const options = vehicles.map((value) => ({ value, label: value.nickname, detail: describeVehicle(value) }));
  return askToChoose({ title, text, options });
}

/** Asks only when there is a choice. Null when there is no vehicle, or the owner cancels. */
export async function chooseVehicle(vehicles: OwnedVehicle[]): Promise<OwnedVehicle | null> {
  return vehicles.length < 2 ? (vehicles[0] ?? null) : askForVehicle(vehicles, 'Which vehicle?');
}
