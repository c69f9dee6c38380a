import { Button, ErrorState, KitProvider, Screen, Text } from '@companion/ui';
import type { ErrorBoundaryProps } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useState, type ReactNode } from 'react';
import { builtInProfile } from '@/device/built-in-profile';
import { reportCrash } from '@/device/crash-reports';
import { hideSplash } from '@/device/splash';
import { callOrShow } from '@/shared/call-or-show';
import { readSavedProfile } from '@/shared/saved-profile';

/** It replaces the whole app, so it leans on nothing but the kit and the profile. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const [{ roadsideNumber, sample }, setProfile] = useState(builtInProfile);
  useEffect(() => {
    hideSplash();
    reportCrash(error);
    void readSavedProfile(builtInProfile()).then(setProfile);
  }, [error]);
  const footer = (
    <>
      {sample && (
        <Text variant="small" weight="medium" tone="caution" className="text-center">
          This is a sample number. It reaches no one.
        </Text>
      )}
      <Button
        size="call"
        variant="tinted"
        icon={Phone}
        label="Call roadside assistance"
        detail={roadsideNumber}
        onPress={() => void callOrShow(roadsideNumber)}
      />
    </>
  );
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
