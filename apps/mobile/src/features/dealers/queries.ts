import { describeVehicle, type Dealer } from '@companion/domain';
import { askToChoose, showToast } from '@companion/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/app-state';
import { explain } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { nicknames } from './copy';
import { savePreferred } from './saved-dealers';

export interface PreferenceChange {
  /** Null clears the preferred dealer. */
  dealer: Dealer | null;
  /** The vehicles that the owner may pick singly. */
  singly: OwnedVehicle[];
  /** What "all" means. With only one, nothing is asked. */
  all: OwnedVehicle[];
}

async function askWhichVehicles({ dealer, singly, all }: PreferenceChange): Promise<OwnedVehicle[] | null> {
  if (all.length < 2) return all;
  return askToChoose({
    title: dealer ? `Make ${dealer.name} your preferred dealer?` : 'Clear the preferred dealer?',
    options: [
      ...singly.map((one) => ({ value: [one], label: `For ${one.nickname}`, detail: describeVehicle(one) })),
      { value: all, label: dealer ? 'For all my vehicles' : `For ${nicknames(all)}` },
    ],
  });
}

export function useChangePreferred(): UseMutationResult<void, Error, PreferenceChange> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn(change) {
      const vehicles = await askWhichVehicles(change);
      if (!vehicles) return;
      await savePreferred(store, vehicles, change.dealer);
      const outcome = change.dealer ? `${change.dealer.name} is now preferred` : 'Preferred dealer cleared';
      showToast(`${outcome} for ${nicknames(vehicles)}`);
    },
    // A notice could be far out of view, since the list may be scrolled anywhere.
    onError: (error) => showToast(`Couldn't save. ${explain(error)}`, { tone: 'danger' }),
  });
}
