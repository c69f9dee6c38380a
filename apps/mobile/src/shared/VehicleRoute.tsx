import { EmptyState, Screen } from '@companion/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { Loaded } from './failures';
import { useOwnedVehicles, type OwnedVehicle } from './queries';
import { goBack, routes } from './routes';

/** For a screen under `/vehicle/[id]`: gives the vehicle, or says that it is loading, unreadable or gone. */
export function VehicleRoute({ children }: { children: (vehicle: OwnedVehicle) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehicles = useOwnedVehicles();
  const vehicle = vehicles.data?.find((candidate) => candidate.id === id);
  if (vehicle) return children(vehicle);
  return (
    <Screen title="Vehicle" onBack={() => goBack()}>
      <Loaded query={vehicles} what="this vehicle">
        {() => (
          <EmptyState
            icon={Car}
            tone="neutral"
            title="This vehicle isn't in your garage"
            text="It may have been deleted on another device."
            action={{ label: 'Open Garage', onPress: () => router.dismissTo(routes.garage) }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
