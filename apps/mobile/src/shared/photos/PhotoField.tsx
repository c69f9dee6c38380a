import { Button, ButtonRow, Labelled, Sheet } from '@companion/ui';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { counted } from '../wording';
import { DeletePhotoButton } from './DeletePhotoButton';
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
            <DeletePhotoButton onDelete={() => onDelete(viewed.id)} />
          </>
        )}
      </Sheet>
    </Labelled>
  );
}
