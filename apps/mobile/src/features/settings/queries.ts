import { DRIVER_ROW_ID, type Fields } from '@companion/domain';
import { askToConfirm, showToast } from '@companion/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount, useSessionKeeper } from '@/shared/app-state';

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
        text: "Your vehicles, records, reports, photos and bookings are erased from your account and from all your devices. This can't be undone.",
        confirmLabel: 'Delete account',
        destructive: true,
      });
      if (!isSure) return;
      await session.deleteAccount();
      showToast('Your account was deleted');
    },
  });
}
