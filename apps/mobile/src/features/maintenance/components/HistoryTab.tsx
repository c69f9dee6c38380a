import type { HistoryFilter, HistoryRecord, YearTotal } from '@companion/client';
import { formatCents } from '@companion/domain';
import { Button, EmptyState, SectionHeading, Text, useListPadding } from '@companion/ui';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SyncSign } from '@/features/sync-status';
import { Loaded } from '@/shared/failures';
import { pullToRefresh } from '@/shared/pull-to-refresh';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { useHistory, useRecordedServices, type HistoryView } from '../queries';
import { HistoryHeader } from './HistoryHeader';
import { RecordRow } from './RecordRow';

type Line = HistoryRecord | YearTotal;

function underYearHeadings({ records, totals }: HistoryView): Line[] {
  return totals.flatMap((total) => {
    const ofYear = records.filter(({ date }) => date.startsWith(total.year));
    return ofYear.length > 0 ? [total, ...ofYear] : [];
  });
}

function YearHeading({ year, cents }: YearTotal): ReactNode {
  const spent = cents > 0 && (
    <Text tabular variant="small" weight="medium" tone="secondary">
      {formatCents(cents)}
    </Text>
  );
  return (
    <View className="py-2">
      <SectionHeading title={year} trailing={spent} />
    </View>
  );
}

function NoRecords({ vehicleId }: { vehicleId: string }): ReactNode {
  return (
    <ScrollView refreshControl={pullToRefresh} contentContainerStyle={[useListPadding(), { flexGrow: 1 }]}>
      <EmptyState
        icon={NotebookText}
        title="No records yet"
        text="Add each service as it's done. It keeps the schedule right, and shows a buyer how the vehicle was cared for."
        action={{ label: 'Add first record', icon: Plus, onPress: () => router.push(routes.record(vehicleId)) }}
      >
        <Button
          size="large"
          variant="secondary"
          icon={FileDown}
          label="Import"
          onPress={() => router.push(routes.importHistory(vehicleId))}
        />
      </EmptyState>
      <SyncSign />
    </ScrollView>
  );
}

/** Renders nothing. It has the first page ready for when the owner turns to History. */
export function HistoryReadAhead({ vehicleId }: { vehicleId: string }): null {
  useHistory(vehicleId, {});
  useRecordedServices(vehicleId);
  return null;
}

export function HistoryTab({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const [filter, setFilter] = useState<HistoryFilter>({});
  const applied = useDeferredValue(filter);
  const history = useHistory(vehicle.id, applied);
  const padding = useListPadding();
  const isWholeHistory = !applied.search && !applied.serviceType && !history.isPlaceholderData;
  if (isWholeHistory && history.data?.records.length === 0) return <NoRecords vehicleId={vehicle.id} />;

  const nothingFound = (
    <EmptyState icon={SearchX} tone="neutral" title="No records match" text="Try fewer words, or another service.">
      <Button variant="secondary" label="Show all records" onPress={() => setFilter({})} />
    </EmptyState>
  );
  return (
    <Loaded query={history} what="the history">
      {(view) => (
        <FlashList
          data={underYearHeadings(view)}
          keyExtractor={(line) => ('id' in line ? line.id : line.year)}
          getItemType={(line) => ('id' in line ? 'record' : 'year')}
          renderItem={({ item }) =>
            'id' in item ? <RecordRow vehicle={vehicle} record={item} /> : <YearHeading {...item} />
          }
          ListHeaderComponent={
            <HistoryHeader vehicleId={vehicle.id} totals={view.totals} filter={filter} onFilter={setFilter} />
          }
          ListEmptyComponent={nothingFound}
          ListFooterComponent={SyncSign}
          refreshControl={pullToRefresh}
          onEndReached={() => {
            if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
          }}
          onEndReachedThreshold={2}
          // A new record must show at the top, and not be scrolled past to keep the old ones in place.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={padding}
        />
      )}
    </Loaded>
  );
}
