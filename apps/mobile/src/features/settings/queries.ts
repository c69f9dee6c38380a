import { WHOLE_ACCOUNT } from '@companion/client';
import { DRIVER_ROW_ID, ownerAccountSchema, type Fields, type OwnerAccount } from '@companion/domain';
import { askToConfirm, showToast } from '@companion/ui';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useAccount, useSessionKeeper } from '@/shared/app-state';
import { useLocalQuery } from '@/shared/use-local-query';

const DETAILS_KEY = 'account';

/** The saved details at once, and the server's when they come. Null until it has answered once. */
export function useAccountDetails(): UseQueryResult<OwnerAccount | null> {
  const { id, api, store } = useAccount();
  useQuery({
    queryKey: [id, 'account refresh'],
    queryFn: async () => store.keep(WHOLE_ACCOUNT, DETAILS_KEY, await api.getAccount()).then(() => null),
  });
  return useLocalQuery({
    key: [DETAILS_KEY],
    watch: ['deviceValues'],
    read: async (local) => (await local.kept(WHOLE_ACCOUNT, DETAILS_KEY, ownerAccountSchema))?.value ?? null,
  });
}

export function useSaveDriver(): UseMutationResult<unknown, Error, Partial<Fields<'driver'>>> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (changed) => store.edit((editor) => editor.create('driver', null, changed, DRIVER_ROW_ID)),
  });
}

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const session = useSessionKeeper();
  return useMutation({
    async mutationFn() {
      const isSure = await askToConfirm({
        title: 'Delete your account?',
        text: "Your vehicles, records, reports, photos and bookings are erased from the server and from all your devices. It can't be undone.",
        confirmLabel: 'Delete account',
        destructive: true,
      });
      if (!isSure) return;
      await session.deleteAccount();
      showToast('Your account was deleted');
    },
  });
}
