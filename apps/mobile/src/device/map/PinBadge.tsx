import { classes, Text } from '@companion/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A dealer's number, the same on the map and in the list. */
export function PinBadge({ number, selected }: { number: number; selected: boolean }): ReactNode {
  return (
    <View
      className={classes(
        'min-h-8 min-w-8 items-center justify-center rounded-full border-2 border-action px-1',
        selected ? 'bg-action' : 'bg-card',
      )}
    >
      <Text
        tabular
        variant="caption"
        weight="bold"
        maxFontSizeMultiplier={1.3}
        tone={selected ? 'on-action' : 'action'}
      >
        {number}
      </Text>
    </View>
  );
}
