import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable.tsx';
import { useCramped } from '../theme/appearance.tsx';
import { classes } from '../theme/classes.ts';
import { RESTING_SHADOW, TONES, type Tone } from '../theme/tones.ts';

const SHAPES = {
  normal: 'rounded-card border p-4',
  lead: 'rounded-lead border p-5',
  inset: 'rounded-control p-3.5',
  /** For rows, which bring their own vertical space. */
  rows: 'rounded-card border px-4 py-1',
};

const NARROW_SIDES = { paddingLeft: 12, paddingRight: 12 };

type Props = {
  variant?: keyof typeof SHAPES;
  tone?: Tone;
  className?: string;
  testID?: string;
  children: ReactNode;
} & ({ onPress?: undefined; label?: undefined } | { onPress: () => void; label: string });

/** A pressable card is one control, so it holds no other, and its label says all its words in order: see `spoken`. */
export function Card({ variant = 'normal', tone, className, onPress, label, ...rest }: Props): ReactNode {
  const cramped = useCramped();
  const plain = variant === 'inset' ? 'bg-inset' : 'border-outline bg-card';
  const look = {
    className: classes(SHAPES[variant], tone ? `${TONES[tone].tint} ${TONES[tone].outline}` : plain, className),
    style: { ...(variant === 'lead' && RESTING_SHADOW), ...(cramped && NARROW_SIDES) },
  };
  return onPress ? <Touchable label={label} onPress={onPress} {...look} {...rest} /> : <View {...look} {...rest} />;
}

export function Divider(): ReactNode {
  return <View className="bg-outline h-px" />;
}
