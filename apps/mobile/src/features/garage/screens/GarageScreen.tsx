import { RoundButton, Screen } from '@companion/ui';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { UnattachedReports } from '@/features/accident';
import { ConfirmEmailNotice } from '@/features/email-confirmation';
import { NotSyncedNotice, SyncSign, UpdateNotice } from '@/features/sync-status';
import { useAppState, useMakerProfile } from '@/shared/app-state';
import { Loaded } from '@/shared/failures';
import { HelpButtons } from '@/shared/HelpButtons';
import { pullToRefresh } from '@/shared/pull-to-refresh';
import { useOwnedVehicles } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { SignedOutNotice } from '@/shared/SignedOutNotice';
import { EmptyGarage, FirstPullProgress } from '../components/EmptyGarage';
import { GarageCard } from '../components/GarageCard';

/** As many as a phone shows at once. The others wait until these are filled. */
const FIRST_CARDS = 3;

export function GarageScreen(): ReactNode {
  const { brandName } = useMakerProfile();
  const vehicles = useOwnedVehicles();
  const hasVehicles = Boolean(vehicles.data?.length);
  const mostCards = useAppState((state) => (state.launched ? Infinity : FIRST_CARDS));
  return (
    <Screen
      underTabBar
      title="Garage"
      refreshControl={pullToRefresh}
      label={brandName}
      trailing={
        hasVehicles && <RoundButton icon={Plus} label="Add vehicle" onPress={() => router.push(routes.addVehicle)} />
      }
    >
      <UpdateNotice />
      <SignedOutNotice />
      <NotSyncedNotice />
      <ConfirmEmailNotice />
      {hasVehicles && <FirstPullProgress />}
      <Loaded query={vehicles} what="your garage">
        {(owned) =>
          hasVehicles ? (
            owned.slice(0, mostCards).map((vehicle) => <GarageCard key={vehicle.id} vehicle={vehicle} />)
          ) : (
            <EmptyGarage />
          )
        }
      </Loaded>
      <UnattachedReports />
      {!hasVehicles && <HelpButtons />}
      <SyncSign />
    </Screen>
  );
}
