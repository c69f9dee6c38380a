import { useColors } from '@companion/ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSyncNow } from './freshness';

/** Android gives it the scroll view as its child, and that view's layout as its style. */
function SyncingControl(given: Partial<RefreshControlProps>): ReactNode {
  const { action, card, faint } = useColors();
  const sync = useSyncNow();
  // The native spinner is called back unless the very next render says that it is refreshing.
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    sync.mutate(undefined, { onSettled: () => setRefreshing(false) });
  }
  return (
    <RefreshControl
      {...given}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={faint}
      colors={[action]}
      progressBackgroundColor={card}
    />
  );
}

/** The `refreshControl` of a screen or list of synced rows. */
export const pullToRefresh: ReactElement<RefreshControlProps> | undefined = <SyncingControl />;
