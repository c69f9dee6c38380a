import { formatNearness, kmBetween, type Dealer, type DistanceUnit } from '@companion/domain';
import { Button, Divider, Pill, Text, useAnnouncement, useCramped } from '@companion/ui';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAP_OVERLAP, PinMap } from '@/device/map';
import type { FoundDealers } from '../use-dealer-search';
import { DealerRow } from './DealerRow';
import { DealerSheet } from './DealerSheet';

const ROWS_AT_FIRST = 6;

export interface DealerChoice {
  /** Marked in the list and offered no choose action. */
  chosenId?: string | null;
  /** "Preferred", "In your report". */
  chosenLabel?: string;
  /** With these two, the details sheet has a choose action. It calls back once the sheet has closed. */
  chooseLabel?: string;
  onChoose?: (dealer: Dealer) => void;
}

interface Props extends DealerChoice {
  found: FoundDealers;
  title: string;
  unit: DistanceUnit;
  now: Date;
  callFirst: boolean;
}

/** The map over the list. A pin and its row are selected together, and either opens the details. */
export function DealerResults({ found, title, unit, now, callFirst, ...choice }: Props): ReactNode {
  const { chosenId, chosenLabel = 'Chosen', chooseLabel, onChoose } = choice;
  const [showsAll, setShowsAll] = useState(false);
  // The dealer itself, so that its sheet stays open even if it drops off the list at closing time.
  const [selected, setSelected] = useState<Dealer | null>(null);
  const [detailsOpen, setDetailsOpen] = useState(false);
  const cramped = useCramped();
  useAnnouncement(title);

  const dealers = showsAll ? found.dealers : found.dealers.slice(0, ROWS_AT_FIRST);
  const distanceTo = (dealer: Dealer): string => formatNearness(kmBetween(found.origin, dealer), unit);
  const labelOf = (dealer: Dealer | null): string | undefined => (dealer?.id === chosenId ? chosenLabel : undefined);
  function select(id: string): void {
    setSelected(dealers.find((dealer) => dealer.id === id) ?? null);
    setDetailsOpen(true);
  }

  return (
    <View className="overflow-hidden rounded-lead border border-outline bg-card">
      <PinMap origin={found.origin} pins={dealers} selectedId={selected?.id ?? null} onSelect={select} unit={unit} />
      <View
        className="-mx-px rounded-t-lead border border-b-0 border-outline bg-card p-2"
        style={{ marginTop: -MAP_OVERLAP }}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-2 pb-1 pt-2">
          <Text level={2} weight="semibold" className="shrink">
            {title}
          </Text>
          {dealers.some(({ sample }) => sample) && <Pill tone="caution" label="Sample dealers" />}
        </View>
        {dealers.map((dealer, index) => (
          <Fragment key={dealer.id}>
            {index > 0 && (
              <View className={cramped ? 'mx-2' : 'ml-13 mr-2'}>
                <Divider />
              </View>
            )}
            <DealerRow
              {...{ dealer, now }}
              number={index + 1}
              distance={distanceTo(dealer)}
              selected={dealer.id === selected?.id}
              chosenLabel={labelOf(dealer)}
              onPress={() => select(dealer.id)}
            />
          </Fragment>
        ))}
        {dealers.length < found.dealers.length && (
          <Button
            variant="quiet"
            label={`Show ${found.dealers.length - dealers.length} more`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
      <DealerSheet
        {...{ now, callFirst }}
        dealer={detailsOpen ? selected : null}
        subtitle={selected ? `${distanceTo(selected)} away in a straight line` : undefined}
        chosenLabel={labelOf(selected)}
        action={chooseLabel && onChoose && !labelOf(selected) ? { label: chooseLabel, run: onChoose } : undefined}
        onClose={() => setDetailsOpen(false)}
      />
    </View>
  );
}
