import { ErrorState, KitProvider, Screen } from '@companion/ui';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { builtInProfile } from '@/device/built-in-profile';
import { reportCrash } from '@/device/crash-reports';
import { hideSplash } from '@/device/splash';
import { callOrShow } from '@/shared/call-or-show';
import { RoadsideCallButton } from '@/shared/RoadsideCallButton';
import { readSavedProfile } from '@/shared/saved-profile';

/** It replaces the whole app, so it leans on nothing but the kit and the profile. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const [{ roadsideNumber, sample }, setProfile] = useState(builtInProfile);
  useEffect(() => {
    hideSplash();
    reportCrash(error);
    void readSavedProfile(builtInProfile()).then(setProfile);
  }, [error]);
  const call = (): void => void callOrShow(roadsideNumber);
  const footer = <RoadsideCallButton tinted number={roadsideNumber} isSample={sample} onPress={call} />;
  return (
    <KitProvider>
      <Screen footer={footer}>
        <ErrorState
          title="Something went wrong"
          text="What you saved is still on this phone."
          onRetry={() => void retry()}
        />
      </Screen>
    </KitProvider>
  );
}
