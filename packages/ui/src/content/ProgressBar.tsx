import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '../theme/classes.ts';
import { TONES, type Tone } from '../theme/tones.ts';

type Props = {
  /** From 0 to 1; anything beyond is drawn at the nearer end. */
  value: number;
  label: string;
  tone?: Tone;
  thin?: boolean;
};

export function ProgressBar({ value, label, tone = 'action', thin }: Props): ReactNode {
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={classes('bg-outline overflow-hidden rounded-full', thin ? 'h-1' : 'h-2')}
    >
      <View className={classes('h-full rounded-full', TONES[tone].solid)} style={{ width: `${percent}%` }} />
    </View>
  );
}
