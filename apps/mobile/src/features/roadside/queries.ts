import type { Fields, OwnerRow } from '@companion/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/shared/app-state';
import { useOwnedVehicles } from '@/shared/queries';
import { useLocalQuery } from '@/shared/use-local-query';

export type LoggedRequest = OwnerRow<'roadsideRequest'>;

/** Newest first. Those made with no vehicle are listed under every one. */
export function useLoggedRequests(vehicleId: string | null): UseQueryResult<LoggedRequest[]> {
  return useLocalQuery({
    key: ['roadside requests', vehicleId],
    watch: ['roadsideRequest'],
    read: async (store) =>
      (await store.list('roadsideRequest'))
        .filter(({ parentId }) => parentId === vehicleId || parentId === null)
        .sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
  });
}

/** Renders nothing. A call made before any vehicle was added joins the first one, and so gets synced. */
export function RoadsideBackground(): null {
  const { store } = useAccount();
  const vehicleId = useOwnedVehicles().data?.[0]?.id;
  useEffect(() => {
    async function attachAll(parentId: string): Promise<void> {
      for (const { id } of await store.list('roadsideRequest', null))
        await store.edit((editor) => editor.attach(id, parentId));
    }
    // On failure they stay on this phone until the next start.
    if (vehicleId) attachAll(vehicleId).catch(() => undefined);
  }, [store, vehicleId]);
  return null;
}

export function useNoteRequest(id: string): UseMutationResult<void, Error, Partial<Fields<'roadsideRequest'>>> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (fields) => store.edit((editor) => editor.update('roadsideRequest', id, fields)) });
}
