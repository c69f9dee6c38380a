import { Notice } from '@companion/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, type ReactNode } from 'react';
import { onForeground } from '@/device/foreground';
import { openWebAddress } from '@/device/links';
import { serverAddress } from '@/device/server-address';
import { useAccountDetails } from '@/shared/account-details';
import { useAccount, useAppState } from '@/shared/app-state';
import { FailureNotice } from '@/shared/failures';

function Unconfirmed({ email }: { email: string }): ReactNode {
  const { id, api } = useAccount();
  const queries = useQueryClient();
  const refresh = (): Promise<void> => queries.invalidateQueries({ queryKey: [id, 'account refresh'] });
  // The code is typed in the browser, so the answer is there when the owner comes back.
  useEffect(() => onForeground(() => void refresh()));
  const opening = useMutation({
    async mutationFn() {
      const { pagePath } = await api.beginEmailConfirmation({ body: {} });
      if (!pagePath) return refresh();
      if (!(await openWebAddress(serverAddress() + pagePath))) throw new Error('No browser could open the page.');
    },
  });
  return (
    <>
      <Notice
        silent
        icon={Mail}
        title="Confirm your email"
        text={`Is ${email} right? Until you confirm or correct it, you can't reset a forgotten password.`}
        action={{ label: 'Confirm email', busy: opening.isPending, onPress: () => opening.mutate() }}
      />
      <FailureNotice title="Couldn't open the page" error={opening.error} />
    </>
  );
}

/** Nothing, unless the server says that the account's address was never confirmed. */
export function ConfirmEmailNotice(): ReactNode {
  const details = useAccountDetails().data;
  const signedIn = useAppState((state) => state.signedIn);
  return signedIn && details?.email && details.emailConfirmed === false ? <Unconfirmed email={details.email} /> : null;
}
