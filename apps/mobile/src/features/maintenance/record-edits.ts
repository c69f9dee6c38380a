import { readKnownPast, readOdometer } from '@companion/client';
import {
  changedFields,
  completeMoment,
  revisedMoment,
  type CurrentOdometer,
  type KnownPast,
  type Remembered,
  type ServiceMoment,
  type OwnerRow,
  type RecordFormValues,
} from '@companion/domain';
import { askToConfirm, showToast } from '@companion/ui';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { haptics } from '@/device/haptics';
import { useAccount } from '@/shared/app-state';
import { confirmRecord } from '@/shared/confirm-odometer';
import { UNCOUNTED_NOTE, usePullBeforeAsking } from '@/shared/freshness';
import type { OwnedVehicle } from '@/shared/queries';
import { useLocalQuery } from '@/shared/use-local-query';
import { counted } from '@/shared/wording';
import { useHistoryCatchUp } from './queries';
import type { ReceiptChanges } from './use-receipt-drafts';

export interface OpenedRecord {
  /** Null for a new record, or one that is gone. */
  record: OwnerRow<'record'> | null;
  receipts: OwnerRow<'receiptPhoto'>[];
  /** As it would be without this record. */
  odometer: CurrentOdometer;
  past: KnownPast;
}

export function useOpenedRecord(vehicle: OwnedVehicle, recordId = ''): UseQueryResult<OpenedRecord> {
  return useLocalQuery({
    key: ['record', vehicle.id, vehicle.odometerUnit, recordId],
    watch: ['record', 'reading', 'receiptPhoto'],
    async read(store) {
      const [record, receipts, odometer, past] = await Promise.all([
        store.get('record', recordId),
        store.list('receiptPhoto', recordId),
        readOdometer(store, vehicle, recordId),
        readKnownPast(store, vehicle, recordId),
      ]);
      receipts.sort((a, b) => a.takenAt.localeCompare(b.takenAt));
      return { record: record?.parentId === vehicle.id ? record : null, receipts, odometer, past };
    },
  });
}

/** The date and the odometer that the form would save, estimates included. */
export function momentToSave({ record, past }: OpenedRecord, given: Remembered): ServiceMoment | null {
  return record ? revisedMoment(record, given, past) : completeMoment(given, past);
}

/** A value goes with its mark and its unit, whatever another phone has made of those meanwhile. */
function momentChanges(before: ServiceMoment, after: ServiceMoment): Partial<ServiceMoment> {
  const { date, estimatedDate, monthOnlyDate, ...figure } = after;
  const halves = [{ date, estimatedDate, monthOnlyDate }, figure];
  return Object.assign({}, ...halves.filter((half) => Object.keys(changedFields(before, half)).length > 0));
}

interface RecordEdit {
  id: string;
  opened: OpenedRecord;
  values: RecordFormValues;
  receipts: ReceiptChanges;
}

/** Saves the record and its receipts as one edit. Gives false when the owner goes back to fix the odometer. */
export function useSaveRecord(vehicle: OwnedVehicle): UseMutationResult<boolean, Error, RecordEdit> {
  const { store } = useAccount();
  const untilHistoryIsRead = useHistoryCatchUp(vehicle.id);
  return useMutation({
    async mutationFn({ id, opened, values: { remembered, ...work }, receipts }) {
      const { record } = opened;
      const moment = momentToSave(opened, remembered);
      if (!moment) throw new Error('Give the odometer or a date.');
      const changes = record ? momentChanges(record, moment) : moment;
      const isMoved = Object.keys(changes).length > 0;
      if (isMoved && !(await confirmRecord(store, vehicle, { ...moment, id }))) return false;

      await store.withNewFiles(new Map(receipts.added.map((photo) => [photo.id, photo.bytes])), async (editor) => {
        if (record) await editor.update('record', id, { ...changedFields(record, work), ...changes });
        else await editor.create('record', vehicle.id, { ...work, ...moment }, id);
        for (const photoId of receipts.removedIds) await editor.remove(photoId);
        for (const photo of receipts.added) await editor.create('receiptPhoto', id, photo.fields, photo.id);
      });
      // The form then closes on a list that already has the record.
      await untilHistoryIsRead();
      haptics.success();
      showToast('Record saved');
      return true;
    },
  });
}

/** Gives false when the owner keeps it. */
export function useDeleteRecord(): UseMutationResult<boolean, Error, string> {
  const { store } = useAccount();
  const pullFirst = usePullBeforeAsking();
  return useMutation({
    async mutationFn(id) {
      const pull = await pullFirst();
      if (pull === 'left') return false;
      const receipts = (await store.list('receiptPhoto', id)).length;
      const sentences = [
        receipts > 0 && `This also deletes ${counted(receipts, 'receipt')}.`,
        'The schedule and the odometer will follow the other records.',
        pull === 'failed' && UNCOUNTED_NOTE,
      ];
      const confirmed = await askToConfirm({
        title: 'Delete this record?',
        text: sentences.filter(Boolean).join(' '),
        confirmLabel: 'Delete record',
        destructive: true,
      });
      if (!confirmed) return false;
      await store.edit((editor) => editor.remove(id));
      showToast('Record deleted');
      return true;
    },
  });
}
