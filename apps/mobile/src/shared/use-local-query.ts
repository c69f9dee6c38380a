import type { LocalStore, StoreTopic } from '@companion/client';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAppState } from './app-state';

interface LocalQuery<Data> {
  key: readonly unknown[];
  /** It is read again whenever one of these changes, by an edit or by sync. */
  watch: StoreTopic[];
  /** Without it the query waits. */
  read: ((store: LocalStore) => Promise<Data>) | undefined;
  enabled?: boolean;
}

/** Reads from the phone's own store, so it needs no signal. With no account open it stays pending. */
export function useLocalQuery<Data>({ key, watch, read, enabled = true }: LocalQuery<Data>): UseQueryResult<Data> {
  const account = useAppState((state) => state.account);
  return useQuery({
    queryKey: [account?.id, ...key],
    queryFn: account && read && enabled ? () => read(account.store) : skipToken,
    meta: { watch },
    staleTime: Infinity,
  });
}
