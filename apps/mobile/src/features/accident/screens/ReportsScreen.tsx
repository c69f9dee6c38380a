import { Button, EmptyState, Screen } from '@companion/ui';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { SyncSign } from '@/features/sync-status';
import { Loaded } from '@/shared/failures';
import { pullToRefresh } from '@/shared/pull-to-refresh';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { ReportRows } from '../components/ReportRows';
import { SafetyPanel } from '../components/SafetyPanel';
import { useReports } from '../queries';

function Reports({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const start = (): void => router.push(routes.accident({ vehicleId: vehicle.id, fresh: 'yes' }));
  return (
    <Screen
      label={vehicle.nickname}
      title="Accident reports"
      refreshControl={pullToRefresh}
      onBack={() => goBack(routes.hub(vehicle.id))}
      footer={<Button size="large" label="Start a report" onPress={start} />}
    >
      <SafetyPanel vehicleId={vehicle.id} />
      <Loaded query={useReports(vehicle.id)} what="your reports">
        {(reports) =>
          reports.length > 0 ? (
            <ReportRows reports={reports} />
          ) : (
            <EmptyState
              icon={ClipboardList}
              title="No reports"
              text="A report guides you through what an insurer will ask for. It works with no signal."
            />
          )
        }
      </Loaded>
      <SyncSign />
    </Screen>
  );
}

export function ReportsScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <Reports vehicle={vehicle} />}</VehicleRoute>;
}
