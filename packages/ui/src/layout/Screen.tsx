import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '../content/Text.tsx';
import { RoundButton } from '../controls/Button.tsx';
import { useCramped } from '../theme/appearance.tsx';
import { Page, useBottomSpace, type PageOptions } from './Page.tsx';
import { GUTTER } from './ScrollBody.tsx';

/** A title with more letters than this, such as a nickname, is set smaller. */
const LONG_TITLE = 18;

type Props = PageOptions & {
  /** Leave it out for a screen with no header. */
  title?: string;
  /** The upper-case line above the title. */
  label?: string;
  onBack?: () => void;
  trailing?: ReactNode;
};

export function Screen({ title, label, onBack, trailing, ...page }: Props): ReactNode {
  const cramped = useCramped() && onBack !== undefined;
  const titleVariant = !onBack ? 'display' : (title?.length ?? 0) > LONG_TITLE ? 'heading' : 'title';
  const heading = (
    <Text variant={titleVariant} weight="bold" level={1}>
      {title}
    </Text>
  );
  const header = title !== undefined && (
    <View className="min-h-18 px-gutter flex-row items-center gap-3 pb-2 pt-3">
      {onBack && <RoundButton icon={ArrowLeft} label="Back" onPress={onBack} />}
      <View className="flex-1">
        {label ? (
          <Text variant="label" excerpt={onBack ? 1 : 2}>
            {label}
          </Text>
        ) : null}
        {!cramped && heading}
      </View>
      {trailing}
    </View>
  );
  return <Page header={header} heading={cramped && heading} {...page} />;
}

/** The `contentContainerStyle` of a list that fills a screen with `scroll={false}`. */
export function useListPadding({ underTabBar }: Pick<PageOptions, 'underTabBar'> = {}): ViewStyle {
  return { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: useBottomSpace(underTabBar) + 8 };
}
