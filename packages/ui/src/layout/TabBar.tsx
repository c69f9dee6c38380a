import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type Glyph } from '../content/Icon.tsx';
import { Touchable } from '../controls/Touchable.tsx';
import { classes } from '../theme/classes.ts';
import { FLOATING_SHADOW } from '../theme/tones.ts';

const BAR_HEIGHT = 72;

/** From the bottom of the window to the top of the tab bar. */
export function useTabBarSpace(): number {
  return Math.max(useSafeAreaInsets().bottom, 12) + BAR_HEIGHT;
}

type Destination<Key> = { key: Key; label: string; icon: Glyph };

type Props<Key> = {
  /** An even number: half go on each side of the centre button. */
  tabs: readonly Destination<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
  centre: { label: string; icon: Glyph; onPress: () => void };
};

export function TabBar<Key extends string>({ tabs, activeKey, onSelect, centre }: Props<Key>): ReactNode {
  const bottom = useTabBarSpace() - BAR_HEIGHT;
  return (
    <View
      className="border-outline bg-card absolute left-3 right-3 rounded-full border px-1.5"
      style={{ ...FLOATING_SHADOW, bottom, height: BAR_HEIGHT }}
    >
      <View role="tablist" className="flex-1 flex-row items-center">
        {tabs.map(({ key, label, icon }, index) => {
          const active = key === activeKey;
          return (
            <Fragment key={key}>
              {index === tabs.length / 2 && <View className="w-16" />}
              <Touchable
                role="tab"
                label={label}
                aria-selected={active}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={label}
                onPress={() => onSelect(key)}
                className="rounded-control h-14 flex-1 items-center justify-center gap-0.5"
              >
                <View className={classes('rounded-full px-3 py-1', active ? 'bg-action-tint' : 'bg-transparent')}>
                  <Icon icon={icon} tone={active ? 'action' : 'secondary'} size={22} />
                </View>
                {/* A fixed size, as in the system's own bars: iOS enlarges a label on a long press. */}
                <NativeText
                  allowFontScaling={false}
                  numberOfLines={1}
                  className={classes(
                    'font-sans text-[11px] font-semibold leading-[16px]',
                    active ? 'text-action' : 'text-secondary',
                  )}
                >
                  {label}
                </NativeText>
              </Touchable>
            </Fragment>
          );
        })}
      </View>
      <Touchable
        label={centre.label}
        onPress={centre.onPress}
        className="rounded-card bg-action absolute top-[7px] h-14 w-14 items-center justify-center self-center"
      >
        <Icon icon={centre.icon} tone="on-action" size={26} />
      </Touchable>
    </View>
  );
}
