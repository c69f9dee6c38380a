import type { VehicleSchedule } from '@companion/client';
import {
  intervalFormSchema,
  mayNeed,
  serviceTypeLabel,
  serviceTypeNamed,
  whyNotNeeded,
  type ScheduleItem,
  type ServiceInterval,
} from '@companion/domain';
import { Button, Chip, FlowShell, FormTextField, SectionHeading, showToast } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { SaveFooter } from '@/shared/SaveFooter';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { ScheduleReady } from '../components/ScheduleReady';
import { describeInterval } from '../copy';
import { findItem, useAdjustItem, useKnownServices, useSchedule } from '../queries';

const MOST_SUGGESTIONS = 5;

interface Props {
  vehicle: OwnedVehicle;
  schedule: VehicleSchedule;
  /** Without one, the form adds an item. */
  item: ScheduleItem | undefined;
  onClose: () => void;
}

function IntervalForm({ vehicle, schedule, onClose, ...props }: Props): ReactNode {
  // It stays the same form if another phone removes the item meanwhile.
  const [item] = useState(props.item);
  const known = useKnownServices(vehicle);
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(intervalFormSchema(vehicle.odometerUnit)),
    defaultValues: {
      name: item?.serviceType ?? '',
      distance: String(item?.interval.distance ?? ''),
      months: String(item?.interval.months ?? ''),
    },
  });
  const adjust = useAdjustItem(vehicle);
  const release = useLeaveGuard(formState.isDirty);

  function save(serviceType: string, interval: ServiceInterval | null): void {
    const onSuccess = (): void => {
      release();
      onClose();
      showToast('Schedule saved');
    };
    adjust.mutate({ serviceType, interval, enabled: item ? undefined : true }, { onSuccess });
  }

  const submit = handleSubmit(({ name, ...interval }) => {
    const serviceType = item?.serviceType ?? serviceTypeNamed(name, known);
    if (!mayNeed(vehicle, serviceType)) setError('name', { message: whyNotNeeded(serviceType) });
    else if (item || !findItem(schedule, serviceType)) save(serviceType, interval);
    else setError('name', { message: 'This is on the schedule already. Open it there to change it.' });
  });

  const unit = vehicle.odometerUnit;
  const usual = item?.templateInterval && describeInterval(item.templateInterval, unit);
  const suggestions = known.filter((type) => !findItem(schedule, type) && !type.endsWith('repair'));
  return (
    <FlowShell
      title={item ? serviceTypeLabel(item.serviceType) : 'Track a service'}
      subtitle={vehicle.nickname}
      onClose={onClose}
      footer={<SaveFooter saving={{ ...adjust, isPending: adjust.isPending || adjust.isSuccess }} onSave={submit} />}
    >
      {!item && (
        <>
          <FormTextField control={control} name="name" label="Service" placeholder="Such as undercoating" />
          <View role="group" aria-label="Suggestions" className="flex-row flex-wrap gap-2">
            {suggestions
              .slice(0, MOST_SUGGESTIONS)
              .map(serviceTypeLabel)
              .map((name) => (
                <Chip
                  key={name}
                  label={name}
                  onPress={() => setValue('name', name, { shouldDirty: true, shouldValidate: true })}
                />
              ))}
          </View>
        </>
      )}
      <SectionHeading title="How often?" detail="Fill in one or both. It is due at whichever comes first." />
      <FormTextField tabular control={control} name="distance" label="Distance" inputMode="numeric" suffix={unit} />
      <FormTextField tabular control={control} name="months" label="Time" inputMode="numeric" suffix="months" />
      {usual && usual !== describeInterval(item.interval, unit) && (
        <Button
          variant="secondary"
          label="Use the usual interval"
          detail={usual}
          onPress={() => save(item.serviceType, null)}
        />
      )}
    </FlowShell>
  );
}

function Interval({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const { serviceType = '' } = useLocalSearchParams<{ serviceType?: string }>();
  const schedule = useSchedule(vehicle).data;
  const close = (): void => goBack(routes.maintenance(vehicle.id));
  if (schedule) {
    return (
      <IntervalForm vehicle={vehicle} schedule={schedule} item={findItem(schedule, serviceType)} onClose={close} />
    );
  }
  return (
    <FlowShell title="Interval" onClose={close}>
      <ScheduleReady vehicle={vehicle}>{() => null}</ScheduleReady>
    </FlowShell>
  );
}

export function IntervalScreen(): ReactNode {
  return <VehicleRoute forForm>{(vehicle) => <Interval vehicle={vehicle} />}</VehicleRoute>;
}
