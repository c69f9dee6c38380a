import { fetchAccountDetails, keptBy, readAccountDetails, WHOLE_ACCOUNT } from '@companion/client';
import type { OwnerAccount } from '@companion/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from './app-state';
import { useLocalQuery } from './use-local-query';

/** Null until the server has answered once. They are fetched once for each launch, since an email can be corrected. */
export function useAccountDetails(): UseQueryResult<OwnerAccount | null> {
  const account = useAccount();
  const saved = useLocalQuery({ key: ['account'], watch: [keptBy(WHOLE_ACCOUNT)], read: readAccountDetails });
  useQuery({
    queryKey: [account.id, 'account refresh'],
    queryFn: () => fetchAccountDetails(account),
    staleTime: Infinity,
  });
  return saved;
}

/** Renders nothing. It has the details on the phone before the signal is lost. */
export function AccountDetailsBackground(): null {
  useAccountDetails();
  return null;
}
