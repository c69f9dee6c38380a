import type { HistoryFilter, YearTotal } from '@companion/client';
import { formatCents, serviceTypeLabel } from '@companion/domain';
import { Button, ButtonRow, Card, Chip, Text, TextField, useCramped } from '@companion/ui';
import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { routes } from '@/shared/routes';
import { counted } from '@/shared/wording';
import { useRecordedServices } from '../queries';
import { CostChart } from './CostChart';

const MOST_FILTERS = 30;

interface Props {
  vehicleId: string;
  totals: YearTotal[];
  filter: HistoryFilter;
  onFilter: (filter: HistoryFilter) => void;
}

function ServiceFilter({ vehicleId, filter, onFilter }: Omit<Props, 'totals'>): ReactNode {
  const services = useRecordedServices(vehicleId)?.slice(0, MOST_FILTERS) ?? [];
  if (services.length < 2 && !filter.serviceType) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter by service"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      {[undefined, ...services].map((serviceType) => (
        <Chip
          key={serviceType ?? ''}
          role="radio"
          label={serviceType ? serviceTypeLabel(serviceType) : 'All'}
          selected={serviceType === filter.serviceType}
          onPress={() => onFilter({ ...filter, serviceType })}
        />
      ))}
    </ScrollView>
  );
}

function Totals({ vehicleId, totals, filter }: Omit<Props, 'onFilter'>): ReactNode {
  const sum = (figure: 'records' | 'cents'): number => totals.reduce((total, year) => total + year[figure], 0);
  const records = counted(sum('records'), 'record');
  // While the owner types, the results need the room above the keyboard.
  if (filter.search) {
    return (
      <Text role="status" variant="small" tone="secondary">
        {`${records} found, ${formatCents(sum('cents'))} in all`}
      </Text>
    );
  }
  return (
    <Card variant="lead" className="gap-4">
      <View>
        <Text variant="label">Total spent</Text>
        <Text tabular variant="title">
          {formatCents(sum('cents'))}
        </Text>
        <Text variant="small" tone="secondary">
          {filter.serviceType
            ? `${records} with ${serviceTypeLabel(filter.serviceType)}, each at its whole cost`
            : `${records} since ${totals.at(-1)?.year}`}
        </Text>
      </View>
      <CostChart totals={totals} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={FileDown}
          label="Import"
          onPress={() => router.push(routes.importHistory(vehicleId))}
        />
        <Button
          variant="secondary"
          icon={FileUp}
          label="Export"
          onPress={() => router.push(routes.exportHistory(vehicleId))}
        />
      </ButtonRow>
    </Card>
  );
}

export function HistoryHeader({ vehicleId, totals, filter, onFilter }: Props): ReactNode {
  return (
    <View className="gap-3">
      <TextField
        hideLabel
        label="Search records"
        placeholder={useCramped() ? 'Search' : 'Service, shop, year, mileage or cost'}
        icon={Search}
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={100}
        value={filter.search ?? ''}
        onChangeText={(search) => onFilter({ ...filter, search })}
      />
      <ServiceFilter vehicleId={vehicleId} filter={filter} onFilter={onFilter} />
      {totals.length > 0 && <Totals vehicleId={vehicleId} totals={totals} filter={filter} />}
    </View>
  );
}
