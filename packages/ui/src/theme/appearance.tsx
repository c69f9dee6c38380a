import { palettes, type Palette } from '@companion/config/tokens.ts';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

const PaletteContext = createContext(palettes.light);
const ReducedMotionContext = createContext(false);

/** Listens to the system once for the whole app. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const [reducedMotion, setReducedMotion] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setReducedMotion(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
    return () => subscription.remove();
  }, []);

  return (
    <PaletteContext value={palette}>
      <ReducedMotionContext value={reducedMotion}>{children}</ReducedMotionContext>
    </PaletteContext>
  );
}

/** The current theme's colours, for what takes no class: drawings, maps and navigators. */
export function useColors(): Palette {
  return useContext(PaletteContext);
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
