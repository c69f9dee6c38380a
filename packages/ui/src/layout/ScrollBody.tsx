import { createContext, useCallback, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type TextInput } from 'react-native';
import { classes } from '../theme/classes.ts';
import { revealField } from './reveal-field';

export const GUTTER = 20;

type Field = ComponentRef<typeof TextInput>;

/** A field calls it on gaining the focus. Its own body then keeps it in view, until it calls what it got back. */
export const KeepInViewContext = createContext<((field: Field) => () => void) | null>(null);

type Props = Pick<ScrollViewProps, 'refreshControl'> & { bottomSpace: number; children: ReactNode };

/** The scrolling middle of a screen, flow or sheet: gutters at the sides and 16 px between its children. */
export function ScrollBody({ bottomSpace, refreshControl, children }: Props): ReactNode {
  const body = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const height = useRef(0);
  const [scrolled, setScrolled] = useState(false);
  const focusedField = useRef<Field>(null);
  const revealFocused = useCallback(() => {
    if (focusedField.current && body.current && height.current > 0)
      revealField(focusedField.current, body.current, offset.current, height.current);
  }, []);
  const keepInView = useCallback(
    (field: Field) => {
      focusedField.current = field;
      // A keyboard that is already open changes no layout.
      revealFocused();
      return () => {
        if (focusedField.current === field) focusedField.current = null;
      };
    },
    [revealFocused],
  );
  return (
    <View className={classes('shrink grow border-t', scrolled ? 'border-outline' : 'border-transparent')}>
      <ScrollView
        ref={body}
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
          setScrolled(offset.current > 4);
        }}
        onLayout={({ nativeEvent }) => {
          const isShorter = nativeEvent.layout.height < height.current;
          height.current = nativeEvent.layout.height;
          if (isShorter) revealFocused();
        }}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 16,
          paddingHorizontal: GUTTER,
          paddingTop: 8,
          paddingBottom: bottomSpace,
        }}
      >
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </ScrollView>
    </View>
  );
}
