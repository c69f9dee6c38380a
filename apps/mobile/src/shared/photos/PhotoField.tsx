import { askToConfirm, Button, ButtonRow, Labelled, Sheet, Touchable } from '@companion/ui';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice } from '../failures';
import { counted } from '../wording';
import { IntakeNotice } from './IntakeNotice';
import { PhotoImage } from './PhotoImage';
import { usePhotoIntake, type KeepPhoto } from './use-photo-intake';

interface ShownPhoto {
  id: string;
  width: number;
  height: number;
  /** For a photo that is not saved yet. */
  uri?: string;
}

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
        {photos.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {photos.map(({ id, uri }, index) => (
              <Touchable
                key={id}
                label={`${label}: open photo ${index + 1}`}
                onPress={() => setViewedId(id)}
                className="h-24 w-24 overflow-hidden rounded-control border border-outline"
              >
                <PhotoImage id={id} uri={uri} label={`Photo ${index + 1}`} />
              </Touchable>
            ))}
          </View>
        )}
        <ButtonRow>
          <Button {...addButton} icon={Camera} label="Take photo" onPress={() => intake.add('camera', room, onAdd)} />
          <Button {...addButton} icon={Images} label="Choose" onPress={() => intake.add('gallery', room, onAdd)} />
        </ButtonRow>
        <IntakeNotice intake={intake} limit={limit} />
      </View>
      <Sheet title={label} open={viewed !== undefined} onClose={() => setViewedId(undefined)}>
        {viewed && (
          <>
            <View className="overflow-hidden rounded-control" style={{ aspectRatio: viewed.width / viewed.height }}>
              <PhotoImage id={viewed.id} uri={viewed.uri} label={label} fit="contain" />
            </View>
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
