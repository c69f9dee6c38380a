import { readOdometer, type LocalStore } from '@companion/client';
import { changedFields, describeVehicle, formatMileage, type Fields } from '@companion/domain';
import { askToChoose, showToast } from '@companion/ui';
import { describeDetails } from '@/features/vehicle-details';
import { saveVehicleEdit } from '@/features/vehicles';
import type { OwnedVehicle } from '@/shared/queries';
import type { VehicleDetails } from './details-form';

export const ALREADY_ADDED = 'This vehicle is already in your garage';

export function howItWasAdded(isFromThisForm: boolean): string {
  return isFromThisForm ? 'Your earlier try reached the server' : 'It was added on another phone';
}

interface Arrival {
  vehicle: OwnedVehicle;
  /** This form made it, with this try or an earlier one. */
  isFromThisForm: boolean;
  typed: VehicleDetails;
  /** The form's own suggestion, which is no reason to rename what another phone named. */
  suggestedNickname: string;
}

/** What the owner said of the vehicle itself that it lacks. */
function unsavedDetails({ vehicle, typed: { make, model, corrections } }: Arrival): Partial<Fields<'vehicle'>> {
  return changedFields(vehicle, {
    ...corrections,
    ...(make && vehicle.possibleMakes.includes(make) && { make }),
    ...(model && vehicle.modelFromOwner && { model }),
  });
}

/** The vehicle is in the garage. Offers whatever was typed that it lacks, and gives false to go back to the form. */
export async function settleTypedDetails(store: LocalStore, arrival: Arrival): Promise<boolean> {
  const { vehicle, isFromThisForm, typed } = arrival;
  const { odometer, odometerUnit } = typed;
  const isNamed = isFromThisForm || typed.nickname !== arrival.suggestedNickname;
  const nickname = isNamed ? typed.nickname : vehicle.nickname;
  const saved = formatMileage((await readOdometer(store, vehicle)).value, vehicle.odometerUnit);
  const reading = formatMileage(odometer, odometerUnit);
  const [isRenamed, isReread] = [nickname !== vehicle.nickname, reading !== saved];
  const details = unsavedDetails(arrival);
  const isCorrected = Object.keys(details).length > 0;
  const keep = (): true => {
    showToast(isFromThisForm ? 'Added to your garage' : ALREADY_ADDED);
    return true;
  };
  if (!isRenamed && !isReread && !isCorrected) return keep();

  const both = {
    value: 'typed',
    label: 'Use what I typed',
    detail: `${nickname} · ${reading}`,
    variant: 'primary',
  } as const;
  const onlyReading = {
    value: 'reading',
    label: 'Use only my odometer',
    detail: `${vehicle.nickname} · ${reading}`,
  } as const;
  const neither = { value: 'saved', label: 'Keep what is saved', detail: `${vehicle.nickname} · ${saved}` } as const;
  const savedAs = ` It is saved as a ${[describeVehicle(vehicle), describeDetails(vehicle)].filter(Boolean).join(' · ')}.`;
  const isDescribedAnew = isRenamed || isCorrected;
  const answer = await askToChoose({
    title: 'Already in your garage',
    text: `${howItWasAdded(isFromThisForm)}, with other details.${isCorrected ? savedAs : ''}`,
    options: [both, ...(isDescribedAnew && isReread ? [onlyReading] : []), neither],
    cancelLabel: 'Back to the form',
  });
  if (!answer) return false;
  if (answer === 'saved') return keep();
  const changed = changedFields(vehicle, { odometerUnit, ...(answer === 'typed' && { nickname, ...details }) });
  const before = await readOdometer(store, { id: vehicle.id, odometerUnit });
  return saveVehicleEdit(store, vehicle, { changed, relabel: false, before, odometer });
}
