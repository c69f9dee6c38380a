import { askToConfirm, Button, showToast } from '@companion/ui';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { FailureNotice } from '../failures';

export function DeletePhotoButton({ onDelete }: { onDelete: () => Promise<unknown> }): ReactNode {
  const deletion = useMutation({
    async mutationFn() {
      if (!(await askToConfirm({ title: 'Delete this photo?', confirmLabel: 'Delete', destructive: true }))) return;
      await onDelete();
      showToast('Photo deleted');
    },
  });
  return (
    <>
      <FailureNotice title="Couldn't delete" error={deletion.error} />
      <Button variant="quiet" tone="danger" icon={Trash} label="Delete photo" onPress={() => deletion.mutate()} />
    </>
  );
}
