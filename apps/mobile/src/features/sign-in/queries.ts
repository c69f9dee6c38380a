import { fetchAccountDetails } from '@companion/client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SignInGrant } from '@/device/sign-in-attempt';
import { openSignInPage } from '@/device/sign-in-browser';
import { useAppState, useSessionKeeper } from '@/shared/app-state';

/**
 * Opens the sign-in page, or takes the grant with which it came back, and exchanges that for a session.
 * No grant means that the owner closed the page.
 */
export function useSignIn(): UseMutationResult<void, Error, (() => Promise<SignInGrant | null>) | void> {
  const session = useSessionKeeper();
  const leaving = useAppState((state) => (state.signedIn ? state.account : null));

  // Asking the server first gives "You're offline" here, not a browser's error page.
  async function openPage(): Promise<SignInGrant | null> {
    await session.openApi.checkHealth();
    if (leaving) {
      // A guest's session ends with this sign-in, so it is the last chance to get what the server holds.
      await leaving.syncRows();
      await fetchAccountDetails(leaving);
    }
    return openSignInPage();
  }
  return useMutation({
    async mutationFn(takeGrant) {
      const grant = await (takeGrant ?? openPage)();
      if (grant) await session.signIn(grant);
    },
  });
}
