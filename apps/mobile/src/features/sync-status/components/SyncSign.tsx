import { Icon, Notice, Text } from '@companion/ui';
import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSyncProgress } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { counted } from '@/shared/wording';

/** Quiet, because waiting for a signal is nothing to act on. */
export function SyncSign(): ReactNode {
  const progress = useSyncProgress().data;
  if (!progress?.syncedAt) return null;
  const isAllSent = progress.unsent + progress.notSynced === 0;
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={isAllSent ? CloudCheck : Smartphone} tone="faint" size={16} />
      <Text variant="caption" tone="faint">
        {isAllSent ? 'Synced' : 'Saved on this phone'}
      </Text>
    </View>
  );
}

/** Nothing, unless the server refused something. */
export function NotSyncedNotice(): ReactNode {
  const count = useSyncProgress().data?.notSynced;
  if (!count) return null;
  return (
    <Notice
      tone="caution"
      title={`${counted(count, 'change')} not synced`}
      text="Nothing is lost. Decide whether to try again or let it go."
      action={{ label: 'Review', onPress: () => router.push(routes.notSynced) }}
    />
  );
}
