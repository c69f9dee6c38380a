import { keptBy, type DeviceValue, type OpenAccount } from '@companion/client';
import { recallCheckSchema, type RecallCheck } from '@companion/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { useAccount } from '@/shared/app-state';
import { useLocalQuery } from '@/shared/use-local-query';

const CHECK_KEY = 'recalls';
const SEEN_KEY = 'seen recalls';
const campaignCodesSchema = z.array(z.string());

export interface SavedRecalls extends DeviceValue<RecallCheck> {
  /** Unrepaired campaigns that have appeared since the owner last looked. */
  newCodes: string[];
}

/** The last good answer, with when it came. Null until there has been one. */
export function useSavedRecalls(vehicleId: string): UseQueryResult<SavedRecalls | null> {
  return useLocalQuery({
    key: [CHECK_KEY, vehicleId],
    watch: [keptBy(vehicleId)],
    async read(store) {
      const saved = await store.kept(vehicleId, CHECK_KEY, recallCheckSchema);
      const seen = await store.kept(vehicleId, SEEN_KEY, campaignCodesSchema);
      const unrepaired = saved?.value.recalls.filter(({ status }) => status !== 'remedied') ?? [];
      const newCodes = unrepaired.map(({ campaignCode }) => campaignCode).filter((code) => !seen?.value.includes(code));
      return saved && { ...saved, newCodes };
    },
  });
}

function codesOf(check: RecallCheck): string[] {
  return check.recalls.map(({ campaignCode }) => campaignCode);
}

/** A failed or malformed reply throws before anything is kept, so the saved list stays. */
async function checkAndKeep({ api, store }: OpenAccount, id: string): Promise<null> {
  const check = await api.checkRecalls({ params: { id } });
  // Nothing on the very first list is news.
  if (!(await store.kept(id, SEEN_KEY, campaignCodesSchema))) await store.keep(id, SEEN_KEY, codesOf(check));
  await store.keep(id, CHECK_KEY, check);
  return null;
}

/** Asks the server whenever it is mounted. The answer shows through `useSavedRecalls`. */
export function useRecallRefresh(vehicleId: string): UseQueryResult<null> {
  const account = useAccount();
  return useQuery({
    queryKey: [account.id, 'recall refresh', vehicleId],
    queryFn: () => checkAndKeep(account, vehicleId),
  });
}

/** What is on the screen has been seen. */
export function useMarkRecallsSeen(vehicleId: string, saved: SavedRecalls): void {
  const { store } = useAccount();
  useEffect(() => {
    // If this fails, they are merely marked as new once more.
    if (saved.newCodes.length > 0) store.keep(vehicleId, SEEN_KEY, codesOf(saved.value)).catch(() => undefined);
  }, [store, vehicleId, saved]);
}
