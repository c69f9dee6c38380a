import { Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { hideSplash } from '@/device/splash';
import { useAppState } from '@/shared/app-state';
import { routes } from '@/shared/routes';
import { useStackOptions } from '../use-stack-options';
import { AccountBackground } from './AccountBackground';
import { SignInPrompt } from './SignInPrompt';

/**
 * Who may be where. A launch with an expired token meets Sign-in first, and after that the saved garage stays open.
 * `(modal)` never waits for that, so a stranded driver can report an accident. Any other route is open to anyone.
 */
export function RootStack(): ReactNode {
  const restored = useAppState((state) => state.restored);
  const signedIn = useAppState((state) => state.signedIn);
  const accountId = useAppState((state) => state.account?.id);
  const [hasPassedSignIn, setPassedSignIn] = useState(false);
  const options = useStackOptions();
  useEffect(() => {
    if (restored) hideSplash();
  }, [restored]);
  if (!restored) return null;
  return (
    <>
      <Stack screenOptions={options}>
        <Stack.Protected guard={accountId !== undefined && (signedIn || hasPassedSignIn)} redirectTo={routes.signIn}>
          <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
          <Stack.Screen name="(owner)" />
        </Stack.Protected>
        <Stack.Screen name="(auth)" options={{ animation: 'none' }} />
        <Stack.Protected guard={accountId !== undefined} redirectTo={routes.signIn}>
          <Stack.Screen name="(modal)" options={{ animation: 'slide_from_bottom' }} />
        </Stack.Protected>
      </Stack>
      <SignInPrompt onPassed={() => setPassedSignIn(true)} />
      {accountId && <AccountBackground key={accountId} />}
    </>
  );
}
