import type { YearTotal } from '@companion/client';
import { formatCents, formatCount } from '@companion/domain';
import { classes, Text } from '@companion/ui';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

const MOST_YEARS = 20;
const TALLEST_BAR = 72;
const SHORTEST_BAR = 3;

/** Oldest first, with the years between that had no record. */
function yearByYear(totals: YearTotal[]): { year: number; cents: number }[] {
  const spent = new Map(totals.map(({ year, cents }) => [Number(year), cents]));
  const last = Math.max(...spent.keys());
  const first = Math.min(...[...spent.keys()].filter((year) => year > last - MOST_YEARS));
  return Array.from({ length: last - first + 1 }, (_, at) => ({ year: first + at, cents: spent.get(first + at) ?? 0 }));
}

/** Nothing until there are two years to compare. With more than fit, it opens at the latest and scrolls back. */
export function CostChart({ totals }: { totals: YearTotal[] }): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const years = totals.length > 1 ? yearByYear(totals) : [];
  const highest = Math.max(0, ...years.map(({ cents }) => cents));
  if (highest === 0) return null;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      role="group"
      aria-label="Cost by year"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={{ flexGrow: 1, alignItems: 'flex-end', gap: 8 }}
    >
      {years.map(({ year, cents }, position) => (
        <View
          key={year}
          accessible
          role="img"
          aria-label={`${year}: ${formatCents(cents)}`}
          className="min-w-12 grow items-center gap-1"
        >
          <Text tabular variant="caption" tone="secondary">
            {`$${formatCount(Math.round(cents / 100))}`}
          </Text>
          <View
            className={classes('w-8 rounded-t-lg', position === years.length - 1 ? 'bg-action' : 'bg-accent/50')}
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
