import type { YearTotal } from '@companion/client';
import { formatCents } from '@companion/domain';
import { classes, Text, useTextScale } from '@companion/ui';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

const MOST_YEARS = 20;
const TALLEST_BAR = 72;
const SHORTEST_BAR = 3;
const NARROWEST_COLUMN = 38;

/** At most five characters, so that eight years fit side by side. */
function shortDollars(cents: number): string {
  const dollars = Math.round(cents / 100);
  if (dollars < 1_000) return `$${dollars}`;
  return `$${dollars < 9_950 ? (dollars / 1_000).toFixed(1) : Math.round(dollars / 1_000)}k`;
}

/** Oldest first, with the years between that had no record. */
function yearByYear(totals: YearTotal[]): { year: number; cents: number }[] {
  const spent = new Map(totals.map(({ year, cents }) => [Number(year), cents]));
  const last = Math.max(...spent.keys());
  const first = Math.min(...[...spent.keys()].filter((year) => year > last - MOST_YEARS));
  return Array.from({ length: last - first + 1 }, (_, at) => ({ year: first + at, cents: spent.get(first + at) ?? 0 }));
}

/** Nothing until there are two years to compare. With more than fit, it opens at the latest and scrolls by whole years. */
export function CostChart({ totals }: { totals: YearTotal[] }): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);
  const narrowest = NARROWEST_COLUMN * useTextScale();
  const years = totals.length > 1 ? yearByYear(totals) : [];
  const highest = Math.max(0, ...years.map(({ cents }) => cents));
  if (highest === 0) return null;
  const column = Math.max(narrowest, width / Math.max(1, Math.min(years.length, Math.floor(width / narrowest))));
  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      role="group"
      aria-label="Cost by year"
      persistentScrollbar
      snapToInterval={column}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={{ alignItems: 'flex-end' }}
    >
      {years.map(({ year, cents }, position) => (
        <View
          key={year}
          accessible
          role="img"
          aria-label={`${year}: ${formatCents(cents)}`}
          className="items-center gap-1"
          style={{ width: column }}
        >
          <Text tabular variant="caption" tone="secondary">
            {shortDollars(cents)}
          </Text>
          <View
            className={classes('w-7 rounded-t-lg', position === years.length - 1 ? 'bg-action' : 'bg-accent/50')}
            style={{ height: Math.max(SHORTEST_BAR, (TALLEST_BAR * cents) / highest) }}
          />
          <Text tabular variant="caption" tone="faint">
            {year}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}
