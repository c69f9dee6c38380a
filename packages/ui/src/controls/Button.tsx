import { Children, isValidElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type Glyph } from '../content/Icon.tsx';
import { Text } from '../content/Text.tsx';
import { spoken } from '../content/use-announcement.ts';
import { useColors, useCramped } from '../theme/appearance.tsx';
import { classes } from '../theme/classes.ts';
import { TONES, type InkTone, type Tone } from '../theme/tones.ts';
import { Touchable } from './Touchable.tsx';

export type ButtonKind = 'primary' | 'secondary' | 'tinted' | 'danger' | 'quiet';
export type ButtonAction = { label: string; onPress: () => void; icon?: Glyph; busy?: boolean };

type Look = { surface: string; ink: Exclude<InkTone, 'neutral'> };

function lookOf(variant: ButtonKind, tone: Tone, disabled = false): Look {
  if (disabled) return { surface: variant === 'quiet' ? '' : 'bg-outline/60', ink: 'faint' };
  const ink = tone === 'neutral' ? 'ink' : tone;
  const looks: Record<ButtonKind, Look> = {
    primary: { surface: TONES[tone].solid, ink: 'on-action' },
    danger: { surface: TONES.danger.solid, ink: 'on-action' },
    secondary: { surface: 'border border-outline bg-card', ink: 'ink' },
    tinted: { surface: TONES[tone].tint, ink },
    quiet: { surface: '', ink },
  };
  return looks[variant];
}

const SIZES = {
  regular: 'min-h-12 gap-2 rounded-control px-4 py-2',
  large: 'min-h-14 gap-2 rounded-control px-4 py-2',
  call: 'min-h-22 gap-4 rounded-lead px-5 py-3',
};

/** Any larger, and a phone number breaks across two lines on a narrow phone. */
const NUMBER_SCALE_LIMIT = 1.75;

type Props = ButtonAction & {
  variant?: ButtonKind;
  /** Colours a primary, tinted or quiet button. */
  tone?: Tone;
  /** 48, 56 or 88 px high. */
  size?: keyof typeof SIZES;
  /** A second line, such as the number to be called. */
  detail?: string;
  /** Said in place of the label where that is unclear alone, such as "Copy VIN" for "Copy". */
  spokenLabel?: string;
  disabled?: boolean;
  className?: string;
  testID?: string;
};

export function Button(props: Props): ReactNode {
  const { label, detail, icon, busy, disabled, variant = 'primary', tone = 'action', size = 'regular' } = props;
  const { surface, ink } = lookOf(variant, tone, disabled);
  const colors = useColors();
  const cramped = useCramped();
  const call = size === 'call';
  return (
    <Touchable
      label={props.spokenLabel ?? spoken(label, detail)}
      onPress={props.onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      testID={props.testID}
      className={classes('max-w-full flex-row items-center justify-center', SIZES[size], surface, props.className)}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && !cramped && <Icon icon={icon} tone={ink} size={call ? 28 : 20} />}
      <View className="shrink">
        <Text
          variant={call ? 'heading' : 'body'}
          level={0}
          weight="semibold"
          tone={ink}
          className={classes(!call && 'text-center')}
        >
          {label}
        </Text>
        {detail ? (
          <Text
            variant={call ? 'body' : 'small'}
            maxFontSizeMultiplier={call ? NUMBER_SCALE_LIMIT : undefined}
            tone={ink}
            className={classes(!call && 'text-center')}
          >
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

/** Buttons side by side, which stack when their words no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button) => (
        <View key={button.key} className="max-w-full grow" style={{ minWidth: `${90 / buttons.length}%` }}>
          {button}
        </View>
      ))}
    </View>
  );
}

type RoundProps = Pick<Props, 'label' | 'onPress' | 'variant' | 'tone' | 'disabled' | 'testID'> & {
  icon: Glyph;
  size?: 'regular' | 'large';
};

export function RoundButton({ icon, variant = 'secondary', tone = 'action', size, ...rest }: RoundProps): ReactNode {
  const { surface, ink } = lookOf(variant, tone, rest.disabled);
  const large = size === 'large';
  return (
    <Touchable
      className={classes('items-center justify-center rounded-full', large ? 'h-14 w-14' : 'h-12 w-12', surface)}
      {...rest}
    >
      <Icon icon={icon} tone={ink} size={large ? 24 : 20} />
    </Touchable>
  );
}
