import { helpTypeSchema, type HelpType } from '@companion/domain';
import { classes, IconCircle, Text, Touchable, useCramped } from '@companion/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HELP } from '../copy';

/** Lower than the kit's tiles, so that the location and the VIN are in view beneath them. */
export function HelpChoice({ value, onChange }: { value: HelpType; onChange: (type: HelpType) => void }): ReactNode {
  const width = useCramped() ? 'min-w-[45%]' : 'basis-[30%]';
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
              'grow items-center gap-1 rounded-card border px-2 py-2.5',
              width,
              chosen ? 'border-action bg-action-tint' : 'border-outline bg-card',
            )}
          >
            <IconCircle icon={HELP[type].icon} fill={chosen ? 'solid' : 'tint'} />
            <Text variant="small" weight="semibold" className="text-center">
              {HELP[type].title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
