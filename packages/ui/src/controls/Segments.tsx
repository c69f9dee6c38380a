import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Glyph } from '../content/Icon.tsx';
import { Text } from '../content/Text.tsx';
import { classes } from '../theme/classes.ts';
import { Touchable } from './Touchable.tsx';

export type Choice<Value> = { value: Value; label: string; icon?: Glyph; disabled?: boolean };

type Props<Value> = {
  /** Names the whole control for a screen reader. */
  label: string;
  options: readonly Pick<Choice<Value>, 'value' | 'label'>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The segments switch between views, and do not set a value. */
  tabs?: boolean;
};

export function Segments<Value extends string>({ label, options, value, onChange, tabs }: Props<Value>): ReactNode {
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="rounded-control border-outline bg-inset flex-row flex-wrap border"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            className="rounded-control min-h-12 max-w-full grow p-1"
            style={{ minWidth: `${99 / options.length}%` }}
          >
            <View
              className={classes(
                'min-w-10 grow items-center justify-center rounded-xl border px-3 py-1',
                chosen ? 'border-action/40 bg-card' : 'border-transparent',
              )}
            >
              <Text variant="small" weight="semibold" tone={chosen ? 'action' : 'secondary'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
