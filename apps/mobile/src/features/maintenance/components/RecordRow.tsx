import type { HistoryRecord } from '@companion/client';
import { describeMoment, serviceTypeLabel } from '@companion/domain';
import { Card, IconCircle, Pill, spoken, Text } from '@companion/ui';
import { replaceEqualDeep } from '@tanstack/react-query';
import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { counted } from '@/shared/wording';
import { describeCost } from '../copy';
import { serviceIcon } from '../service-icons';

const FROM_DEALER = 'From the dealer';

function Row({ vehicle, record }: { vehicle: OwnedVehicle; record: HistoryRecord }): ReactNode {
  const services = record.serviceTypes.map(serviceTypeLabel).join(', ');
  const cost = describeCost(record.costCents);
  const when = describeMoment(record, vehicle.odometerUnit);
  const details = [record.performedBy, record.notes].filter(Boolean).join(' · ');
  const source = record.source === 'dealer' ? FROM_DEALER : undefined;
  const receipts = record.receipts > 0 ? counted(record.receipts, 'receipt') : undefined;
  return (
    <View className="pb-2">
      <Card
        label={spoken(services, cost, when, details, source, receipts)}
        onPress={() => router.push(routes.record(vehicle.id, { recordId: record.id }))}
        className="flex-row gap-3"
      >
        <IconCircle icon={serviceIcon(record.serviceTypes[0])} />
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text weight="semibold" excerpt={3} className="shrink grow basis-32">
              {services}
            </Text>
            {cost && (
              <Text tabular weight="medium">
                {cost}
              </Text>
            )}
          </View>
          <Text variant="small" tone="secondary">
            {when}
          </Text>
          {details ? (
            <Text variant="small" tone="faint" excerpt={1}>
              {details}
            </Text>
          ) : null}
          {(source ?? receipts) && (
            <View className="flex-row flex-wrap gap-2 pt-2">
              {source && <Pill tone="action" label={source} />}
              {receipts && <Pill icon={Paperclip} label={receipts} />}
            </View>
          )}
        </View>
      </Card>
    </View>
  );
}

// Reading the list again makes every record anew, though few have changed.
export const RecordRow = memo(Row, (before, after) => replaceEqualDeep(before, after) === before);
