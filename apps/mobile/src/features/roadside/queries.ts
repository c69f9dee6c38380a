import type { Fields, OwnerRow } from '@companion/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/app-state';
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

export function useNoteRequest(id: string): UseMutationResult<void, Error, Partial<Fields<'roadsideRequest'>>> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (fields) => store.edit((editor) => editor.update('roadsideRequest', id, fields)) });
}
