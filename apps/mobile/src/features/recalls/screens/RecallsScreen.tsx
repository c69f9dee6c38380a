import { LoadingState, RoundButton, Screen } from '@companion/ui';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { FailureNotice, FailureState, Loaded } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { RecallList } from '../components/RecallList';
import { useRecallRefresh, useSavedRecalls, type SavedRecalls } from '../queries';

function Recalls({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const savedRecalls = useSavedRecalls(vehicle.id);
  const refresh = useRecallRefresh(vehicle.id);
  const checkAgain = (): void => void refresh.refetch();
  const failure = refresh.isFetching ? null : refresh.error;

  function content(saved: SavedRecalls | null): ReactNode {
    if (saved) {
      return (
        <>
          <FailureNotice title="Showing the last check" error={failure} onRetry={checkAgain} />
          <RecallList vehicle={vehicle} saved={saved} />
        </>
      );
    }
    if (!failure) return <LoadingState label="Checking recalls…" />;
    return <FailureState title="Couldn't check recalls" error={failure} onRetry={checkAgain} />;
  }

  return (
    <Screen
      label={vehicle.nickname}
      title="Recalls"
      onBack={() => goBack(routes.hub(vehicle.id))}
      trailing={<RoundButton icon={RotateCw} label="Check again" disabled={refresh.isFetching} onPress={checkAgain} />}
    >
      <Loaded query={savedRecalls} what="recalls">
        {content}
      </Loaded>
    </Screen>
  );
}

export function RecallsScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <Recalls vehicle={vehicle} />}</VehicleRoute>;
}
