import { readOdometer } from '@companion/client';
import {
  leapingRecord,
  MAX_HISTORY_BYTES,
  openHistory,
  saveImport,
  type HistorySheet,
  type ImportPlan,
  type PlannedRecord,
} from '@companion/client/history-import';
import { odometerIn, type OwnerRow } from '@companion/domain';
import { askToConfirm, showToast } from '@companion/ui';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { pickDocument } from '@/device/documents';
import { haptics } from '@/device/haptics';
import { useAccount } from '@/shared/app-state';
import { confirmOdometer } from '@/shared/confirm-odometer';
import type { OwnedVehicle } from '@/shared/queries';
import { useLocalQuery } from '@/shared/use-local-query';
import { counted } from '@/shared/wording';

export function useAllRecords(vehicleId: string): UseQueryResult<OwnerRow<'record'>[]> {
  return useLocalQuery({
    key: ['all records', vehicleId],
    watch: ['record'],
    read: (store) => store.list('record', vehicleId),
  });
}

export interface ChosenFile {
  name: string;
  sheet: HistorySheet;
}

export function useChooseFile(onChosen: (file: ChosenFile) => void): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const file = await pickDocument(MAX_HISTORY_BYTES);
      if (file) onChosen({ name: file.name, sheet: openHistory(file.bytes) });
    },
  });
}

/** `toFix` is a record whose odometer the owner wants to correct first. */
type ImportOutcome = { saved: boolean; toFix?: PlannedRecord };

export function useImport(vehicle: OwnedVehicle): UseMutationResult<ImportOutcome, Error, ImportPlan> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn({ records, problems }) {
      const current = await readOdometer(store, vehicle);
      const leap = leapingRecord(records, current);
      if (leap && !(await confirmOdometer(current, odometerIn(current.unit, leap), leap.date))) {
        return { saved: false, toFix: leap };
      }
      const mayGoOn =
        problems.length === 0 ||
        (await askToConfirm({
          title: `Import without ${counted(problems.length, 'row')}?`,
          text: 'You can fix the file and import it again later. Nothing will be added twice.',
          confirmLabel: 'Import the rest',
        }));
      if (!mayGoOn) return { saved: false };
      await saveImport(store, vehicle.id, records);
      haptics.success();
      showToast(`${counted(records.length, 'record')} imported`);
      return { saved: true };
    },
  });
}
