import { discardNotSynced, listNotSynced, retryNotSynced, type NotSyncedItem } from '@companion/client';
import { rulesOf } from '@companion/domain';
import { askToConfirm } from '@companion/ui';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/app-state';
import { askForVehicle } from '@/shared/choose-vehicle';
import { useLocalQuery } from '@/shared/use-local-query';

export function useNotSynced(): UseQueryResult<NotSyncedItem[]> {
  return useLocalQuery({ key: ['not synced'], watch: ['sync'], read: listNotSynced });
}

/** Work whose vehicle is gone is offered to another, and never moved unasked. */
export function useRetry(item: NotSyncedItem): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn() {
      const vehicles = await store.list('vehicle');
      const needsVehicle = item.action === 'create' && rulesOf(item.rows[0]?.entity ?? '')?.parent === 'vehicle';
      if (!needsVehicle || vehicles.some(({ id }) => id === item.parentId)) return retryNotSynced(store, item);
      if (vehicles.length === 0) throw new Error('Its vehicle is gone. Add a vehicle, and it can be saved there.');
      const vehicle = await askForVehicle(
        vehicles,
        'Save it to another vehicle?',
        'The vehicle that it belonged to is gone.',
      );
      if (vehicle) await retryNotSynced(store, item, vehicle.id);
    },
  });
}

export function useDiscard(item: NotSyncedItem): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn() {
      const question = { title: 'Discard this change?', text: "It is only on this phone, and can't be brought back." };
      if (await askToConfirm({ ...question, confirmLabel: 'Discard', destructive: true }))
        await discardNotSynced(store, item);
    },
  });
}
