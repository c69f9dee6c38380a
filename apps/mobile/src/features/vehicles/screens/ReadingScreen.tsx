import { logLines, ONLY_READING, withoutReading, type OdometerLog } from '@companion/client';
import { calendarDaySchema, changedFields, odometerIn, type OwnerRow } from '@companion/domain';
import { Button, EmptyState, FlowShell, Notice, Text } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { DayPicker } from '@/device/date-picker';
import { FailureNotice } from '@/shared/failures';
import { FormOpener } from '@/shared/FormOpener';
import { OdometerField, odometerFormSchema } from '@/shared/OdometerField';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { SaveFooter } from '@/shared/SaveFooter';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { useToday } from '@/shared/use-today';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { useCorrectReading, useDeleteReading, useOdometerLog } from '../odometer-queries';

const TITLE = 'Edit reading';

interface Props {
  vehicle: OwnedVehicle;
  log: OdometerLog;
  reading: OwnerRow<'reading'>;
  close: () => void;
}

function ReadingForm({ vehicle, log, reading, close }: Props): ReactNode {
  const [{ odometerUnit }, today] = [vehicle, useToday()];
  const opened = { date: reading.date, odometer: odometerIn(odometerUnit, reading) };
  // After a flight west, a reading may already be dated tomorrow.
  const latestDay = reading.date > today ? reading.date : today;
  const date = calendarDaySchema.refine((day) => day <= latestDay, 'Choose today or an earlier date.');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(odometerFormSchema.extend({ date })),
    defaultValues: { ...opened, odometer: String(opened.odometer) },
  });
  const { field, fieldState } = useController({ control, name: 'date' });
  const [save, deletion] = [useCorrectReading(vehicle, reading.id), useDeleteReading(vehicle, reading.id)];
  const release = useLeaveGuard(formState.isDirty);
  const [{ counts, isOnly }] = useState(() => ({
    counts: logLines(log, odometerUnit).some((line) => line.id === reading.id && line.counts),
    isOnly: !withoutReading(log, reading, odometerUnit),
  }));

  function onSuccess(done: boolean): void {
    if (!done) return;
    release();
    close();
  }

  const submit = handleSubmit((values) => {
    const changed = changedFields(opened, values);
    save.mutate('odometer' in changed ? { ...changed, odometerUnit } : changed, { onSuccess });
  });
  const footer = <SaveFooter saving={save} onSave={submit} />;
  return (
    <FlowShell title={TITLE} subtitle={vehicle.nickname} onClose={close} footer={footer}>
      {!counts && (
        <Notice
          silent
          tone="caution"
          title="Not counted"
          text="You confirmed a lower reading after this one. Correct its figure, and it counts again."
        />
      )}
      <OdometerField selectTextOnFocus control={control} unit={odometerUnit} />
      <DayPicker
        label="Date"
        max={latestDay}
        value={field.value || null}
        error={fieldState.error?.message}
        onChange={(day) => field.onChange(day ?? '')}
      />
      <FailureNotice title="Couldn't delete" error={deletion.error} />
      {isOnly ? (
        <Text variant="small" tone="secondary">
          {ONLY_READING}
        </Text>
      ) : (
        <Button
          variant="quiet"
          tone="danger"
          icon={Trash}
          label="Delete"
          busy={deletion.isPending}
          onPress={() => deletion.mutate(undefined, { onSuccess })}
        />
      )}
    </FlowShell>
  );
}

function ReadingOf({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const { readingId } = useLocalSearchParams<{ readingId?: string }>();
  const close = (): void => goBack(routes.odometer(vehicle.id));
  return (
    <FormOpener title={TITLE} query={useOdometerLog(vehicle)}>
      {(log) => {
        const reading = log.readings.find(({ id }) => id === readingId);
        if (reading) return <ReadingForm vehicle={vehicle} log={log} reading={reading} close={close} />;
        return (
          <FlowShell title={TITLE} subtitle={vehicle.nickname} onClose={close}>
            <EmptyState
              icon={Gauge}
              tone="neutral"
              title="This reading is gone"
              text="It may have been deleted on another device."
              action={{ label: 'Go back', onPress: close }}
            />
          </FlowShell>
        );
      }}
    </FormOpener>
  );
}

export function ReadingScreen(): ReactNode {
  return <VehicleRoute forForm>{(vehicle) => <ReadingOf vehicle={vehicle} />}</VehicleRoute>;
}
