import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable.tsx';
import { Card } from './Card.tsx';
import { Icon } from './Icon.tsx';
import { RowContent, useRowLayout, type RowWording } from './ListRow.tsx';
import { DetailLine, Text } from './Text.tsx';
import { spoken } from './use-announcement.ts';

type HeadingProps = { title: string; detail?: string; trailing?: ReactNode };

export function SectionHeading({ title, detail, trailing }: HeadingProps): ReactNode {
  return (
    <View className="pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      <DetailLine text={detail} />
    </View>
  );
}

export function FoldingSection({ children, ...wording }: RowWording & { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  const layout = useRowLayout();
  return (
    <Card variant="rows">
      <Touchable
        label={spoken(wording.title, wording.detail, wording.value)}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className={layout}
      >
        <RowContent {...wording} />
        <Icon icon={open ? ChevronUp : ChevronDown} tone="faint" />
      </Touchable>
      {open && <View className="gap-4 pb-3 pt-1">{children}</View>}
    </Card>
  );
}
