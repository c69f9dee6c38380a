import { palettes, type Palette } from '@companion/config/tokens.ts';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { useTextScale } from './text-width';

const PaletteContext = createContext(palettes.light);
const ReducedMotionContext = createContext(false);
const CrampedContext = createContext(false);

/** The window's width, divided by the text size, below which a long word no longer fits between two ornaments. */
const ROOMY_WIDTH = 280;

/** Listens to the system once for the whole app. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const [reducedMotion, setReducedMotion] = useState(false);
  const cramped = useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setReducedMotion(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
    return () => subscription.remove();
  }, []);

  return (
    <PaletteContext value={palette}>
      <ReducedMotionContext value={reducedMotion}>
        <CrampedContext value={cramped}>{children}</CrampedContext>
      </ReducedMotionContext>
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

/** The text is large for the window, so words need a line's whole width: drop the ornaments beside them, or stack. */
export function useCramped(): boolean {
  return useContext(CrampedContext);
}
