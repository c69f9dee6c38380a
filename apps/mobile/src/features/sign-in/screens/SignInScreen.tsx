import { Button, Card, IconCircle, ListRow, Pill, Screen, Text } from '@companion/ui';
import { useLocalSearchParams } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { takeSignInReturn } from '@/device/sign-in-browser';
import { useAppState, useIsAccountUnknown, useMakerProfile } from '@/shared/app-state';
import { FailureNotice } from '@/shared/failures';
import { HelpButtons } from '@/shared/HelpButtons';
import { SavedAccount } from '../components/SavedAccount';
import { useSignIn } from '../queries';
import { useLeaveSignIn } from '../use-leave-sign-in';

const LEADS = {
  welcome: 'Recalls, maintenance and help on the road, for every vehicle you own.',
  again: 'Sign in again to sync. Everything you saved is still on this phone.',
  unknown:
    'The server no longer has your account, but everything you saved is still on this phone. Choose Sign in and create an account to move it there.',
  guest: 'Your guest garage stays on this phone, ready to move into the account that you sign in to.',
};

/** Also the screen to which the sign-in page returns, with a `code` and a `state`. */
export function SignInScreen(): ReactNode {
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  const { brandName, sample } = useMakerProfile();
  const hasAccount = useAppState((app) => app.account !== null);
  const signedIn = useAppState((app) => app.signedIn);
  const isUnknown = useIsAccountUnknown();
  const { mutate: signIn, error, isPending, isSuccess } = useSignIn();
  // A guest who comes back from the page is signed in already, and must wait for the new session.
  const leave = useLeaveSignIn(signedIn && (!code || isSuccess));

  useEffect(() => {
    if (code) signIn(() => takeSignInReturn({ code, state }));
  }, [code, state, signIn]);

  const savedLead = LEADS[signedIn && code ? 'guest' : isUnknown ? 'unknown' : 'again'];
  const footer = (
    <>
      <FailureNotice title="Couldn't sign in" error={error} />
      <Button size="large" label={error ? 'Retry' : 'Sign in'} busy={isPending} onPress={() => signIn()} />
      {hasAccount ? (
        <Button size="large" variant="secondary" label="Open saved garage" onPress={leave} />
      ) : (
        <HelpButtons />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <View className="grow justify-center gap-6 py-4">
        <View className="gap-3">
          <IconCircle icon={Car} size={64} fill="solid" />
          <Text variant="display" level={1}>
            {brandName}
          </Text>
          <Text tone="secondary">{hasAccount ? savedLead : LEADS.welcome}</Text>
          {sample && <Pill tone="caution" label="Sample mode" />}
        </View>
        {hasAccount ? (
          <SavedAccount />
        ) : (
          <Card variant="rows">
            <ListRow icon={ShieldCheck} tone="good" title="Know about recalls" detail="Scan the VIN to check" />
            <ListRow icon={Wrench} tone="caution" title="Stay ahead of service" detail="See what's due, and when" />
            <ListRow icon={LifeBuoy} title="Get help fast" detail="One tap from your garage" />
          </Card>
        )}
      </View>
    </Screen>
  );
}
