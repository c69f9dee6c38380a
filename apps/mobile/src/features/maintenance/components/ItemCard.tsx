import type { VehicleSchedule } from '@companion/client';
import { serviceTypeLabel, type ScheduleItem } from '@companion/domain';
import { Card, IconCircle, spoken, Text, Touchable, useCramped } from '@companion/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addresses } from '../addresses';
import { describeDue, describeForecast, gapHeadline, STATE_LOOKS } from '../copy';
import { serviceIcon } from '../service-icons';
import { ItemActions } from './ItemActions';
import { ItemProgress, StatePill } from './ItemProgress';

interface Props {
  vehicleId: string;
  item: ScheduleItem;
  schedule: VehicleSchedule;
}

/** An item that is not yet due keeps its actions on its own screen. */
export function ItemCard({ vehicleId, item, schedule }: Props): ReactNode {
  const { serviceType, standing: state } = item;
  const [name, gap] = [serviceTypeLabel(serviceType), item.atLatest ? 'No record yet' : gapHeadline(item)];
  const cramped = useCramped();
  const forecast = describeForecast(item, schedule.pace, schedule.today);
  return (
    <Card className="gap-4">
      <Touchable
        label={spoken(name, gap, STATE_LOOKS[state].label, describeDue(item), forecast)}
        onPress={() => router.push(addresses.service(vehicleId, serviceType))}
        className="gap-3"
      >
        <View className="flex-row items-center gap-3">
          {!cramped && (
            <IconCircle icon={serviceIcon(serviceType)} tone={state === 'ok' ? 'action' : STATE_LOOKS[state].tone} />
          )}
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View className="shrink">
              <Text weight="semibold">{name}</Text>
              <Text variant="small" tone="secondary">
                {gap}
              </Text>
            </View>
            <StatePill item={item} />
          </View>
        </View>
        <ItemProgress item={item} schedule={schedule} />
      </Touchable>
      {state !== 'ok' && <ItemActions vehicleId={vehicleId} serviceType={serviceType} />}
    </Card>
  );
}
