import { logLines, type LogLine, type OdometerLog } from '@companion/client';
import { formatMileage, formatRecordDate, formatServices } from '@companion/domain';
import { Card, classes, Divider, ListRow, Pill, Screen, SectionHeading, spoken, useListPadding } from '@companion/ui';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/shared/failures';
import { pullToRefresh } from '@/shared/pull-to-refresh';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { OdometerChart } from '../components/OdometerChart';
import { OdometerLine } from '../components/OdometerLine';
import { useOdometerLog } from '../odometer-queries';

const NOT_COUNTED = 'Not counted';

function sourceOf({ record }: LogLine): string {
  if (!record) return 'Your reading';
  return record.source === 'dealer' ? "Dealer's record" : formatServices(record.serviceTypes);
}

type RowProps = { vehicle: OwnedVehicle; line: LogLine; isFirst: boolean; isLast: boolean };

/** The rows together draw one card, which a list that recycles them cannot put around them. */
function LogRow({ vehicle, line, isFirst, isLast }: RowProps): ReactNode {
  const { id, record, counts } = line;
  const figure = formatMileage(line.figure, vehicle.odometerUnit);
  const detail = `${formatRecordDate(record ?? line)} · ${sourceOf(line)}`;
  const address = record ? routes.record(vehicle.id, { recordId: id }) : routes.reading(vehicle.id, id);
  const ends = classes(isFirst && 'rounded-t-card border-t', isLast && 'rounded-b-card border-b');
  return (
    <View className={classes('border-x border-outline bg-card px-4', ends)}>
      {!isFirst && <Divider />}
      <ListRow
        icon={record ? Wrench : Gauge}
        tone={counts ? (record ? 'neutral' : 'action') : 'caution'}
        title={figure}
        detail={detail}
        label={spoken(figure, detail, counts ? undefined : NOT_COUNTED)}
        trailing={counts ? undefined : <Pill tone="caution" label={NOT_COUNTED} />}
        onPress={() => router.push(address)}
      />
    </View>
  );
}

function Log({ vehicle, log }: { vehicle: OwnedVehicle; log: OdometerLog }): ReactNode {
  const lines = logLines(log, vehicle.odometerUnit);
  const header = (
    <View className="gap-4 pb-3">
      <Card variant="rows">
        <OdometerLine detailed vehicle={vehicle} />
      </Card>
      <OdometerChart lines={lines} unit={vehicle.odometerUnit} />
      {lines.length > 0 && <SectionHeading title="Readings" detail="Tap one to correct it." />}
    </View>
  );
  return (
    <FlashList
      data={lines}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <LogRow vehicle={vehicle} line={item} isFirst={index === 0} isLast={index === lines.length - 1} />
      )}
      ListHeaderComponent={header}
      refreshControl={pullToRefresh}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListPadding()}
    />
  );
}

function Odometer({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  return (
    <Screen scroll={false} label={vehicle.nickname} title="Odometer" onBack={() => goBack(routes.hub(vehicle.id))}>
      <Loaded query={useOdometerLog(vehicle)} what="the readings">
        {(log) => <Log vehicle={vehicle} log={log} />}
      </Loaded>
    </Screen>
  );
}

export function OdometerScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <Odometer vehicle={vehicle} />}</VehicleRoute>;
}
