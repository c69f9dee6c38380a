import { isFailure } from '@companion/client';
import { useQueryClient } from '@tanstack/react-query';
import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAppState } from '@/shared/app-state';
import { routes } from '@/shared/routes';

/**
 * Renders nothing. When a session ends it opens Sign-in once, over the screen in view, and never over a form that saves
 * locally or a call for help. `onPassed` says that the owner has been signed in, or has been shown Sign-in.
 */
export function SignInPrompt({ onPassed }: { onPassed: () => void }): null {
  const signedIn = useAppState((state) => state.signedIn);
  const hasAccount = useAppState((state) => state.account !== null);
  const group: string | undefined = useSegments()[0];
  const queries = useQueryClient();
  const isOwed = useRef(false);

  useEffect(() => {
    if (signedIn || group === '(auth)') {
      isOwed.current = signedIn;
      onPassed();
    } else if (isOwed.current && hasAccount && (group === '(tabs)' || group === '(owner)')) {
      isOwed.current = false;
      router.push(routes.signIn);
    }
  }, [signedIn, hasAccount, group, onPassed]);

  // The screens under Sign-in stayed open, and would go on asking for it.
  useEffect(() => {
    if (signedIn) void queries.invalidateQueries({ predicate: ({ state }) => isFailure(state.error, 'signedOut') });
  }, [signedIn, queries]);

  return null;
}
