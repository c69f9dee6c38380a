import { headingScaleLimits } from '@companion/config/tokens.ts';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { classes } from '../theme/classes.ts';
import { scaleLimitStyle } from '../theme/text-width';
import type { InkTone } from '../theme/tones.ts';

const WEIGHTS = { regular: 'font-normal', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };

const VARIANTS = {
  display: { size: 'text-display tracking-[-0.6px]', weight: 'bold' },
  title: { size: 'text-title tracking-[-0.4px]', weight: 'bold' },
  heading: { size: 'text-heading tracking-[-0.2px]', weight: 'semibold' },
  body: { size: 'text-body', weight: 'regular' },
  small: { size: 'text-small', weight: 'regular' },
  caption: { size: 'text-label', weight: 'medium' },
  label: { size: 'text-label uppercase tracking-[0.6px]', weight: 'semibold' },
} as const;

const COLORS: Record<InkTone, string> = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  neutral: 'text-secondary',
  faint: 'text-faint',
  action: 'text-action',
  good: 'text-good',
  caution: 'text-caution',
  danger: 'text-danger',
  'on-action': 'text-on-action',
};

const SCALE_LIMITS: Partial<Record<keyof typeof VARIANTS, number>> = headingScaleLimits;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

type Props = TextProps & {
  /** Shortens it to this many lines. Only for words that stand in full elsewhere. */
  excerpt?: number;
  variant?: keyof typeof VARIANTS;
  tone?: InkTone;
  weight?: keyof typeof WEIGHTS;
  /** Figures of equal width, for distances, money, dates and VINs. */
  tabular?: boolean;
  /** The heading level. The three large variants are level 2 unless they are `tabular`; 0 means no heading. */
  level?: 0 | 1 | 2 | 3;
};

/** Use `className` for layout only: colour, size and weight are props. */
export function Text(props: Props): ReactNode {
  const { variant = 'body', tone, weight, tabular, level, excerpt, className, style, ...rest } = props;
  const preset = VARIANTS[variant];
  const scaleLimit = SCALE_LIMITS[variant];
  const headingLevel = level ?? (scaleLimit && !tabular ? 2 : 0);
  const ownLimit = rest.maxFontSizeMultiplier ? scaleLimitStyle(rest.maxFontSizeMultiplier) : undefined;
  const color = COLORS[tone ?? (variant === 'label' ? 'faint' : 'ink')];
  return (
    <NativeText
      {...(headingLevel > 0 && { role: 'heading', 'aria-level': headingLevel })}
      {...(excerpt && { numberOfLines: excerpt, dataSet: { excerpt } })}
      maxFontSizeMultiplier={scaleLimit}
      className={classes('min-w-0 font-sans', preset.size, WEIGHTS[weight ?? preset.weight], color, className)}
      style={tabular || ownLimit ? [tabular && TABULAR, ownLimit, style] : style}
      {...rest}
    />
  );
}

/** The optional quiet line under a title. */
export function DetailLine({ text }: { text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Text variant="small" tone="secondary">
      {text}
    </Text>
  );
}
