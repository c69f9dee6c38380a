import { fetchAccountDetails, type MovableGarage, type OtherAccount } from '@companion/client';
import type { OwnerAccount } from '@companion/domain';
import { askToConfirm, showToast } from '@companion/ui';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccountDetails } from '@/shared/account-details';
import { useAccount, useAppState, useSessionKeeper } from '@/shared/app-state';
import { forgetCalendarEvents } from '@/shared/calendar-key';
import { whatIsAtStake } from '@/shared/use-leave-account';
import { counted, listed } from '@/shared/wording';

const KEY = ['other accounts'];
const NAMED_VEHICLES = 3;

export function useOtherAccounts(): UseQueryResult<OtherAccount[]> {
  const session = useSessionKeeper();
  const unknownIds = useAppState((state) => state.unknownAccountIds);
  const email = useAccountDetails().data?.email;
  return useQuery({ queryKey: [...KEY, unknownIds, email], queryFn: () => session.otherAccounts() });
}

function nameOf({ displayName, email }: OwnerAccount): string {
  return `${displayName} (${email})`;
}

/** Whose it is, and what is in it. */
export function describeSource({ details, nicknames }: MovableGarage): string {
  const others = nicknames.length - NAMED_VEHICLES;
  const named = [...nicknames.slice(0, NAMED_VEHICLES), ...(others > 0 ? [`${others} more`] : [])];
  const holding = named.length > 0 ? ` Vehicles: ${listed(named)}.` : '';
  if (details?.email === null) return `It belongs to this phone's earlier guest account.${holding}`;
  return `It belongs to ${details ? nameOf(details) : 'an earlier account'}, which the server no longer has.${holding}`;
}

function moveQuestion(garage: MovableGarage, target: OwnerAccount): string {
  const { missingPhotos, dealersEntries } = garage;
  const destination = target.email === null ? 'the guest account that is open now' : nameOf(target);
  return [
    describeSource(garage),
    `If it's yours, move it with its records, reports and photos to ${destination}.`,
    missingPhotos > 0 && `${counted(missingPhotos, 'photo')} never reached this phone, and can't be moved.`,
    dealersEntries > 0 && "Bookings and dealers' records can't be moved, and will be listed under Not synced.",
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Runs `work`, and tidies up if it says that the account has left the phone. */
function useDeparture<Other extends { id: string }>(
  work: (other: Other) => Promise<boolean>,
): UseMutationResult<void, Error, Other> {
  const queries = useQueryClient();
  return useMutation({
    async mutationFn(other) {
      if (await work(other)) await forgetCalendarEvents(other.id);
    },
    onSettled: () => queries.invalidateQueries({ queryKey: KEY }),
  });
}

export function useGarageMove(): UseMutationResult<void, Error, { id: string; garage: MovableGarage }> {
  const account = useAccount();
  const session = useSessionKeeper();
  return useDeparture(async ({ id, garage }) => {
    const isSure = await askToConfirm({
      title: 'Move the saved garage to this account?',
      text: moveQuestion(garage, await fetchAccountDetails(account)),
      confirmLabel: 'Move it here',
      cancelLabel: 'Decide later in Settings',
    });
    if (!isSure) return false;
    showToast('Moving the garage…', { tone: 'neutral' });
    await session.moveOtherAccount(id);
    showToast('The garage is now in this account');
    return true;
  });
}

export function useOtherAccountRemoval(): UseMutationResult<void, Error, OtherAccount> {
  const session = useSessionKeeper();
  return useDeparture(async (other) => {
    // Only that account's own sign-in could check what the server holds.
    const text = whatIsAtStake(other.isStranded ? 'none' : 'unchecked', other);
    if (!(await askToConfirm({ title: 'Remove its data?', text, confirmLabel: 'Remove', destructive: true })))
      return false;
    await session.removeOtherAccount(other.id);
    showToast("The other account's data was removed");
    return true;
  });
}
