import {
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type Glyph } from '../content/Icon.tsx';
import { Text } from '../content/Text.tsx';
import { spoken } from '../content/use-announcement.ts';
import { KeepInViewContext } from '../layout/ScrollBody.tsx';
import { useColors } from '../theme/appearance.tsx';
import { classes } from '../theme/classes.ts';
import { FieldFrame, type FieldWording } from './FieldFrame.tsx';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

export type TextFieldOptions = FieldWording &
  Omit<TextInputProps, 'style'> & {
    icon?: Glyph;
    /** A unit after the text, such as "mi". */
    suffix?: string;
    /** A control at the end of the box, such as a quiet Paste button. */
    trailing?: ReactNode;
    tabular?: boolean;
    ref?: Ref<TextFieldHandle>;
  };

export function TextField(props: TextFieldOptions): ReactNode {
  const { label, hideLabel, optional, hint, error, counter, className, ...rest } = props;
  const { icon, suffix, trailing, tabular, onFocus, onBlur, ref, ...input } = rest;
  const [focused, setFocused] = useState(false);
  const colors = useColors();
  const field = useRef<TextFieldHandle>(null);
  useImperativeHandle(ref, () => field.current as TextFieldHandle, []);
  const keepInView = useContext(KeepInViewContext);
  useEffect(() => (focused && field.current ? keepInView?.(field.current) : undefined), [focused, keepInView]);
  const messageId = useId();
  const message = error || hint;
  return (
    <FieldFrame {...{ label, hideLabel, optional, hint, error, counter, className, messageId, focused }}>
      {icon && (
        <View className="-mr-1.5 pl-4">
          <Icon icon={icon} tone="faint" />
        </View>
      )}
      <TextInput
        ref={field}
        aria-label={label}
        // Phones read the hint; browsers follow the id.
        accessibilityHint={spoken(suffix, message)}
        aria-describedby={message ? messageId : undefined}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.faint}
        cursorColor={colors.action}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        // No line height: iOS sets a single line off centre when it has one.
        className={classes(
          'text-ink min-w-0 flex-1 self-stretch px-4 py-3 font-sans text-[1rem]',
          input.multiline && 'min-h-28',
        )}
        style={tabular ? { fontVariant: ['tabular-nums'] } : undefined}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {suffix ? (
        <Text tone="secondary" className="pr-4">
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}
