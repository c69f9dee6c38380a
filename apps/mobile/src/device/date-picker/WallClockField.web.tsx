import { FieldFrame, useColors } from '@companion/ui';
import { useId, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { WallClockFieldProps } from './wall-clock';

// Without a last day, a browser takes six digits for the year.
const INPUTS = {
  date: { type: 'date', last: '9999-12-31' },
  datetime: { type: 'datetime-local', last: '9999-12-31T23:59' },
};

export function WallClockField({ mode, value, min, max, onChange, ...wording }: WallClockFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  // What is being typed stays as typed, even where the owner of the value does not take it yet.
  const [typed, setTyped] = useState<string | null>(null);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = useColors();
  const messageId = useId();
  return (
    <FieldFrame {...wording} focused={focused} messageId={messageId}>
      <input
        type={INPUTS[mode].type}
        value={typed ?? value ?? ''}
        min={min}
        max={max ?? INPUTS[mode].last}
        aria-label={wording.label}
        aria-invalid={Boolean(wording.error)}
        aria-describedby={wording.error || wording.hint ? messageId : undefined}
        className="min-w-0 flex-1 self-stretch border-0 bg-transparent px-4 py-3 font-sans text-[1rem] outline-none"
        style={{ colorScheme, color: colors.ink }}
        onChange={({ target }) => {
          if (focused) setTyped(target.value);
          onChange(target.value || null);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setTyped(null);
        }}
      />
    </FieldFrame>
  );
}
