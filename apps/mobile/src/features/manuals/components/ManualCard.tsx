import { formatDay, formatFileSize, localDay } from '@companion/domain';
import { askToConfirm, Button, ButtonRow, Card, IconCircle, Pill, ProgressBar, Text, useCramped } from '@companion/ui';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import DownloadIcon from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/shared/app-state';
import { FailureNotice } from '@/shared/failures';
import { download } from '../downloads';
import { useDownload, useRemoveDownload } from '../queries';
import type { SavedManual } from '../saved-manuals';

function confirmRemoval({ title, withdrawn }: SavedManual): Promise<boolean> {
  const outcome = withdrawn ? "is no longer offered, so you can't download it again" : 'will need a signal to open';
  return askToConfirm({
    title: 'Remove this download?',
    text: `${title} ${outcome}.`,
    confirmLabel: 'Remove',
    destructive: true,
  });
}

export function ManualCard({ manual }: { manual: SavedManual }): ReactNode {
  const { id, vehicleId, title, sizeBytes, localPath, downloadedAt } = manual;
  const account = useAccount();
  const transfer = useDownload(manual);
  const removal = useRemoveDownload(manual);
  const running = transfer?.state === 'running' ? transfer : undefined;
  const cramped = useCramped();
  const size = formatFileSize(sizeBytes);

  const open = (): void => router.push({ pathname: '/vehicle/[id]/manual', params: { id: vehicleId, manualId: id } });
  async function remove(): Promise<void> {
    if (await confirmRemoval(manual)) removal.mutate();
  }
  const storing = localPath
    ? { label: 'Remove', spokenLabel: `Remove download of ${title}`, icon: Trash, onPress: remove }
    : running
      ? { label: 'Cancel', spokenLabel: `Cancel download of ${title}`, icon: X, onPress: running.cancel }
      : {
          label: 'Download',
          spokenLabel: `Download ${title}`,
          icon: DownloadIcon,
          onPress: () => download(account, manual),
        };

  return (
    <Card className="gap-4">
      <View className="flex-row gap-3">
        {!cramped && <IconCircle icon={BookOpen} size={48} />}
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text tabular variant="small" tone="secondary">
            {downloadedAt ? `PDF · ${size} · Downloaded ${formatDay(localDay(downloadedAt))}` : `PDF · ${size}`}
          </Text>
          {(localPath || manual.sample) && (
            <View className="flex-row flex-wrap gap-2 pt-2">
              {manual.sample && <Pill label="Sample" />}
              {localPath && <Pill label="Available offline" tone="good" icon={Check} />}
              {manual.withdrawn && <Pill label="No longer offered" tone="caution" />}
            </View>
          )}
        </View>
      </View>
      {running && (
        <View className="gap-2">
          <ProgressBar value={running.doneBytes / sizeBytes} label={`Downloading ${title}`} />
          <Text tabular variant="small" tone="secondary">
            {running.doneBytes > 0 ? `${formatFileSize(running.doneBytes)} of ${size}` : 'Starting…'}
          </Text>
        </View>
      )}
      <FailureNotice title="Couldn't download" error={transfer?.state === 'failed' && transfer.error} />
      <FailureNotice title="Couldn't remove the download" error={removal.error} />
      <ButtonRow>
        <Button variant="tinted" label="Read" spokenLabel={`Read ${title}`} onPress={open} />
        <Button variant="secondary" {...storing} />
      </ButtonRow>
    </Card>
  );
}
