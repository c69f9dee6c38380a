import { helpTypeSchema, type HelpType } from '@companion/domain';
import { Card, Text, Tile, TileGrid } from '@companion/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HELP } from '../copy';

export function HelpChoice({ value, onChange }: { value: HelpType; onChange: (type: HelpType) => void }): ReactNode {
  return (
    <View role="radiogroup" aria-label="What do you need?">
      <TileGrid columns={3}>
        {helpTypeSchema.options.map((type) => (
          <Tile
            key={type}
            icon={HELP[type].icon}
            title={HELP[type].title}
            selected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </TileGrid>
    </View>
  );
}

export function SafetyAdvice({ type }: { type: HelpType }): ReactNode {
  return (
    <Card variant="inset" className="gap-1.5">
      <Text variant="label" level={2}>
        Stay safe while you wait
      </Text>
      {HELP[type].advice.map((line) => (
        <View key={line} className="flex-row gap-2">
          <Text aria-hidden variant="small" tone="faint">
            •
          </Text>
          <Text variant="small" className="flex-1">
            {line}
          </Text>
        </View>
      ))}
    </Card>
  );
}
