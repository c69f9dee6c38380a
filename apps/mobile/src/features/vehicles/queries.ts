import { countVehicleContents, relabelled, relabelDistances, saveReading, type LocalStore } from '@companion/client';
import { localDay, readingDoubt, type CurrentOdometer, type Fields } from '@companion/domain';
import { askToChoose, showToast } from '@companion/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useAccount } from '@/shared/app-state';
import { confirmDespite } from '@/shared/confirm-odometer';
import { UNCOUNTED_NOTE, usePullBeforeAsking } from '@/shared/freshness';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { deleteQuestion } from './copy';
import { logOf } from './odometer-queries';

export interface VehicleEdit {
  changed: Partial<Fields<'vehicle'>>;
  /** The unit changed, and the figures keep their numbers. */
  relabel: boolean;
  /** What the odometer would be had the owner not typed over it. */
  before: CurrentOdometer;
  odometer: number;
}

/** Gives false when the owner goes back to fix the odometer. */
export async function saveVehicleEdit(
  store: LocalStore,
  vehicle: OwnedVehicle,
  { changed, relabel, before, odometer }: VehicleEdit,
): Promise<boolean> {
  const [{ id }, now] = [vehicle, new Date()];
  const reading = { date: localDay(now), odometer, odometerUnit: before.unit };
  if (odometer !== before.value) {
    const log = await logOf(store, vehicle);
    const { readings, records } = relabel ? relabelled(log, vehicle, before.unit) : log;
    const known = [...readings, ...records];
    const context = { known, unit: before.unit, modelYear: vehicle.year, today: reading.date };
    if (!(await confirmDespite(readingDoubt(reading, before, context)))) return false;
  }
  await store.edit(async (editor) => {
    if (relabel) await relabelDistances(editor, id, before.unit);
    // Once the figures are converted, both units are meant.
    else if (changed.odometerUnit) await editor.update('vehicle', id, { relabelledFrom: null });
    await editor.update('vehicle', id, changed);
    if (odometer !== before.value) await saveReading(editor, { id, odometerUnit: before.unit }, odometer, now);
  });
  showToast('Vehicle saved');
  return true;
}

export function useSaveVehicle(vehicle: OwnedVehicle): UseMutationResult<boolean, Error, VehicleEdit> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (edit) => saveVehicleEdit(store, vehicle, edit) });
}

/** Says what becomes of a vehicle's upcoming bookings. */
type BookingNote = (store: LocalStore, vehicleId: string, online: boolean) => Promise<string | undefined>;

/** Asks first, counting what will go. */
export function useDeleteVehicle({ id }: OwnedVehicle, bookingNote: BookingNote): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  const pullFirst = usePullBeforeAsking();
  return useMutation({
    async mutationFn() {
      const pull = await pullFirst();
      const vehicle = await store.get('vehicle', id);
      if (pull === 'left' || !vehicle) return;
      const contents = await countVehicleContents(store, id);
      const notes = [pull === 'failed' ? UNCOUNTED_NOTE : undefined, await bookingNote(store, id, pull === 'pulled')];
      const answer = await askToChoose(deleteQuestion(vehicle, contents, notes));
      if (answer === 'export') router.push(routes.exportHistory(vehicle.id));
      if (answer !== 'delete') return;
      await store.edit((editor) => editor.remove(vehicle.id));
      router.dismissTo(routes.garage);
      showToast(`${vehicle.nickname} was deleted`);
    },
  });
}
