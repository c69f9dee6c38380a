import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldOptions } from './TextField.tsx';

type Props<Values extends FieldValues, Parsed> = Omit<TextFieldOptions, 'value' | 'defaultValue' | 'ref'> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

/** A text field bound to react-hook-form. The form holds the text as typed, and a failed submit focuses the field. */
export function FormTextField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactNode {
  const { control, name, error, onChangeText, onBlur, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur: markTouched } = field;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error?.message ?? error}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
