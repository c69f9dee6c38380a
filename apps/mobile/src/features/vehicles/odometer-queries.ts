import {
  countFigureAgain,
  deleteReading,
  isOverridden,
  odometerOf,
  ONLY_READING,
  planCorrection,
  readOdometer,
  readOdometerLog,
  recentEntries,
  relabelDistances,
  saveReading,
  setFigureAside,
  underOldLabel,
  withoutReading,
  type LocalStore,
  type OdometerLog,
  type ReadingChange,
} from '@companion/client';
import {
  drivingPace,
  forecastOdometer,
  formatMileage,
  isReadingStale,
  localDay,
  type OdometerEntry,
  type OwnerRow,
} from '@companion/domain';
import { askToChoose, askToConfirm, showToast } from '@companion/ui';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/app-state';
import { confirmDespite, confirmReading } from '@/shared/confirm-odometer';
import { useOdometer, type OwnedVehicle } from '@/shared/queries';
import { useLocalQuery } from '@/shared/use-local-query';
import { useToday } from '@/shared/use-today';
import { oldLabelQuestion, readingDeletionText } from './copy';

export async function logOf(store: LocalStore, { id }: OwnedVehicle): Promise<OdometerLog> {
  return readOdometerLog(await store.db(), id);
}

async function tellOdometer(store: LocalStore, vehicle: OwnedVehicle, news: string): Promise<void> {
  const { value, unit } = await readOdometer(store, vehicle);
  showToast(`${news}. The odometer is ${formatMileage(value, unit)}.`);
}

export function useOdometerLog(vehicle: OwnedVehicle): UseQueryResult<OdometerLog> {
  return useLocalQuery({
    key: ['odometer log', vehicle.id],
    watch: ['reading', 'record'],
    read: (store) => logOf(store, vehicle),
  });
}

/** Whether to ask for a reading, and what it should be by now if the owner's pace is known. */
export function useReadingRequest(vehicle: OwnedVehicle): { isDue: boolean; forecast: number | null } {
  const [odometer, today] = [useOdometer(vehicle).data, useToday()];
  const isDue = odometer !== undefined && isReadingStale(odometer, today);
  const { data } = useLocalQuery({
    key: ['recent entries', vehicle.id],
    watch: ['reading', 'record'],
    enabled: isDue,
    read: async (store) => recentEntries(await store.db(), vehicle.id),
  });
  const pace = isDue && data ? drivingPace(data, odometer, today) : null;
  return { isDue, forecast: pace && forecastOdometer(pace, today) };
}

/** Gives false when the owner goes back to fix the figure. */
export function useSaveOdometer(vehicle: OwnedVehicle): UseMutationResult<boolean, Error, number> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn(odometer) {
      const now = new Date();
      const reading = { date: localDay(now), odometer, odometerUnit: vehicle.odometerUnit };
      if (!(await confirmReading(store, vehicle, reading))) return false;
      await store.edit((editor) => saveReading(editor, vehicle, odometer, now));
      showToast(`Odometer saved: ${formatMileage(odometer, vehicle.odometerUnit)}`);
      return true;
    },
  });
}

/** Gives false when the owner goes back to fix it. */
export function useCorrectReading(vehicle: OwnedVehicle, id: string): UseMutationResult<boolean, Error, ReadingChange> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn(change) {
      if (Object.keys(change).length === 0) return true;
      const log = await logOf(store, vehicle);
      const reading = log.readings.find((it) => it.id === id);
      if (!reading) throw new Error('This reading was deleted on another device.');
      const { edit, doubt } = planCorrection(log, reading, change, vehicle, localDay(new Date()));
      if (!(await confirmDespite(doubt))) return false;
      await store.edit((editor) => editor.update('reading', id, edit));
      await tellOdometer(store, vehicle, 'Reading saved');
      return true;
    },
  });
}

/** Says first what the odometer will be. Gives false when the owner keeps the reading. */
export function useDeleteReading(vehicle: OwnedVehicle, id: string): UseMutationResult<boolean, Error, void> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn() {
      const [log, unit] = [await logOf(store, vehicle), vehicle.odometerUnit];
      const reading = log.readings.find((it) => it.id === id);
      if (!reading) return true;
      const rest = withoutReading(log, reading, unit);
      if (!rest) throw new Error(ONLY_READING);
      const text = readingDeletionText(odometerOf(log, unit), odometerOf(rest, unit));
      const question = { title: 'Delete this reading?', text, confirmLabel: 'Delete reading', destructive: true };
      if (!(await askToConfirm(question))) return false;
      await store.edit((editor) => deleteReading(editor, vehicle, id));
      showToast('Reading deleted');
      return true;
    },
  });
}

/** Whether a dealer's figure is left out, and the way to switch that. */
export function useSetAside(
  vehicle: OwnedVehicle,
  record: OwnerRow<'record'>,
): { isAside: boolean | undefined; switching: UseMutationResult<void, Error, boolean> } {
  const { store } = useAccount();
  const { data: isAside } = useLocalQuery({
    key: ['is overridden', record.id, record.odometer],
    watch: ['reading'],
    read: async (opened) => isOverridden(await opened.db(), record),
  });
  const switching = useMutation<void, Error, boolean>({
    async mutationFn(aside) {
      await store.edit((editor) =>
        aside ? setFigureAside(editor, vehicle, record) : countFigureAgain(editor, vehicle.id, record.id),
      );
      await tellOdometer(store, vehicle, aside ? 'Figure set aside' : 'Figure counted');
    },
  });
  return { isAside, switching };
}

/** The figures whose unit is in doubt since the label was corrected, highest first. */
export function useUnderOldLabel(vehicle: OwnedVehicle): OdometerEntry[] {
  const { data } = useLocalQuery({
    key: ['under old label', vehicle.id, vehicle.odometerUnit, vehicle.relabelledFrom],
    watch: ['reading', 'record'],
    enabled: vehicle.relabelledFrom !== null,
    async read(store) {
      const log = await readOdometerLog(await store.db(), vehicle.id, vehicle.relabelledFrom ?? undefined);
      return underOldLabel(log, vehicle).sort((a, b) => b.odometer - a.odometer);
    },
  });
  return data ?? [];
}

export function useSettleOldLabel(vehicle: OwnedVehicle): UseMutationResult<void, Error, OdometerEntry[]> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn([highest, ...others]) {
      const answer = highest && (await askToChoose(oldLabelQuestion(highest, others.length, vehicle.odometerUnit)));
      if (!answer) return;
      await store.edit((editor) =>
        answer === 'relabel'
          ? relabelDistances(editor, vehicle.id, vehicle.odometerUnit)
          : editor.update('vehicle', vehicle.id, { relabelledFrom: null }),
      );
      await tellOdometer(store, vehicle, 'Saved');
    },
  });
}
