import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../content/Icon.tsx';
import { Text } from '../content/Text.tsx';
import { Labelled, type FieldWording } from '../fields/FieldFrame.tsx';
import { classes } from '../theme/classes.ts';
import type { Choice } from './Segments.tsx';
import { Touchable } from './Touchable.tsx';

type Props = Omit<Choice<unknown>, 'value'> & {
  /** Leave it out for a chip that acts, such as a suggestion. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
};

export function Chip({ label, icon, selected, role = 'checkbox', disabled, onPress }: Props): ReactNode {
  const glyph = selected ? Check : icon;
  const ink = selected ? 'action' : disabled ? 'faint' : 'ink';
  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={classes(
        'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl border px-4 py-2',
        selected ? 'border-action bg-action-tint' : disabled ? 'border-inset bg-inset' : 'border-outline bg-card',
      )}
    >
      {glyph && <Icon icon={glyph} tone={ink} size={16} />}
      <Text variant="small" weight="medium" tone={ink} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

const CHIP_ROWS = 'flex-row flex-wrap gap-2';

type SetProps<Value, Chosen, Changed> = FieldWording & {
  options: readonly Choice<Value>[];
  value: Chosen;
  onChange: (value: Changed) => void;
};

export function ChoiceChips<Value extends string>(props: SetProps<Value, Value | null | undefined, Value>): ReactNode {
  const { options, value: chosen, onChange, ...wording } = props;
  return (
    <Labelled {...wording}>
      <View role="radiogroup" aria-label={wording.label} className={CHIP_ROWS}>
        {options.map(({ value, ...chip }) => (
          <Chip key={value} {...chip} role="radio" selected={value === chosen} onPress={() => onChange(value)} />
        ))}
      </View>
    </Labelled>
  );
}

export function MultiChoiceChips<Value extends string>(props: SetProps<Value, readonly Value[], Value[]>): ReactNode {
  const { options, value: chosen, onChange, ...wording } = props;
  const toggle = (value: Value): void =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <Labelled {...wording}>
      <View role="group" aria-label={wording.label} className={CHIP_ROWS}>
        {options.map(({ value, ...chip }) => (
          <Chip key={value} {...chip} selected={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </View>
    </Labelled>
  );
}
