import { ACCIDENT_LIMITS, SHOT_TITLES } from '@companion/domain';
import { askToConfirm, Button, Sheet, TextField } from '@companion/ui';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/shared/app-state';
import { FailureNotice } from '@/shared/failures';
import { FullPhoto } from '@/shared/photos/PhotoImage';
import type { ReportPhoto } from '../queries';

function PhotoDetails({ photo }: { photo: ReportPhoto }): ReactNode {
  const { store } = useAccount();
  const [typed, setTyped] = useState(photo.caption);
  const captioning = useMutation({
    mutationFn: (caption: string) => store.edit((editor) => editor.update('accidentPhoto', photo.id, { caption })),
  });
  const deletion = useMutation({
    async mutationFn() {
      const isSure = await askToConfirm({ title: 'Delete this photo?', confirmLabel: 'Delete', destructive: true });
      if (isSure) await store.edit((editor) => editor.remove(photo.id));
    },
  });
  return (
    <>
      <FullPhoto photo={photo} label={photo.caption || SHOT_TITLES[photo.shot]} />
      <TextField
        optional
        label="Caption"
        maxLength={ACCIDENT_LIMITS.line}
        value={typed}
        onChangeText={(caption) => {
          setTyped(caption);
          captioning.mutate(caption);
        }}
      />
      <FailureNotice title="Couldn't save" error={captioning.error ?? deletion.error} />
      <Button variant="quiet" tone="danger" icon={Trash} label="Delete photo" onPress={() => deletion.mutate()} />
    </>
  );
}

export function PhotoSheet({ photo, onClose }: { photo: ReportPhoto | undefined; onClose: () => void }): ReactNode {
  return (
    <Sheet title={photo ? SHOT_TITLES[photo.shot] : ''} open={photo !== undefined} onClose={onClose}>
      {photo && <PhotoDetails key={photo.id} photo={photo} />}
    </Sheet>
  );
}
