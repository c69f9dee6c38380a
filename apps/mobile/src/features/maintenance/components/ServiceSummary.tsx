import type { VehicleSchedule } from '@companion/client';
import type { ScheduleItem } from '@companion/domain';
import { Button, Card, Notice, Text } from '@companion/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addresses } from '../addresses';
import { gapHeadline, WHEN_LAST_DONE } from '../copy';
import { ItemActions } from './ItemActions';
import { ItemProgress, StatePill } from './ItemProgress';

interface Props {
  vehicleId: string;
  item: ScheduleItem;
  schedule: VehicleSchedule;
}

export function ServiceSummary({ vehicleId, item, schedule }: Props): ReactNode {
  const { serviceType } = item;
  if (!item.enabled) return <Notice silent title="Switched off" text="It is never due, and sends no reminder." />;
  const isUnknown = item.standing === 'unknown';
  return (
    <Card variant="lead" className="gap-4">
      <View className="gap-1">
        <StatePill item={item} />
        <Text variant={isUnknown ? 'heading' : 'title'}>{isUnknown ? WHEN_LAST_DONE : gapHeadline(item)}</Text>
      </View>
      {!isUnknown && <ItemProgress item={item} schedule={schedule} />}
      {!item.lastDone && (
        <Text variant="small" tone="secondary">
          {item.atLatest
            ? "The vehicle is past this interval, and has no record of it. If you can't find out when it was last done, have it checked."
            : `It has no record yet, so this counts from zero on the odometer and from ${item.byAge ? 'the start of the model year' : 'the day you added the vehicle'}.`}
        </Text>
      )}
      <View className="gap-2">
        {!item.lastDone && (
          <Button
            variant={isUnknown ? 'primary' : 'secondary'}
            label="Add its last service"
            onPress={() => router.push(addresses.pastRecord(vehicleId, serviceType))}
          />
        )}
        <ItemActions leads={!isUnknown} vehicleId={vehicleId} serviceType={serviceType} />
      </View>
    </Card>
  );
}
