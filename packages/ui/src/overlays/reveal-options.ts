import { durations } from '@companion/config/tokens.ts';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

/** Fades in and out with `open`, rising by `travel` pixels. */
export type RevealOptions = { open: boolean; travel?: number; style: ViewStyle; children: ReactNode };

export function revealTime(open: boolean): number {
  return open ? durations.normal : durations.quick;
}
