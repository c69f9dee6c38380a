import { Icon, Text } from '@companion/ui';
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
          <Text variant="caption" tone="secondary" className="text-center">
            Not on this phone yet
          </Text>
        </>
      )}
    </View>
  );
}
