import { keptBy } from '@companion/client';
import type { Manual } from '@companion/domain';
import { showToast } from '@companion/ui';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '@/shared/app-state';
import { useLocalQuery } from '@/shared/use-local-query';
import { downloadsOf, removeAbandonedDrafts, type Download } from './downloads';
import { fileNameOf, readSavedManuals, refreshManuals, removeDownload, type SavedManual } from './saved-manuals';

export function useSavedManuals(vehicleId: string): UseQueryResult<SavedManual[] | null> {
  return useLocalQuery({
    key: ['manuals', vehicleId],
    watch: [keptBy(vehicleId), 'files'],
    read: (store) => readSavedManuals(store, vehicleId),
  });
}

/** Asks the server whenever it is mounted. The answer shows through `useSavedManuals`. */
export function useManualsRefresh(vehicleId: string): UseQueryResult<null> {
  const account = useAccount();
  return useQuery({
    queryKey: [account.id, 'manuals refresh', vehicleId],
    async queryFn() {
      await removeAbandonedDrafts(account, vehicleId);
      await refreshManuals(account, vehicleId);
      return null;
    },
  });
}

export function useDownload(manual: Manual): Download | undefined {
  return useStore(downloadsOf(useAccount()), (downloads) => downloads[fileNameOf(manual)]);
}

export function useRemoveDownload(manual: Manual): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: () => removeDownload(store, manual),
    onSuccess: () => showToast('Download removed'),
  });
}
