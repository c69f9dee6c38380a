import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { hideSplash } from '@/device/splash';
import { useAppState } from '@/shared/app-state';
import { routes } from '@/shared/routes';
import { useStackOptions } from '../use-stack-options';
import { AccountBackground } from './AccountBackground';

/**
 * Who may be where. `(modal)` holds what works without a token, so a form survives its expiry and a stranded driver
 * can report an accident. A route outside every group, such as Roadside, is open to anyone.
 */
export function RootStack(): ReactNode {
  const restored = useAppState((state) => state.restored);
  const signedIn = useAppState((state) => state.signedIn);
  const accountId = useAppState((state) => state.account?.id);
  const options = useStackOptions();
  useEffect(() => {
    if (restored) hideSplash();
  }, [restored]);
  if (!restored) return null;
  return (
    <>
      <Stack screenOptions={options}>
        <Stack.Protected guard={signedIn} redirectTo={routes.signIn}>
          <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
          <Stack.Screen name="(owner)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn} redirectTo={routes.garage}>
          <Stack.Screen name="(auth)" options={{ animation: 'none' }} />
        </Stack.Protected>
        <Stack.Protected guard={accountId !== undefined} redirectTo={routes.signIn}>
          <Stack.Screen name="(modal)" options={{ animation: 'slide_from_bottom' }} />
        </Stack.Protected>
      </Stack>
      {accountId && <AccountBackground key={accountId} />}
    </>
  );
}
