import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text.tsx';

/** A few short lines of advice, easier to take in under stress than a paragraph. */
export function Bullets({ lines }: { lines: readonly string[] }): ReactNode {
  return (
    <View className="gap-1.5">
      {lines.map((line) => (
        <View key={line} className="flex-row gap-2">
          <Text aria-hidden variant="small" tone="secondary">
            •
          </Text>
          <Text variant="small" className="flex-1">
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}
