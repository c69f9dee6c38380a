import { keptBy, WHOLE_ACCOUNT, type LocalStore } from '@companion/client';
import { ownerAccountSchema, type OwnerAccount } from '@companion/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from './app-state';
import { useLocalQuery } from './use-local-query';

const DETAILS_KEY = 'account';

/** Null until the server has answered once. */
export async function readAccountDetails(store: LocalStore): Promise<OwnerAccount | null> {
  return (await store.kept(WHOLE_ACCOUNT, DETAILS_KEY, ownerAccountSchema))?.value ?? null;
}

/** They never change, so they are fetched only while the phone lacks them. */
export function useAccountDetails(): UseQueryResult<OwnerAccount | null> {
  const { id, api, store } = useAccount();
  const saved = useLocalQuery({ key: [DETAILS_KEY], watch: [keptBy(WHOLE_ACCOUNT)], read: readAccountDetails });
  useQuery({
    queryKey: [id, 'account refresh'],
    queryFn: async () => store.keep(WHOLE_ACCOUNT, DETAILS_KEY, await api.getAccount()).then(() => null),
    enabled: saved.data === null,
  });
  return saved;
}

/** Renders nothing. It has the details on the phone before the signal is lost. */
export function AccountDetailsBackground(): null {
  useAccountDetails();
  return null;
}
