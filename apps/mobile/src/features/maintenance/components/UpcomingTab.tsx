import type { VehicleSchedule } from '@companion/client';
import { groupSchedule, serviceTypeLabel, type ScheduleItem } from '@companion/domain';
import { Button, ListRow, RowGroup, SectionHeading, Text } from '@companion/ui';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { SyncSign } from '@/features/sync-status';
import type { OwnedVehicle } from '@/shared/queries';
import { addresses } from '../addresses';
import { describeInterval, SOURCE_NOTES, WHEN_LAST_DONE } from '../copy';
import { serviceIcon } from '../service-icons';
import { ItemCard } from './ItemCard';
import { OdometerCard } from './OdometerCard';
import { ReminderOffer } from './ReminderOffer';

const NOT_KNOWN = "It's not known when these are due, so each is worth having checked.";

function rowDetail(item: ScheduleItem): string {
  return item.enabled ? WHEN_LAST_DONE : describeInterval(item.interval, item.unit);
}

export function UpcomingTab({ vehicle, schedule }: { vehicle: OwnedVehicle; schedule: VehicleSchedule }): ReactNode {
  const { attention, unknown, later, off } = groupSchedule(schedule.items);

  const cards = (items: ScheduleItem[]): ReactNode =>
    items.map((item) => <ItemCard key={item.serviceType} vehicleId={vehicle.id} item={item} schedule={schedule} />);

  const rows = (items: ScheduleItem[]): ReactNode => (
    <RowGroup>
      {items.map((item) => (
        <ListRow
          key={item.serviceType}
          icon={serviceIcon(item.serviceType)}
          tone="neutral"
          title={serviceTypeLabel(item.serviceType)}
          detail={rowDetail(item)}
          onPress={() => router.push(addresses.service(vehicle.id, item.serviceType))}
        />
      ))}
    </RowGroup>
  );

  return (
    <>
      <OdometerCard vehicle={vehicle} schedule={schedule} />
      {attention.length > 0 && <SectionHeading title="Needs attention" />}
      {cards(attention)}
      {unknown.length > 0 && (
        <>
          <SectionHeading title="No record yet" detail={NOT_KNOWN} />
          <Button
            variant="tinted"
            label="Catch up in a minute"
            onPress={() => router.push(addresses.catchUp(vehicle.id))}
          />
          {rows(unknown)}
        </>
      )}
      {later.length > 0 && <SectionHeading title="Coming up" />}
      {cards(later)}
      {attention.length + later.length > 0 && <ReminderOffer />}
      {off.length > 0 && (
        <>
          <SectionHeading title="Switched off" />
          {rows(off)}
        </>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label="Track another service"
        onPress={() => router.push(addresses.interval(vehicle.id))}
      />
      <Text variant="small" tone="secondary">
        {SOURCE_NOTES[schedule.source]}
      </Text>
      <SyncSign />
    </>
  );
}
