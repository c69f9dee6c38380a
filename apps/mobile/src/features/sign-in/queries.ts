import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SignInGrant } from '@/device/sign-in-attempt';
import { useSessionKeeper } from '@/shared/app-state';

/** Exchanges the sign-in page's grant for a session. No grant means that the owner closed the page. */
export function useSignIn(): UseMutationResult<void, Error, () => Promise<SignInGrant | null>> {
  const session = useSessionKeeper();
  return useMutation({
    async mutationFn(getGrant) {
      const grant = await getGrant();
      if (grant) await session.signIn(grant);
    },
  });
}
