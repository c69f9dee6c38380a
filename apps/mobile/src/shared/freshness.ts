import { showToast } from '@companion/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useNavigation, usePathname } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useAccount, useAppState, useOnline } from './app-state';
import { explain } from './failures';

const WAIT_BEFORE_QUESTION_MS = 3_000;

/** For a question about deleting, after a pull that failed. */
export const UNCOUNTED_NOTE =
  "This phone couldn't sync just now, so your other phones' entries may not be counted. They are deleted too.";

/** Renders nothing. It pulls when any screen opens on old data. */
export function FreshScreens(): null {
  const freshness = useAppState((state) => state.account?.freshness);
  const screen = usePathname();
  useEffect(() => freshness?.screenOpened(), [freshness, screen]);
  return null;
}

/** True only while a recent pull vouches for what the screens show. */
export function useIsFresh(): boolean {
  const { subscribe, isFresh } = useAccount().freshness;
  const online = useOnline();
  return useSyncExternalStore(subscribe, isFresh) && online;
}

/** A pull that the owner asks for. */
export function useSyncNow(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () => account.pullNow(),
    onError: (error) => showToast(`Couldn't sync. ${explain(error)}`, { tone: 'caution' }),
  });
}

/** Await it before counting what a delete takes with it. After `left` the owner is on another screen, so ask nothing. */
export function usePullBeforeAsking(): () => Promise<'pulled' | 'failed' | 'left'> {
  const account = useAccount();
  const navigation = useNavigation();
  return async () => {
    const outcome = await account.pullNow(WAIT_BEFORE_QUESTION_MS).then(
      () => 'pulled' as const,
      () => 'failed' as const,
    );
    return navigation.isFocused() ? outcome : 'left';
  };
}
