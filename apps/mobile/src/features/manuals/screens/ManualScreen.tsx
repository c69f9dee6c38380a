import { EmptyState, Screen } from '@companion/ui';
import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { Loaded } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { ManualPages } from '../components/ManualPages';
import { useSavedManuals } from '../queries';

function OpenManual({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const { manualId } = useLocalSearchParams<{ manualId: string }>();
  const saved = useSavedManuals(vehicle.id);
  const manual = saved.data?.find(({ id }) => id === manualId);
  const list = routes.manuals(vehicle.id);
  return (
    <Screen label={vehicle.nickname} title={manual?.title ?? 'Manual'} onBack={() => goBack(list)} scroll={!manual}>
      {manual ? (
        <ManualPages key={manual.id} manual={manual} />
      ) : (
        <Loaded query={saved} what="the manual">
          {() => (
            <EmptyState
              icon={BookOpen}
              tone="neutral"
              title="This manual isn't in the list"
              text="A newer edition may have replaced it."
              action={{ label: 'Open Manuals', onPress: () => router.dismissTo(list) }}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}

export function ManualScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <OpenManual vehicle={vehicle} />}</VehicleRoute>;
}
