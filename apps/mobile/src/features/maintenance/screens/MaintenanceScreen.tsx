import { RoundButton, Screen, Segments } from '@companion/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { HistoryTab } from '../components/HistoryTab';
import { ScheduleReady } from '../components/ScheduleReady';
import { UpcomingTab } from '../components/UpcomingTab';

const TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'history', label: 'History' },
] as const;

function Maintenance({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const tab = useLocalSearchParams().tab === 'history' ? 'history' : 'upcoming';
  const addRecord = (): void => router.push(routes.record(vehicle.id));
  return (
    <Screen
      label={vehicle.nickname}
      title="Maintenance"
      onBack={() => goBack(routes.hub(vehicle.id))}
      trailing={<RoundButton variant="primary" icon={Plus} label="Add record" onPress={addRecord} />}
      pinned={
        <Segments tabs label="View" options={TABS} value={tab} onChange={(next) => router.setParams({ tab: next })} />
      }
      scroll={tab === 'upcoming'}
    >
      {tab === 'history' ? (
        <HistoryTab vehicle={vehicle} />
      ) : (
        <ScheduleReady vehicle={vehicle}>
          {(schedule) => <UpcomingTab vehicle={vehicle} schedule={schedule} />}
        </ScheduleReady>
      )}
    </Screen>
  );
}

export function MaintenanceScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <Maintenance vehicle={vehicle} />}</VehicleRoute>;
}
