import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/appearance.tsx';
import { classes } from '../theme/classes.ts';
import { TONES, type InkTone, type Tone } from '../theme/tones.ts';

/** An icon imported from its own file, such as `lucide-react-native/icons/car`. */
export type Glyph = LucideIcon;

type Props = { icon: Glyph; tone?: InkTone; size?: number; strokeWidth?: number };

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ icon: Drawing, tone = 'ink', size = 20, strokeWidth }: Props): ReactNode {
  const color = useColors()[tone === 'neutral' ? 'secondary' : tone];
  return (
    <View aria-hidden>
      <Drawing color={color} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

type CircleProps = {
  icon: Glyph;
  tone?: Tone;
  size?: number;
  /** `wash` stays visible on a tinted card. */
  fill?: 'tint' | 'wash' | 'solid';
};

export function IconCircle({ icon, tone = 'action', size = 40, fill = 'tint' }: CircleProps): ReactNode {
  return (
    <View
      className={classes('items-center justify-center rounded-full', TONES[tone][fill])}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} tone={fill === 'solid' ? 'on-action' : tone} size={size / 2} />
    </View>
  );
}
