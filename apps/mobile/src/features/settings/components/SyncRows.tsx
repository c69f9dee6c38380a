import { formatInstant } from '@companion/domain';
import { ListRow, RowGroup } from '@companion/ui';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useIsFresh } from '@/shared/freshness';
import { useSyncProgress } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { counted } from '@/shared/wording';

export function SyncRows(): ReactNode {
  const progress = useSyncProgress().data;
  const isFresh = useIsFresh() && progress?.notSynced === 0;
  if (!progress) return null;
  const { unsent, notSynced, syncedAt } = progress;
  return (
    <RowGroup>
      {unsent === 0 && syncedAt ? (
        <ListRow
          icon={CloudCheck}
          tone={isFresh ? 'good' : 'neutral'}
          title={isFresh ? 'Synced' : 'Last synced'}
          detail={formatInstant(syncedAt)}
        />
      ) : (
        <ListRow
          icon={Smartphone}
          title="Saved on this phone"
          detail={unsent > 0 ? `${counted(unsent, 'change')} not sent yet` : 'Waiting for the first sync'}
        />
      )}
      {notSynced > 0 && (
        <ListRow
          icon={CloudAlert}
          tone="caution"
          title="Not synced"
          detail={`${counted(notSynced, 'change')} to review`}
          onPress={() => router.push(routes.notSynced)}
        />
      )}
    </RowGroup>
  );
}
