import { askToConfirm, Button, ButtonRow, Labelled, Sheet } from '@companion/ui';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice } from '../failures';
import { counted } from '../wording';
import { IntakeNotice } from './IntakeNotice';
import { FullPhoto, Thumbnails, type ShownPhoto } from './PhotoImage';
import { usePhotoIntake, type KeepPhoto } from './use-photo-intake';

interface Props {
  label: string;
  photos: ShownPhoto[];
  limit: number;
  onAdd: KeepPhoto;
  onDelete: (id: string) => Promise<unknown>;
}

/** A few photos on a form: thumbnails, a full view with Delete, and the two ways to add one. */
export function PhotoField({ label, photos, limit, onAdd, onDelete }: Props): ReactNode {
  const intake = usePhotoIntake();
  const [viewedId, setViewedId] = useState<string>();
  const viewed = photos.find(({ id }) => id === viewedId);
  const room = limit - photos.length;
  const deletion = useMutation({
    async mutationFn(id: string) {
      if (await askToConfirm({ title: 'Delete this photo?', confirmLabel: 'Delete', destructive: true }))
        await onDelete(id);
    },
  });
  const addButton = { variant: 'secondary', disabled: room <= 0 || intake.busy } as const;
  return (
    <Labelled optional label={label} hint={room > 0 ? undefined : `The limit is ${counted(limit, 'photo')}.`}>
      <View className="gap-2">
        <Thumbnails label={label} photos={photos} onOpen={setViewedId} />
        <ButtonRow>
          <Button {...addButton} icon={Camera} label="Take photo" onPress={() => intake.add('camera', room, onAdd)} />
          <Button {...addButton} icon={Images} label="Choose" onPress={() => intake.add('gallery', room, onAdd)} />
        </ButtonRow>
        <IntakeNotice intake={intake} limit={limit} />
      </View>
      <Sheet title={label} open={viewed !== undefined} onClose={() => setViewedId(undefined)}>
        {viewed && (
          <>
            <FullPhoto photo={viewed} label={label} />
            <FailureNotice title="Couldn't delete" error={deletion.error} />
            <Button
              variant="quiet"
              tone="danger"
              icon={Trash}
              label="Delete photo"
              onPress={() => deletion.mutate(viewed.id)}
            />
          </>
        )}
      </Sheet>
    </Labelled>
  );
}
