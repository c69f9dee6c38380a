import { Button, Text, useAnnouncement } from '@companion/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

// The app knows only that the dialer opened, so it promises no more.
const CALL_STARTED = 'Call started';

export function CallStarted({ onNote }: { onNote?: () => void }): ReactNode {
  useAnnouncement(CALL_STARTED);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink">
        <Text weight="semibold">{CALL_STARTED}</Text>
        <Text variant="small" tone="secondary">
          Cut off? Call again.
        </Text>
      </View>
      {onNote && <Button variant="tinted" label="Add reference" onPress={onNote} />}
    </View>
  );
}
