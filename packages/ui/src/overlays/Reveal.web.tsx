import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { revealTime, type RevealOptions } from './reveal-options.ts';

/** A CSS transition, since Reanimated would add a third to the page's JavaScript. */
export function Reveal({ open, travel = 0, style, children }: RevealOptions): ReactNode {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  const shown = open && painted;
  const motion = {
    opacity: shown ? 1 : 0,
    transform: [{ translateY: shown ? 0 : travel }],
    transitionProperty: 'opacity, transform',
    transitionDuration: `${revealTime(open)}ms`,
    transitionTimingFunction: 'ease-out',
  } as ViewStyle;
  return <View style={[style, motion]}>{children}</View>;
}
