import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../theme/appearance.tsx';
import { classes } from '../theme/classes.ts';
import { spaceKeyProps } from './space-key';

const DIMMED: ViewStyle = { opacity: 0.8 };
const SHRUNK: ViewStyle = { ...DIMMED, transform: [{ scale: 0.97 }] };

type Props = Omit<PressableProps, 'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> & {
  /** What a screen reader says. It must contain all the visible words, in their order. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of everything that can be pressed. */
export function Touchable({ label, role = 'button', onPress, className, style, ...rest }: Props): ReactNode {
  const [pressed, setPressed] = useState(false);
  const pressedStyle = useReducedMotion() ? DIMMED : SHRUNK;
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      className={classes('web:transition-transform', className)}
      style={pressed && !rest.disabled ? [style, pressedStyle] : style}
      {...(!rest.disabled && spaceKeyProps(role, onPress))}
      {...rest}
    />
  );
}
