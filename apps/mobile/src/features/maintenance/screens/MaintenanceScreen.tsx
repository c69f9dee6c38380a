import { RoundButton, Screen, Segments } from '@companion/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { pullToRefresh } from '@/shared/pull-to-refresh';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { HistoryReadAhead, HistoryTab } from '../components/HistoryTab';
import { ScheduleReady } from '../components/ScheduleReady';
import { UpcomingTab } from '../components/UpcomingTab';

const TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'history', label: 'History' },
] as const;

// Below this width, large text would break the title between two buttons.
const NARROW_PHONE = 375;

function Maintenance({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const tab = useLocalSearchParams().tab === 'history' ? 'history' : 'upcoming';
  const titleNeedsRoom = useWindowDimensions().width < NARROW_PHONE;
  const add = (
    <RoundButton
      variant="primary"
      icon={Plus}
      label="Add record"
      onPress={() => router.push(routes.record(vehicle.id))}
    />
  );
  const tabs = (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Segments tabs label="View" options={TABS} value={tab} onChange={(next) => router.setParams({ tab: next })} />
      </View>
      {titleNeedsRoom && add}
    </View>
  );
  return (
    <Screen
      label={vehicle.nickname}
      title="Maintenance"
      onBack={() => goBack(routes.hub(vehicle.id))}
      trailing={!titleNeedsRoom && add}
      pinned={tabs}
      refreshControl={pullToRefresh}
      scroll={tab === 'upcoming'}
    >
      {tab === 'history' ? (
        <HistoryTab vehicle={vehicle} />
      ) : (
        <ScheduleReady vehicle={vehicle}>
          {(schedule) => <UpcomingTab vehicle={vehicle} schedule={schedule} />}
        </ScheduleReady>
      )}
      <HistoryReadAhead vehicleId={vehicle.id} />
    </Screen>
  );
}

export function MaintenanceScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <Maintenance vehicle={vehicle} />}</VehicleRoute>;
}
