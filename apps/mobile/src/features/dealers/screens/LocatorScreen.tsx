import { Notice, Screen, Segments } from '@companion/ui';
import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useOwnedVehicles } from '@/shared/queries';
import { goBack } from '@/shared/routes';
import { DealerFinder } from '../components/DealerFinder';
import { NoneOpen } from '../components/NoneOpen';
import { PreferredCard } from '../components/PreferredCard';
import { byPreferredDealer, useFreshPreferredDealers } from '../preferred';
import { useChangePreferred } from '../queries';

const MODES = [
  { value: 'all', label: 'All dealers' },
  { value: 'trouble', label: 'Trouble on the road' },
] as const;

type Params = { vehicleId?: string; mode?: string };

function Locator({ vehicleId, mode: openedIn }: Params): ReactNode {
  const [mode, setMode] = useState<'all' | 'trouble'>(openedIn === 'trouble' ? 'trouble' : 'all');
  const all = useOwnedVehicles().data ?? [];
  const change = useChangePreferred();
  useFreshPreferredDealers();

  const named = all.filter(({ id }) => id === vehicleId);
  const inView = named.length > 0 ? named : all;
  const unit = inView[0]?.odometerUnit ?? 'mi';
  const preferences = byPreferredDealer(inView);
  const sharedChoice = preferences.find(([, vehicles]) => vehicles.length === inView.length)?.[0];
  const cards = preferences.map(([dealerId, vehicles]) => <PreferredCard key={dealerId} vehicles={vehicles} />);
  return (
    <>
      {/* A stranded driver came for the nearest help, so that goes first. */}
      {openedIn !== 'trouble' && cards}
      {openedIn !== 'trouble' && inView.length > 0 && preferences.length === 0 && (
        <Notice
          silent
          tone="action"
          icon={MapPin}
          title="No preferred dealer yet"
          text="Choose one below to book service faster and keep its number at hand."
        />
      )}
      <Segments label="Which dealers" options={MODES} value={mode} onChange={setMode} />
      <DealerFinder
        unit={unit}
        openOnly={mode === 'trouble'}
        whenNoneOpen={(found) => <NoneOpen {...{ found, unit, vehicleId }} />}
        chosenId={sharedChoice}
        chosenLabel="Preferred"
        chooseLabel="Set as preferred"
        onChoose={all.length > 0 ? (dealer) => change.mutate({ dealer, singly: inView, all }) : undefined}
      />
      {openedIn === 'trouble' && cards}
    </>
  );
}

export function DealersTabScreen(): ReactNode {
  return (
    <Screen underTabBar title="Dealers">
      <Locator />
    </Screen>
  );
}

export function FindDealerScreen(): ReactNode {
  const { vehicleId, mode } = useLocalSearchParams<Params>();
  const vehicle = useOwnedVehicles().data?.find(({ id }) => id === vehicleId);
  return (
    <Screen label={vehicle?.nickname} title="Find a dealer" onBack={() => goBack()}>
      <Locator key={mode} {...{ vehicleId, mode }} />
    </Screen>
  );
}
