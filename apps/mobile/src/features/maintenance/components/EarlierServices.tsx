import { readHistoryPage } from '@companion/client';
import { capitalized, formatRecordDate, formatRecordMileage, type ScheduleItem } from '@companion/domain';
import { ListRow, RowGroup, SectionHeading } from '@companion/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { routes } from '@/shared/routes';
import { useLocalQuery } from '@/shared/use-local-query';
import { describeCost } from '../copy';

const MOST_SHOWN = 5;

/** The times before the last one that this service was done. History has the rest. */
export function EarlierServices({ vehicleId, item }: { vehicleId: string; item: ScheduleItem }): ReactNode {
  const { serviceType, lastDone, unit } = item;
  const page = useLocalQuery({
    key: ['records of a service', vehicleId, serviceType],
    watch: ['record', 'reading'],
    read: (store) => readHistoryPage(store, vehicleId, { serviceType }),
  }).data;
  const earlier = page?.records.filter(({ id }) => id !== lastDone?.recordId).slice(0, MOST_SHOWN);
  if (!earlier?.length) return null;
  return (
    <>
      <SectionHeading title="Earlier services" />
      <RowGroup>
        {earlier.map((record) => (
          <ListRow
            key={record.id}
            title={capitalized(formatRecordDate(record))}
            detail={[formatRecordMileage(record, unit), record.performedBy].filter(Boolean).join(' · ')}
            value={describeCost(record.costCents)}
            onPress={() => router.push(routes.record(vehicleId, { recordId: record.id }))}
          />
        ))}
      </RowGroup>
    </>
  );
}
