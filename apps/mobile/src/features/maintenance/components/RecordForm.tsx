import {
  daysBetween,
  receiptPhotoEntity,
  recordFormSchema,
  rememberedOf,
  roughDayOf,
  type CalendarDay,
  type TypedRecord,
} from '@companion/domain';
import { Button, FlowShell, Text, useCramped } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { newId } from '@/device/ids';
import { FailureNotice } from '@/shared/failures';
import { PhotoField } from '@/shared/photos/PhotoField';
import type { OwnedVehicle } from '@/shared/queries';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { useToday } from '@/shared/use-today';
import { useKnownServices } from '../queries';
import { momentToSave, useDeleteRecord, useSaveRecord, type OpenedRecord } from '../record-edits';
import { useReceiptDrafts } from '../use-receipt-drafts';
import { MomentFields, typedMomentOf } from './MomentFields';
import { RecordFields } from './RecordFields';
import { withTypedService } from './ServicesField';

export interface RecordStart {
  serviceType?: string;
  when?: 'past';
  /** The form before this one was just saved. */
  isAnother?: boolean;
}

interface Props {
  vehicle: OwnedVehicle;
  opened: OpenedRecord;
  start: RecordStart;
  onClose: () => void;
  /** Asks for an empty form in place of this one, whose record is saved. */
  onAnother: () => void;
}

// An older reading is not today's, and saving it as such would put the next service too early.
const FRESH_READING_DAYS = 7;

function firstTexts(opened: OpenedRecord, { serviceType, when }: RecordStart, today: CalendarDay): TypedRecord {
  const { record } = opened;
  if (record) {
    const { serviceTypes, costCents, performedBy, notes } = record;
    const cost = costCents === null ? '' : (costCents / 100).toFixed(2);
    const moment = typedMomentOf(rememberedOf(record, opened.odometer.unit));
    return { ...moment, serviceTypes, costCents: cost, performedBy, notes };
  }
  const { value, date: readOn } = opened.odometer;
  const isFresh = readOn !== null && daysBetween(readOn, today) <= FRESH_READING_DAYS;
  const isJustDone = serviceType !== undefined && when !== 'past';
  return {
    dateKind: 'day',
    date: when === 'past' ? '' : today,
    month: '',
    odometer: isJustDone && isFresh ? String(value) : '',
    serviceTypes: serviceType ? [serviceType] : [],
    costCents: '',
    performedBy: '',
    notes: '',
  };
}

export function RecordForm({ vehicle, opened, start, onClose, onAnother }: Props): ReactNode {
  const { record } = opened;
  const today = useToday();
  const cramped = useCramped();
  // After a flight west, a record may already be dated tomorrow.
  const latestDay = record && record.date > today ? record.date : today;
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(recordFormSchema(latestDay, Boolean(record && roughDayOf(record)))),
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
  const isTouched = formState.isDirty || typedService.trim() !== '' || receiptEdits > 0;
  const release = useLeaveGuard(isTouched);

  function onSuccess(done: boolean): void {
    if (!done) return;
    release();
    onClose();
  }

  async function submit(next: 'close' | 'another'): Promise<void> {
    // A second tap, or a Save with no more to add, must not look as if the last record had failed.
    if (start.isAnother && !isTouched) return next === 'close' ? onClose() : undefined;
    if (typedService) {
      setValue('serviceTypes', withTypedService(getValues('serviceTypes'), typedService, known), { shouldDirty: true });
      setTypedService('');
    }
    const onSaved = next === 'close' ? onSuccess : (done: boolean): void => (done ? onAnother() : undefined);
    return handleSubmit((values) => save.mutate({ id, opened, values, receipts }, { onSuccess: onSaved }))();
  }

  const isSaving = save.isPending || save.data;
  const saveAndAdd = !record && (
    <Button
      size="large"
      variant="secondary"
      label="Save and add another"
      className={cramped ? undefined : 'grow'}
      disabled={isSaving}
      onPress={() => submit('another')}
    />
  );
  const footer = (
    <>
      <FailureNotice title="Couldn't save" error={save.error} />
      {Object.keys(formState.errors).length > 0 && (
        <Text variant="small" tone="danger" className="text-center">
          Not saved yet. Check the marked fields.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {!cramped && saveAndAdd}
        <Button size="large" label="Save" className="grow" busy={isSaving} onPress={() => submit('close')} />
      </View>
    </>
  );
  return (
    <FlowShell
      title={record ? 'Edit record' : 'New record'}
      subtitle={vehicle.nickname}
      onClose={onClose}
      footer={footer}
    >
      <MomentFields
        control={control}
        modelYear={vehicle.year}
        latestDay={latestDay}
        latest={opened.odometer}
        complete={(given) => momentToSave(opened, given)}
      />
      <RecordFields control={control} vehicle={vehicle} typedService={typedService} onTypedService={setTypedService} />
      <PhotoField
        label="Receipts"
        photos={receipts.shown}
        limit={receiptPhotoEntity.maxPerParent}
        onAdd={receipts.add}
        onDelete={receipts.remove}
      />
      {/* In large text, two buttons in the footer would leave the fields no room. */}
      {cramped && saveAndAdd}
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
