import { EmptyState, Screen, useListPadding } from '@companion/ui';
import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/shared/failures';
import { goBack, routes } from '@/shared/routes';
import { HeldChange } from '../components/HeldChange';
import { useNotSynced } from '../queries';

export function NotSyncedScreen(): ReactNode {
  const held = useNotSynced();
  const padding = useListPadding();
  return (
    <Screen title="Not synced" onBack={() => goBack(routes.settings)} scroll={!held.data?.length}>
      <Loaded query={held} what="the list">
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon={CloudCheck}
              tone="good"
              title="Nothing needs your attention"
              text="A change that the server refuses waits here until you retry or discard it."
            />
          ) : (
            <FlashList
              data={items}
              keyExtractor={({ id }) => id}
              contentContainerStyle={padding}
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
