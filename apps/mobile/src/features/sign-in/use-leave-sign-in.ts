import { router, useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAppState } from '@/shared/app-state';
import { routes } from '@/shared/routes';

/**
 * Leaves Sign-in once it `isDone`, or when the returned function is called. It goes back to the screen underneath, with
 * whatever was typed there, unless that screen was another account's.
 */
export function useLeaveSignIn(isDone: boolean): () => void {
  const accountId = useAppState((state) => state.account?.id);
  const [openedFor] = useState(accountId);
  const [isAsked, setAsked] = useState(false);
  // The whole group leaves, since Android opens a second screen in it for the page's return.
  const group = useNavigation().getParent();
  const isLeaving = useIsFocused() && (isDone || isAsked);
  useEffect(() => {
    if (!isLeaving) return;
    if (accountId === openedFor && group?.canGoBack()) group.goBack();
    else router.dismissTo(routes.garage);
  }, [isLeaving, accountId, openedFor, group]);
  return () => setAsked(true);
}
