import { EmptyState, Notice, Screen, useAnnouncement, useListPadding } from '@companion/ui';
import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/shared/failures';
import { goBack, routes } from '@/shared/routes';
import { counted } from '@/shared/wording';
import { HeldChange } from '../components/HeldChange';
import { useNotSynced } from '../queries';

const ALL_CLEAR = 'Nothing needs your attention';

export function NotSyncedScreen(): ReactNode {
  const held = useNotSynced();
  const padding = useListPadding();
  useAnnouncement(held.data?.length === 0 ? ALL_CLEAR : undefined);
  return (
    <Screen title="Not synced" onBack={() => goBack(routes.settings)} scroll={!held.data?.length}>
      <Loaded query={held} what="the list">
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon={CloudCheck}
              tone="good"
              title={ALL_CLEAR}
              text="If a change can't be saved to your account, it waits here for you."
            />
          ) : (
            <FlashList
              data={items}
              keyExtractor={({ id }) => id}
              contentContainerStyle={padding}
              ListHeaderComponent={
                <View className="pb-4">
                  <Notice
                    title={`${counted(items.length, 'change')} to review`}
                    text="What you see here is only on this phone. Retry it, or discard it."
                  />
                </View>
              }
              renderItem={({ item }) => (
                <View className="pb-4">
                  <HeldChange key={item.id} item={item} />
                </View>
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
