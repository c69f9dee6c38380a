import { readDoubtContext } from '@companion/client';
import {
  MAX_HISTORY_BYTES,
  openHistory,
  saveImport,
  type HistorySheet,
  type ImportPlan,
  type PlannedRecord,
} from '@companion/client/history-import';
import { localDay, odometerDoubts, odometerIn, type OdometerDoubt, type OwnerRow } from '@companion/domain';
import { askToConfirm, showToast } from '@companion/ui';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { pickDocument } from '@/device/documents';
import { haptics } from '@/device/haptics';
import { useAccount } from '@/shared/app-state';
import { confirmDespite } from '@/shared/confirm-odometer';
import type { OwnedVehicle } from '@/shared/queries';
import { useLocalQuery } from '@/shared/use-local-query';
import { counted, listed } from '@/shared/wording';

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

const MOST_LINES_NAMED = 5;

/** One question stands for all the doubtful rows of a file. */
function withOtherLines([record, doubt]: [PlannedRecord, OdometerDoubt], doubtful: PlannedRecord[]): OdometerDoubt {
  const lines = doubtful.filter((other) => other !== record).map(({ line }) => String(line));
  const reason = `Line ${record.line}: ${doubt.reason}`;
  if (lines.length === 0) return { ...doubt, reason };
  const unnamed = lines.splice(MOST_LINES_NAMED);
  const named = listed(unnamed.length > 0 ? [...lines, counted(unnamed.length, 'other')] : lines);
  const others = `${lines.length > 1 ? 'Lines' : 'Line'} ${named} may be wrong too.`;
  return { ...doubt, subject: 'them all', reason: `${reason} ${others}` };
}

/** `toFix` is a record whose odometer the owner wants to correct first. */
type ImportOutcome = { saved: boolean; toFix?: PlannedRecord };

export function useImport(vehicle: OwnedVehicle): UseMutationResult<ImportOutcome, Error, ImportPlan> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn({ records, problems }) {
      const doubts = odometerDoubts(records, await readDoubtContext(store, vehicle, records, localDay(new Date())));
      // The highest does the most harm, since it may become the odometer.
      const figure = (record: PlannedRecord): number => odometerIn(vehicle.odometerUnit, record);
      const [worst] = [...doubts].sort(([a], [b]) => figure(b) - figure(a));
      if (worst && !(await confirmDespite(withOtherLines(worst, [...doubts.keys()])))) {
        return { saved: false, toFix: worst[0] };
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
