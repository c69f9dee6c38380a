import { EmptyState, Screen } from '@companion/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import { useState, type ReactNode } from 'react';
import { Loaded } from './failures';
import { useOwnedVehicles, type OwnedVehicle } from './queries';
import { goBack, routes } from './routes';

interface Props {
  /** The form keeps the vehicle as it opened, so no pull changes its unit or closes it on typed text. */
  forForm?: boolean;
  children: (vehicle: OwnedVehicle) => ReactNode;
}

/** For a screen under `/vehicle/[id]`: gives the vehicle, or says that it is loading, unreadable or gone. */
export function VehicleRoute({ forForm, children }: Props): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehicles = useOwnedVehicles();
  const [opened, setOpened] = useState<OwnedVehicle>();
  const vehicle = opened?.id === id ? opened : vehicles.data?.find((candidate) => candidate.id === id);
  if (forForm && vehicle && vehicle !== opened) setOpened(vehicle);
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
