import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/appearance.tsx';
import { classes } from '../theme/classes.ts';
import { revealFocusedField } from './reveal-field';

export const GUTTER = 20;

export type PullToRefresh = { onRefresh?: () => void; refreshing?: boolean };

type Props = PullToRefresh & { bottomSpace: number; children: ReactNode };

/** The scrolling middle of a screen, flow or sheet: gutters at the sides and 16 px between its children. */
export function ScrollBody({ bottomSpace, onRefresh, refreshing = false, children }: Props): ReactNode {
  const colors = useColors();
  const body = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const [scrolled, setScrolled] = useState(false);
  return (
    <View className={classes('shrink grow border-t', scrolled ? 'border-outline' : 'border-transparent')}>
      <ScrollView
        ref={body}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
          setScrolled(offset.current > 4);
        }}
        onLayout={({ nativeEvent }) => {
          if (body.current) revealFocusedField(body.current, offset.current, nativeEvent.layout.height);
        }}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={onRefresh}
              tintColor={colors.action}
              colors={[colors.action]}
              progressBackgroundColor={colors.card}
            />
          )
        }
        contentContainerStyle={{
          flexGrow: 1,
          gap: 16,
          paddingHorizontal: GUTTER,
          paddingTop: 8,
          paddingBottom: bottomSpace,
        }}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Fills the window, less the keyboard. Edge-to-edge Android no longer resizes the window, so it is padded like iOS. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  // The keyboard covers the home bar, so the space kept for that may slide under it.
  const homeBar = useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function StickyFooter({ bottomSpace, children }: { bottomSpace: number; children: ReactNode }): ReactNode {
  return (
    <View className="border-outline px-gutter gap-2 border-t pt-3" style={{ paddingBottom: bottomSpace }}>
      {children}
    </View>
  );
}
