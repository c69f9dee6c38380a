import { durations, headingScaleLimits, palettes, type Palette } from './tokens.ts';

function toVariables(palette: Palette): Record<string, string> {
  const channels = (hex: string): string => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
  return Object.fromEntries(Object.entries(palette).map(([role, hex]) => [`--color-${role}`, channels(hex)]));
}

// A media query picks the theme, so the web page has its colour before any script runs.
function themeVariables({ addBase }: { addBase: (rules: object) => void }): void {
  addBase({
    ':root': toVariables(palettes.light),
    '@media (prefers-color-scheme: dark)': { ':root': toVariables(palettes.dark) },
  });
}

const roleColors = Object.keys(palettes.light).map((role) => [role, `rgb(var(--color-${role}) / <alpha-value>)`]);

const forWeb = process.env.NATIVEWIND_OS === 'web';

/** A size and line height that follow the browser's text size up to the limit that `Text` sets on phones. */
function headingSize(limit: number, ...pixels: number[]): string[] {
  return pixels.map((px) => (forWeb ? `min(${px / 16}rem, ${Math.round(px * limit)}px)` : `${px}px`));
}

// In pixels, so that large text grows the words and not the gaps, as on a phone.
const gridSteps = [0.5, 1.5, 2.5, 3.5, ...Array(97).keys()].map((step) => [step, `${step * 4}px`]);

export const tailwindPreset = {
  // No `dark:` class is used, but NativeWind's web runtime throws in development under 'media'.
  darkMode: 'class',
  theme: {
    // Replaces Tailwind's palette, so that a raw colour has no class.
    colors: { transparent: 'transparent', ...Object.fromEntries(roleColors) },
    extend: {
      fontFamily: { sans: forWeb ? ['Inter', 'system-ui', 'sans-serif'] : ['Inter'] },
      fontSize: {
        display: headingSize(headingScaleLimits.display, 32, 40),
        title: headingSize(headingScaleLimits.title, 24, 36),
        heading: headingSize(headingScaleLimits.heading, 20, 32),
        body: ['1rem', '1.5rem'],
        small: ['0.875rem', '1.25rem'],
        label: ['0.75rem', '1rem'],
      },
      borderRadius: { control: '16px', card: '20px', lead: '28px', sheet: '34px' },
      spacing: { ...Object.fromEntries(gridSteps), gutter: '20px' },
      maxWidth: { column: '560px' },
      transitionDuration: { DEFAULT: `${durations.quick}ms` },
    },
  },
  plugins: [themeVariables],
};
