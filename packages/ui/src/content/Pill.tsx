import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '../theme/classes.ts';
import { TONES, type Tone } from '../theme/tones.ts';
import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';

type Props = { label: string; tone?: Tone; icon?: Glyph; solid?: boolean };

export function Pill({ label, tone = 'neutral', icon, solid }: Props): ReactNode {
  const ink = solid ? 'on-action' : tone;
  // The outer row keeps the pill as wide as its words, in a column or a row alike.
  return (
    <View className="max-w-full flex-row items-start">
      <View
        className={classes(
          'rounded-control shrink flex-row items-center gap-1 px-2.5 py-1',
          TONES[tone][solid ? 'solid' : 'tint'],
        )}
      >
        {icon && <Icon icon={icon} tone={ink} size={14} />}
        <Text variant="caption" weight="semibold" tone={ink} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
