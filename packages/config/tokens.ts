// Every colour of the product, by role. Tailwind classes, icons, the splash screen and the web page all read these.

const light = {
  page: '#F7F9FC',
  card: '#FFFFFF',
  inset: '#EEF3FA',
  outline: '#D8E1EE',
  'field-outline': '#7D8CA3',
  ink: '#101828',
  secondary: '#475467',
  faint: '#5D6679',
  action: '#0369A1',
  'action-tint': '#E0F2FE',
  /** Text and icons on a solid fill of action, good, caution or danger. */
  'on-action': '#FFFFFF',
  good: '#087443',
  'good-tint': '#DDFBEA',
  caution: '#8A5A0B',
  'caution-tint': '#FFF4D6',
  danger: '#B42318',
  'danger-tint': '#FFE4E2',
  /** Decoration only: too light to carry text. */
  accent: '#0EA5E9',
  scrim: '#060915',
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  page: '#060915',
  card: '#11182A',
  inset: '#182138',
  outline: '#26344F',
  'field-outline': '#5C739E',
  ink: '#F5F7FF',
  secondary: '#ACB7D2',
  faint: '#8E9AB6',
  action: '#38BDF8',
  'action-tint': '#082F49',
  'on-action': '#060915',
  good: '#2DD28D',
  'good-tint': '#143526',
  caution: '#F5B33F',
  'caution-tint': '#3F2B0B',
  danger: '#FF6B6B',
  'danger-tint': '#441A20',
  accent: '#0EA5E9',
  scrim: '#000000',
};

export const palettes: Record<'light' | 'dark', Palette> = { light, dark };

/** Milliseconds. */
export const durations = { quick: 160, normal: 220, slow: 320 };

/** Headings start large, so they grow less than body text and a long word still fits a narrow phone. */
export const headingScaleLimits = { display: 1.3, title: 1.45, heading: 1.65 };
