import { confirmSynced, readAccountDetails, readSyncProgress } from '@companion/client';
import { askToConfirm } from '@companion/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppState, useIsAccountUnknown, useSessionKeeper } from './app-state';
import { forgetCalendarEvents } from './calendar-key';
import { counted } from './wording';

const GUEST_WARNING =
  "A guest can't sign in again, so everything in this account will be lost. To keep it, create an account first.";
const UNREADABLE_WARNING = "This phone's data can't be read. Anything that was not yet synced will be lost.";

/** For an account whose session has ended already. */
export const REMOVAL_QUESTION = { title: "Remove this account's data?", confirmLabel: 'Remove from this phone' };

/** What is known of the server's copy of an account. */
export type ServerCopy = 'confirmed' | 'unchecked' | 'none';

/** What removing an account's data from this phone would cost. */
export function whatIsAtStake(copy: ServerCopy, { unsent, notSynced }: { unsent: number; notSynced: number }): string {
  if (copy === 'none') return 'This is the only copy, so every vehicle, record and photo in it will be lost.';
  const onlyHere = unsent + notSynced;
  const loss = `${counted(onlyHere, 'change')} on this phone ${onlyHere === 1 ? 'is' : 'are'} not synced, and will be lost.`;
  if (copy === 'confirmed') {
    return onlyHere > 0 ? loss : 'Everything is synced. It leaves this phone, and comes back when you sign in.';
  }
  return onlyHere > 0
    ? `${loss} The rest couldn't be checked with the server, so this may be the only copy.`
    : "It couldn't be checked with the server, so this may be the only copy of the vehicles, records and photos.";
}

/** Signs out and wipes the account from this phone, after saying what would be lost. */
export function useLeaveAccount(question: {
  title: string;
  confirmLabel: string;
}): UseMutationResult<void, Error, void> {
  const account = useAppState((state) => state.account);
  const isUnknown = useIsAccountUnknown();
  const session = useSessionKeeper();
  return useMutation({
    async mutationFn() {
      if (!account) return;
      const isGuest = (await readAccountDetails(account.store).catch(() => null))?.email === null;
      const isConfirmed = !isGuest && (await confirmSynced(account));
      const progress = await readSyncProgress(account.store).catch(() => undefined);
      const copy = isConfirmed ? 'confirmed' : isUnknown ? 'none' : 'unchecked';
      const stake = progress ? whatIsAtStake(copy, progress) : UNREADABLE_WARNING;
      if (!(await askToConfirm({ ...question, text: isGuest ? GUEST_WARNING : stake, destructive: true }))) return;
      await session.signOut();
      if (isGuest) await forgetCalendarEvents(account.id);
    },
  });
}
