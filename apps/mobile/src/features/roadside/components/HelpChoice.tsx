import { helpTypeSchema, type HelpType } from '@companion/domain';
import { Card, classes, IconCircle, Text, Touchable } from '@companion/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HELP } from '../copy';

/** Lower than the kit's tiles, so that the location and the VIN are in view beneath them. */
export function HelpChoice({ value, onChange }: { value: HelpType; onChange: (type: HelpType) => void }): ReactNode {
  return (
    <View role="radiogroup" aria-label="What do you need?" className="flex-row flex-wrap gap-2">
      {helpTypeSchema.options.map((type) => {
        const chosen = type === value;
        return (
          <Touchable
            key={type}
            role="radio"
            label={HELP[type].title}
            aria-checked={chosen}
            onPress={() => onChange(type)}
            className={classes(
              'min-w-[30%] grow items-center gap-1 rounded-card border px-2 py-2.5',
              chosen ? 'border-action bg-action-tint' : 'border-outline bg-card',
            )}
          >
            <IconCircle icon={HELP[type].icon} fill={chosen ? 'solid' : 'tint'} />
            <Text variant="small" weight="semibold">
              {HELP[type].title}
            </Text>
          </Touchable>
        );
      })}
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
