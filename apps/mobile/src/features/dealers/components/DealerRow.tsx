import { openingStatus, type Dealer } from '@companion/domain';
import { classes, Pill, spoken, Text, Touchable, useCramped } from '@companion/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PinBadge } from '@/device/map';
import { openingWords } from '../copy';
import { OpeningLine } from './OpeningLine';

interface Props {
  dealer: Dealer;
  number: number;
  distance: string;
  now: Date;
  selected: boolean;
  chosenLabel?: string;
  onPress: () => void;
}

export function DealerRow({ dealer, number, distance, now, selected, chosenLabel, onPress }: Props): ReactNode {
  const status = openingStatus(dealer, now);
  const cramped = useCramped();
  const certified = dealer.certifiedRepair ? 'Certified repair' : undefined;
  return (
    <Touchable
      label={spoken(`${number}`, dealer.name, distance, dealer.address, openingWords(status), chosenLabel, certified)}
      aria-current={selected}
      onPress={onPress}
      className={classes(
        'items-start rounded-control px-2 py-3',
        cramped ? 'gap-1' : 'flex-row gap-3',
        selected && 'bg-inset',
      )}
    >
      <PinBadge number={number} selected={selected} />
      <View className="shrink grow gap-0.5 self-stretch">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text weight="semibold" className={classes('shrink grow', cramped ? 'basis-full' : 'basis-32')}>
            {dealer.name}
          </Text>
          <Text tabular variant="small" weight="semibold" tone="secondary">
            {distance}
          </Text>
        </View>
        <Text variant="small" tone="secondary">
          {dealer.address}
        </Text>
        <OpeningLine status={status} />
        {(chosenLabel || certified) && (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {chosenLabel ? <Pill solid icon={Check} tone="action" label={chosenLabel} /> : null}
            {certified ? <Pill icon={BadgeCheck} tone="action" label={certified} /> : null}
          </View>
        )}
      </View>
    </Touchable>
  );
}
