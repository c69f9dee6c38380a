import { askToConfirm, Notice, showToast } from '@companion/ui';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSessionKeeper } from '@/shared/app-state';
import { forgetCalendarEvents } from '@/shared/calendar-key';
import { FailureNotice } from '@/shared/failures';
import { counted } from '@/shared/wording';

/** Data left by an account whose session ended before this one signed in. It shows only that there is some. */
export function OtherAccounts(): ReactNode {
  const session = useSessionKeeper();
  const others = useQuery({ queryKey: ['other accounts'], queryFn: () => session.otherAccounts() });
  const removal = useMutation({
    async mutationFn({ id, onlyHere }: { id: string; onlyHere: number }) {
      const text =
        onlyHere > 0 ? `${counted(onlyHere, 'change')} that never synced will be lost.` : 'All of it is synced.';
      if (!(await askToConfirm({ title: 'Remove its data?', text, confirmLabel: 'Remove', destructive: true }))) return;
      await session.removeOtherAccount(id);
      await forgetCalendarEvents(id);
      showToast("The other account's data was removed");
      await others.refetch();
    },
  });
  return (
    <>
      {others.data?.map(({ id, unsent, notSynced }) => (
        <Notice
          key={id}
          silent
          title="Another account's data is on this phone"
          text="It stays hidden, and syncs when that account signs in here again."
          action={{ label: 'Remove it', onPress: () => removal.mutate({ id, onlyHere: unsent + notSynced }) }}
        />
      ))}
      <FailureNotice title="Couldn't remove it" error={removal.error} />
    </>
  );
}
