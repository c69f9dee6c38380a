import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCramped } from '../theme/appearance.tsx';
import { AboveKeyboard } from './AboveKeyboard.tsx';
import { ScrollBody } from './ScrollBody.tsx';
import { StickyFooter } from './StickyFooter.tsx';
import { useTabBarSpace } from './TabBar.tsx';

const SHORT_WINDOW = 680;

export type PageOptions = {
  /** Stays in view under the header where there is room, such as tabs. */
  pinned?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for a list, map or camera, which then gets the whole body with no padding. */
  scroll?: boolean;
  /** The floating tab bar lies over this screen. */
  underTabBar?: boolean;
  /** Pull-to-refresh for the body. A list that fills the screen takes its own. */
  refreshControl?: ScrollViewProps['refreshControl'];
  testID?: string;
  children: ReactNode;
};

/** The space that content leaves at the bottom of the window. */
export function useBottomSpace(underTabBar = false): number {
  const homeBar = useSafeAreaInsets().bottom;
  const tabBar = useTabBarSpace();
  return (underTabBar ? tabBar : homeBar) + 16;
}

type Props = PageOptions & {
  header: ReactNode;
  /** The title, when large text leaves it no room in the header. */
  heading?: ReactNode;
  /** A new value starts the body afresh, scrolled to the top. */
  bodyKey?: number;
};

/** What screens and flows share: safe areas, the keyboard, a body and a footer. */
export function Page(props: Props): ReactNode {
  const { header, heading, pinned, footer, scroll = true, underTabBar, bodyKey, testID, children } = props;
  const { top, left, right } = useSafeAreaInsets();
  const bottomSpace = useBottomSpace(underTabBar);
  const lead =
    heading || pinned ? (
      <View className="gap-3">
        {heading}
        {pinned}
      </View>
    ) : null;
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  // Large text or the keyboard would otherwise leave the body a slit between what stays at the top and the footer.
  const leadScrolls = (useCramped() || isShort) && scroll;
  return (
    <View testID={testID} className="bg-page flex-1" style={{ paddingLeft: left, paddingRight: right }}>
      <AboveKeyboard>
        <View style={{ paddingTop: top }}>{header}</View>
        {lead && !leadScrolls && <View className="px-gutter pb-2 pt-1">{lead}</View>}
        <View className="min-h-[25%] flex-1">
          {scroll ? (
            <ScrollBody key={bodyKey} refreshControl={props.refreshControl} bottomSpace={footer ? 20 : bottomSpace + 8}>
              {leadScrolls && lead}
              {children}
            </ScrollBody>
          ) : (
            children
          )}
        </View>
        {footer ? <StickyFooter bottomSpace={bottomSpace}>{footer}</StickyFooter> : null}
      </AboveKeyboard>
    </View>
  );
}
