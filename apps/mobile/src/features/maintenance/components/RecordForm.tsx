import {
  daysBetween,
  odometerIn,
  receiptPhotoEntity,
  recordFormSchema,
  type CalendarDay,
  type RecordFormValues,
  type TypedRecord,
} from '@companion/domain';
import { Button, FlowShell, Text } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { newId } from '@/device/ids';
import { FailureNotice } from '@/shared/failures';
import { PhotoField } from '@/shared/photos/PhotoField';
import type { OwnedVehicle } from '@/shared/queries';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { useToday } from '@/shared/use-today';
import { useKnownServices } from '../queries';
import { useDeleteRecord, useSaveRecord, type OpenedRecord } from '../record-edits';
import { useReceiptDrafts } from '../use-receipt-drafts';
import { RecordFields } from './RecordFields';
import { withTypedService } from './ServicesField';

export interface RecordStart {
  serviceType?: string;
  when?: 'past';
}

interface Props {
  vehicle: OwnedVehicle;
  opened: OpenedRecord;
  start: RecordStart;
  onClose: () => void;
}

// An older reading is not today's, and saving it as such would put the next service too early.
const FRESH_READING_DAYS = 7;

function valuesOf({ record, odometer }: OpenedRecord): RecordFormValues | null {
  return record && { ...record, odometer: odometerIn(odometer.unit, record) };
}

function firstTexts(opened: OpenedRecord, { serviceType, when }: RecordStart, today: CalendarDay): TypedRecord {
  const values = valuesOf(opened);
  if (values) {
    const { date, odometer, serviceTypes, costCents, performedBy, notes } = values;
    const cost = costCents === null ? '' : (costCents / 100).toFixed(2);
    return { date, odometer: String(odometer), serviceTypes, costCents: cost, performedBy, notes };
  }
  const { value, date: readOn } = opened.odometer;
  const isFresh = readOn !== null && daysBetween(readOn, today) <= FRESH_READING_DAYS;
  const isJustDone = serviceType !== undefined && when !== 'past';
  return {
    date: when === 'past' ? '' : today,
    odometer: isJustDone && isFresh ? String(value) : '',
    serviceTypes: serviceType ? [serviceType] : [],
    costCents: '',
    performedBy: '',
    notes: '',
  };
}

export function RecordForm({ vehicle, opened, start, onClose }: Props): ReactNode {
  const { record } = opened;
  const today = useToday();
  // After a flight west, a record may already be dated tomorrow.
  const latestDay = record && record.date > today ? record.date : today;
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(recordFormSchema(latestDay)),
    defaultValues: firstTexts(opened, start, today),
  });
  // One id for every try, so that a second press of Save cannot make a second record.
  const [id] = useState(() => record?.id ?? newId());
  const [typedService, setTypedService] = useState('');
  const known = useKnownServices(vehicle);
  const receipts = useReceiptDrafts(opened.receipts);
  const save = useSaveRecord(vehicle);
  const deletion = useDeleteRecord();
  const receiptEdits = receipts.added.length + receipts.removedIds.length;
  const release = useLeaveGuard(formState.isDirty || typedService.trim() !== '' || receiptEdits > 0);

  function onSuccess(done: boolean): void {
    if (!done) return;
    release();
    onClose();
  }

  function submit(): Promise<void> {
    if (typedService) {
      setValue('serviceTypes', withTypedService(getValues('serviceTypes'), typedService, known), { shouldDirty: true });
      setTypedService('');
    }
    return handleSubmit((values) => save.mutate({ id, before: valuesOf(opened), values, receipts }, { onSuccess }))();
  }

  const footer = (
    <>
      <FailureNotice title="Couldn't save" error={save.error} />
      {Object.keys(formState.errors).length > 0 && (
        <Text variant="small" tone="danger" className="text-center">
          Not saved yet. Check the marked fields.
        </Text>
      )}
      <Button size="large" label="Save" busy={save.isPending || save.data} onPress={submit} />
    </>
  );
  return (
    <FlowShell
      title={record ? 'Edit record' : 'New record'}
      subtitle={vehicle.nickname}
      onClose={onClose}
      footer={footer}
    >
      <RecordFields
        control={control}
        vehicle={vehicle}
        latestDay={latestDay}
        latest={opened.odometer}
        typedService={typedService}
        onTypedService={setTypedService}
      />
      <PhotoField
        label="Receipts"
        photos={receipts.shown}
        limit={receiptPhotoEntity.maxPerParent}
        onAdd={receipts.add}
        onDelete={receipts.remove}
      />
      <FailureNotice title="Couldn't delete" error={deletion.error} />
      {record && (
        <Button
          variant="quiet"
          tone="danger"
          icon={Trash}
          label="Delete"
          busy={deletion.isPending}
          onPress={() => deletion.mutate(id, { onSuccess })}
        />
      )}
    </FlowShell>
  );
}
