import { Icon, Text, Touchable } from '@companion/ui';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { accountFileUri } from '@/device/files';
import { useAccount } from '../app-state';
import { useLocalQuery } from '../use-local-query';

interface Props {
  /** A photo's row. */
  id: string;
  /** Shown in place of the row's file, for a photo that is not saved yet. */
  uri?: string;
  label: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent. A photo from another phone says so until its file arrives. */
export function PhotoImage({ id, uri: givenUri, label, fit = 'cover' }: Props): ReactNode {
  const accountId = useAccount().id;
  const saved = useLocalQuery({
    key: ['photo', id],
    watch: ['files'],
    read: () => accountFileUri(accountId, id),
    enabled: !givenUri,
  });
  const uri = givenUri ?? saved.data;
  if (uri)
    return (
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode={fit}
        resizeMethod="resize"
        style={{ flex: 1 }}
      />
    );
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-inset p-2">
      {!saved.isPending && (
        <>
          <Icon icon={CloudDownload} tone="faint" />
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2} className="text-center">
            Not on this phone yet
          </Text>
        </>
      )}
    </View>
  );
}

export interface ShownPhoto {
  id: string;
  width: number;
  height: number;
  /** For a photo that is not saved yet. */
  uri?: string;
}

export function FullPhoto({ photo, label }: { photo: ShownPhoto; label: string }): ReactNode {
  return (
    <View className="overflow-hidden rounded-control" style={{ aspectRatio: photo.width / photo.height }}>
      <PhotoImage id={photo.id} uri={photo.uri} label={label} fit="contain" />
    </View>
  );
}

interface ThumbnailsOptions {
  label: string;
  photos: ShownPhoto[];
  onOpen: (id: string) => void;
}

export function Thumbnails({ label, photos, onOpen }: ThumbnailsOptions): ReactNode {
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map(({ id, uri }, index) => (
        <Touchable
          key={id}
          label={`${label}: open photo ${index + 1}`}
          onPress={() => onOpen(id)}
          className="h-24 w-24 overflow-hidden rounded-control border border-outline"
        >
          <PhotoImage id={id} uri={uri} label={`Photo ${index + 1}`} />
        </Touchable>
      ))}
    </View>
  );
}
