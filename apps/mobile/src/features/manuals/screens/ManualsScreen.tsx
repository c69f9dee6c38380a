import { EmptyState, LoadingState, Screen, Text } from '@companion/ui';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { FailureNotice, FailureState, Loaded } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { ManualCard } from '../components/ManualCard';
import { useManualsRefresh, useSavedManuals } from '../queries';
import type { SavedManual } from '../saved-manuals';

function Manuals({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const saved = useSavedManuals(vehicle.id);
  const { error, isFetching, refetch } = useManualsRefresh(vehicle.id);
  const failure = isFetching ? null : error;
  const retry = (): void => void refetch();

  function listOf(manuals: SavedManual[] | null): ReactNode {
    if (manuals?.length) {
      return (
        <>
          <FailureNotice title="Showing the saved list" error={failure} onRetry={retry} />
          {manuals.map((manual) => (
            <ManualCard key={manual.id} manual={manual} />
          ))}
          <Text variant="small" tone="secondary">
            A downloaded manual opens without a signal.
          </Text>
        </>
      );
    }
    if (failure) return <FailureState title="Couldn't load the manuals" error={failure} onRetry={retry} />;
    if (!manuals) return <LoadingState label="Finding manuals…" />;
    return (
      <EmptyState
        icon={BookOpen}
        tone="neutral"
        title="No manuals yet"
        text={`None is listed for the ${vehicle.year} ${vehicle.make} ${vehicle.model}. Your dealer can get you a copy.`}
      />
    );
  }

  return (
    <Screen label={vehicle.nickname} title="Manuals" onBack={() => goBack(routes.hub(vehicle.id))}>
      <Loaded query={saved} what="the manuals">
        {listOf}
      </Loaded>
    </Screen>
  );
}

export function ManualsScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <Manuals vehicle={vehicle} />}</VehicleRoute>;
}
