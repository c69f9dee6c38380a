import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable.tsx';
import { useCramped } from '../theme/appearance.tsx';
import { classes } from '../theme/classes.ts';
import { useTextWidth } from '../theme/text-width';
import type { Tone } from '../theme/tones.ts';
import { Card, Divider } from './Card.tsx';
import { Icon, IconCircle, type Glyph } from './Icon.tsx';
import { DetailLine, Text } from './Text.tsx';
import { spoken } from './use-announcement.ts';

export function useRowLayout(): string {
  return classes('min-h-14 flex-row items-center py-3', useCramped() ? 'flex-wrap gap-x-1 gap-y-2' : 'gap-3');
}

/** Leaves room for a chevron or a checkbox, and sends anything wider to the next line. */
const MOST_OF_THE_ROW = { minWidth: '85%' } as const;

export type RowWording = {
  title: string;
  detail?: string;
  /** A short figure at the end, such as a cost or a distance. */
  value?: string;
  icon?: Glyph;
  tone?: Tone;
};

export function RowContent({ title, detail, value, icon, tone }: RowWording): ReactNode {
  const cramped = useCramped();
  const flexBasis = useTextWidth(96);
  return (
    <>
      {icon && !cramped && <IconCircle icon={icon} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3" style={cramped && MOST_OF_THE_ROW}>
        <View className="grow" style={{ flexBasis, flexShrink: 1 }}>
          <Text weight="medium" tone={tone === 'danger' ? 'danger' : 'ink'}>
            {title}
          </Text>
          <DetailLine text={detail} />
        </View>
        {value ? (
          <Text tabular weight="medium" tone="secondary" className="shrink">
            {value}
          </Text>
        ) : null}
      </View>
    </>
  );
}

type Props = RowWording & {
  /** Replaces the chevron. In a pressable row it must not be a control, and `label` should include its words. */
  trailing?: ReactNode;
  label?: string;
  onPress?: () => void;
  testID?: string;
};

export function ListRow({ trailing, label, onPress, testID, ...wording }: Props): ReactNode {
  const layout = useRowLayout();
  if (!onPress) {
    return (
      <View className={layout} testID={testID}>
        <RowContent {...wording} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={label ?? spoken(wording.title, wording.detail, wording.value)}
      onPress={onPress}
      className={layout}
      testID={testID}
    >
      <RowContent {...wording} />
      {trailing ?? <Icon icon={ChevronRight} tone="faint" />}
    </Touchable>
  );
}

type ValueProps = { label: string; value: string; detail?: string; tabular?: boolean; trailing?: ReactNode };

/** A named fact, with room for an action such as Copy. */
export function ValueRow({ label, value, detail, tabular, trailing }: ValueProps): ReactNode {
  const flexBasis = useTextWidth(112);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2.5">
      <View className="grow gap-0.5" style={{ flexBasis, flexShrink: 1 }}>
        <Text variant="label">{label}</Text>
        <Text selectable weight="semibold" tabular={tabular}>
          {value}
        </Text>
        <DetailLine text={detail} />
      </View>
      {trailing}
    </View>
  );
}

/** A card of rows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant="rows">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
