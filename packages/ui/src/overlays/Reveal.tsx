import { useEffect, type ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { revealTime, type RevealOptions } from './reveal-options.ts';

/** Runs on the UI thread, so a busy screen behind cannot make it stutter. */
export function Reveal({ open, travel = 0, style, children }: RevealOptions): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(open ? 1 : 0, { duration: revealTime(open), easing: Easing.out(Easing.cubic) }));
  }, [open, progress]);
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: travel * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
