import type { Fields, NewFields, OwnerRow } from '@companion/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { newId } from '@/device/ids';
import { useAccount, useAppState } from '@/shared/app-state';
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

interface RequestToLog {
  vehicleId: string | null;
  fields: Omit<NewFields<'roadsideRequest'>, 'createdAt'>;
}

/** Gives the request's id, or null with no account. Dialling again for the same vehicle updates the same request. */
export function useLogRequest(): UseMutationResult<string | null, Error, RequestToLog> {
  const store = useAppState((state) => state.account?.store);
  const logged = useRef(new Map<string | null, { id: string; createdAt: string }>());
  return useMutation({
    async mutationFn({ vehicleId, fields }) {
      if (!store) return null;
      const { id, createdAt } = logged.current.get(vehicleId) ?? { id: newId(), createdAt: new Date().toISOString() };
      logged.current.set(vehicleId, { id, createdAt });
      return store.edit((editor) => editor.create('roadsideRequest', vehicleId, { ...fields, createdAt }, id));
    },
  });
}

export function useNoteRequest(id: string): UseMutationResult<void, Error, Partial<Fields<'roadsideRequest'>>> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (fields) => store.edit((editor) => editor.update('roadsideRequest', id, fields)) });
}
