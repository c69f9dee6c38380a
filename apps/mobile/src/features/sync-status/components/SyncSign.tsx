import { formatInstant } from '@companion/domain';
import { Icon, Notice, spoken, Text, Touchable, useAnnouncement, type Glyph } from '@companion/ui';
import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsFresh, useSyncNow } from '@/shared/freshness';
import { useSyncProgress } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { counted } from '@/shared/wording';

/** Quiet, because waiting for a signal is nothing to act on. A tap syncs now. */
export function SyncSign(): ReactNode {
  const progress = useSyncProgress().data;
  const isFresh = useIsFresh();
  const { mutate, isPending, isSuccess } = useSyncNow();
  useAnnouncement(isSuccess ? 'Sync finished' : undefined);
  if (!progress?.syncedAt) return null;
  const isAllSent = progress.unsent + progress.notSynced === 0;
  const pulled = isFresh ? 'Synced' : `Last synced ${formatInstant(progress.syncedAt)}`;
  const state = isAllSent ? pulled : 'Saved on this phone';
  const headline = isPending ? 'Syncing…' : state;
  const detail = isAllSent || isFresh || isPending ? undefined : pulled;
  const icon = isAllSent ? (isFresh && !isPending ? CloudCheck : RefreshCw) : Smartphone;
  return <Sign {...{ icon, headline, detail }} busy={isPending} onPress={mutate} />;
}

type SignProps = { icon: Glyph; headline: string; detail?: string; busy: boolean; onPress: () => void };

function Sign({ icon, headline, detail, busy, onPress }: SignProps): ReactNode {
  return (
    <Touchable
      label={spoken(headline, detail, 'Sync now')}
      disabled={busy}
      onPress={onPress}
      className="min-h-12 max-w-full items-center justify-center self-center px-4"
    >
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon icon={icon} tone="faint" size={16} />
        <Text variant="caption" tone="faint" className="shrink">
          {headline}
        </Text>
      </View>
      {detail ? (
        <Text variant="caption" tone="faint" className="text-center">
          {detail}
        </Text>
      ) : null}
    </Touchable>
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
