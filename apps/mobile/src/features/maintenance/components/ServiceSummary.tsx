import type { VehicleSchedule } from '@companion/client';
import { scheduleGroup, type ScheduleItem } from '@companion/domain';
import { Button, Card, Notice, Pill, Text } from '@companion/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addresses } from '../addresses';
import { describeDue, gapHeadline, WHEN_LAST_DONE } from '../copy';
import { ItemActions } from './ItemActions';
import { ItemProgress, StatePill } from './ItemProgress';

interface Props {
  vehicleId: string;
  item: ScheduleItem;
  schedule: VehicleSchedule;
}

export function ServiceSummary({ vehicleId, item, schedule }: Props): ReactNode {
  const { serviceType } = item;
  const group = scheduleGroup(item);
  if (group === 'off') return <Notice silent title="Switched off" text="It is never due, and sends no reminder." />;
  if (group !== 'unrecorded') {
    return (
      <Card variant="lead" className="gap-4">
        <View className="gap-1">
          <StatePill item={item} />
          <Text variant="title">{gapHeadline(item)}</Text>
        </View>
        <ItemProgress item={item} schedule={schedule} />
        <ItemActions leads vehicleId={vehicleId} serviceType={serviceType} />
      </Card>
    );
  }
  return (
    <Card variant="lead" className="gap-4">
      <View className="gap-1">
        <Pill label="No record yet" />
        <Text variant="heading">{WHEN_LAST_DONE}</Text>
        <Text variant="small" tone="secondary">
          {item.state === 'overdue'
            ? "It counts as overdue until it has a record. If you can't find out, it is safest to have it done."
            : `${describeDue(item)}. Until it has a record, that is counted from zero on the odometer and the day you added the vehicle.`}
        </Text>
      </View>
      <View className="gap-2">
        <Button
          label="Add its last service"
          onPress={() => router.push(addresses.pastRecord(vehicleId, serviceType))}
        />
        <ItemActions vehicleId={vehicleId} serviceType={serviceType} />
      </View>
    </Card>
  );
}
