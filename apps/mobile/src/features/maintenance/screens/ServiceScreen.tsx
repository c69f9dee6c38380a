import type { VehicleSchedule } from '@companion/client';
import {
  capitalized,
  formatRecordDate,
  formatRecordMileage,
  serviceTypeLabel,
  type ScheduleItem,
} from '@companion/domain';
import { askToConfirm, Button, EmptyState, ListRow, RowGroup, Screen, showToast, SwitchRow, Text } from '@companion/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { SyncSign } from '@/features/sync-status';
import { FailureNotice } from '@/shared/failures';
import { pullToRefresh } from '@/shared/pull-to-refresh';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { addresses } from '../addresses';
import { EarlierServices } from '../components/EarlierServices';
import { ScheduleReady } from '../components/ScheduleReady';
import { ServiceSummary } from '../components/ServiceSummary';
import { describeInterval, SOURCE_NOTES } from '../copy';
import { findItem, useAdjustItem } from '../queries';
import { serviceIcon } from '../service-icons';

interface Props {
  vehicle: OwnedVehicle;
  item: ScheduleItem;
  schedule: VehicleSchedule;
  onRemoved: () => void;
}

function intervalNote({ interval, templateInterval, unit }: ScheduleItem, schedule: VehicleSchedule): string {
  if (!templateInterval) return 'You added this service to the schedule.';
  const usual = describeInterval(templateInterval, unit);
  if (usual === describeInterval(interval, unit)) return SOURCE_NOTES[schedule.source];
  return `You changed this interval. The usual one is ${usual.toLowerCase()}.`;
}

function ServiceDetails({ vehicle, item, schedule, onRemoved }: Props): ReactNode {
  const { serviceType, lastDone, unit } = item;
  const adjust = useAdjustItem(vehicle);
  const name = serviceTypeLabel(serviceType);

  function track(enabled: boolean): void {
    adjust.mutate(
      { serviceType, enabled },
      { onSuccess: () => showToast(`${name} switched ${enabled ? 'on' : 'off'}`) },
    );
  }

  async function remove(): Promise<void> {
    const question = { title: `Remove ${name} from the schedule?`, text: 'Its records stay in History.' };
    if (!(await askToConfirm({ ...question, confirmLabel: 'Remove', destructive: true }))) return;
    const onSuccess = (): void => {
      onRemoved();
      showToast(`${name} removed from the schedule`);
    };
    adjust.mutate({ serviceType, interval: null }, { onSuccess });
  }

  return (
    <>
      <ServiceSummary vehicleId={vehicle.id} item={item} schedule={schedule} />
      <RowGroup>
        {lastDone && (
          <ListRow
            icon={NotebookText}
            title="Last done"
            detail={`${capitalized(formatRecordDate(lastDone))} at ${formatRecordMileage({ ...lastDone, odometerUnit: unit }, unit)}`}
            onPress={() => router.push(routes.record(vehicle.id, { recordId: lastDone.recordId }))}
          />
        )}
        <ListRow
          icon={SlidersHorizontal}
          title="Interval"
          detail={describeInterval(item.interval, unit)}
          onPress={() => router.push(addresses.interval(vehicle.id, serviceType))}
        />
        <SwitchRow icon={Bell} title="Track this service" value={item.enabled} onChange={track} />
      </RowGroup>
      <FailureNotice title="Couldn't save" error={adjust.error} />
      <Text variant="small" tone="secondary">
        {intervalNote(item, schedule)}
      </Text>
      <EarlierServices vehicleId={vehicle.id} item={item} />
      {!item.templateInterval && (
        <Button variant="quiet" tone="danger" icon={Trash} label="Remove from schedule" onPress={remove} />
      )}
    </>
  );
}

function Service({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const { serviceType = '' } = useLocalSearchParams<{ serviceType?: string }>();
  const close = (): void => goBack(routes.maintenance(vehicle.id));
  return (
    <Screen
      label={vehicle.nickname}
      title={serviceTypeLabel(serviceType) || 'Service'}
      onBack={close}
      refreshControl={pullToRefresh}
    >
      <ScheduleReady vehicle={vehicle}>
        {(schedule) => {
          const item = findItem(schedule, serviceType);
          if (item) return <ServiceDetails vehicle={vehicle} item={item} schedule={schedule} onRemoved={close} />;
          return (
            <EmptyState
              icon={serviceIcon(serviceType)}
              tone="neutral"
              title="This isn't on the schedule"
              text="It may have been removed on another phone."
              action={{ label: 'Open Maintenance', onPress: () => router.replace(routes.maintenance(vehicle.id)) }}
            />
          );
        }}
      </ScheduleReady>
      <SyncSign />
    </Screen>
  );
}

export function ServiceScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <Service vehicle={vehicle} />}</VehicleRoute>;
}
