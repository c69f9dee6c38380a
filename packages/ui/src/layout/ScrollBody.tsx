import { createContext, useCallback, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useColors } from '../theme/appearance.tsx';
import { classes } from '../theme/classes.ts';
import { revealFocusedField } from './reveal-field';

export const GUTTER = 20;

/** A field calls it on gaining the focus, since a keyboard that is already open changes no layout. */
export const RevealFieldContext = createContext<(() => void) | null>(null);

export type PullToRefresh = { onRefresh?: () => void; refreshing?: boolean };

type Props = PullToRefresh & { bottomSpace: number; children: ReactNode };

/** The scrolling middle of a screen, flow or sheet: gutters at the sides and 16 px between its children. */
export function ScrollBody({ bottomSpace, onRefresh, refreshing = false, children }: Props): ReactNode {
  const colors = useColors();
  const body = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const height = useRef(0);
  const [scrolled, setScrolled] = useState(false);
  const revealField = useCallback(() => {
    if (body.current && height.current > 0) revealFocusedField(body.current, offset.current, height.current);
  }, []);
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
          const isShorter = nativeEvent.layout.height < height.current;
          height.current = nativeEvent.layout.height;
          if (isShorter) revealField();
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
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </ScrollView>
    </View>
  );
}
