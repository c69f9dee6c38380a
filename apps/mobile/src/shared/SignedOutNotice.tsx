import { Notice, type ButtonAction } from '@companion/ui';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useAppState } from './app-state';
import { routes } from './routes';

/** Sign-in opens over the screen in view, and returns to it. */
export const SIGN_IN_ACTION: ButtonAction = {
  label: 'Sign in',
  icon: LogIn,
  onPress: () => router.push(routes.signIn),
};

/** Nothing, unless the saved garage is open without a sign-in. */
export function SignedOutNotice(): ReactNode {
  const signedIn = useAppState((state) => state.signedIn);
  if (signedIn) return null;
  return (
    <Notice
      silent
      tone="caution"
      icon={CloudOff}
      title="You're signed out"
      text="Nothing syncs. Changes stay on this phone until you sign in."
      action={SIGN_IN_ACTION}
    />
  );
}
