import { isFailure } from '@companion/client';
import { Button, EmptyState, LoadingState, Notice } from '@companion/ui';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { LocationState } from '@/device/location';
import { FailureNotice } from '@/shared/failures';
import { openSettingsOrTell } from '@/shared/open-settings';
import { routes } from '@/shared/routes';

/** Stands in for the list until there is a place to search from. */
export function NoStartingPoint({ status }: Pick<LocationState, 'status'>): ReactNode {
  if (status === 'searching') return <LoadingState label="Finding your location… You can also enter a ZIP code." />;
  if (status === 'slow') {
    return (
      <EmptyState icon={MapPin} title="Still finding your location" text="Enter a ZIP code to search right away." />
    );
  }
  return (
    <EmptyState
      icon={MapPinOff}
      tone="neutral"
      title="Location unavailable"
      text="Enter a ZIP code above to search that area."
    >
      <Button variant="quiet" label="Allow location in Settings" onPress={() => void openSettingsOrTell()} />
    </EmptyState>
  );
}

interface FailureProps {
  error: Error | null;
  offline: boolean;
  /** Left out while there is nothing to search for. */
  onRetry?: () => void;
}

export function SearchFailure({ error, offline, onRetry }: FailureProps): ReactNode {
  if (offline) {
    const retry = onRetry && { label: 'Retry', icon: RotateCw, onPress: onRetry };
    return (
      <Notice
        tone="caution"
        icon={WifiOff}
        title="You're offline"
        text="Searching for dealers needs a signal."
        action={retry}
      />
    );
  }
  if (isFailure(error, 'signedOut')) {
    const signIn = { label: 'Sign in', onPress: () => router.push(routes.signIn) };
    return <Notice tone="caution" title="You're signed out" text="Sign in to search for dealers." action={signIn} />;
  }
  return <FailureNotice title="Couldn't search for dealers" error={error} onRetry={onRetry} />;
}
