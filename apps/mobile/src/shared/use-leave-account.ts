import { readSyncProgress, type SyncProgress } from '@companion/client';
import { askToConfirm } from '@companion/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readAccountDetails } from './account-details';
import { useAppState, useSessionKeeper } from './app-state';
import { forgetCalendarEvents } from './calendar-key';
import { counted } from './wording';

const GUEST_WARNING = "A guest can't sign in again, so everything in this account will be lost.";

function whatIsAtStake(progress: SyncProgress | undefined): string {
  if (!progress) return "This phone's data can't be read. Anything that was not yet synced will be lost.";
  const onlyHere = progress.unsent + progress.notSynced;
  if (onlyHere === 0) return 'Everything is synced. It leaves this phone, and comes back when you sign in.';
  return `${counted(onlyHere, 'change')} on this phone ${onlyHere === 1 ? 'is' : 'are'} not synced, and will be lost.`;
}

/** Signs out and wipes the account from this phone, after saying what would be lost. */
export function useLeaveAccount(question: {
  title: string;
  confirmLabel: string;
}): UseMutationResult<void, Error, void> {
  const account = useAppState((state) => state.account);
  const session = useSessionKeeper();
  return useMutation({
    async mutationFn() {
      if (!account) return;
      const progress = await readSyncProgress(account.store).catch(() => undefined);
      const details = await readAccountDetails(account.store).catch(() => null);
      const isGuest = details?.email === null;
      const text = isGuest ? GUEST_WARNING : whatIsAtStake(progress);
      if (!(await askToConfirm({ ...question, text, destructive: true }))) return;
      await session.signOut();
      if (isGuest) await forgetCalendarEvents(account.id);
    },
  });
}
