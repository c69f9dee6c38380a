import { formatDay, formatMileage, odometerIn, serviceTypeLabel, type OwnerRow } from '@companion/domain';
import { Notice, RowGroup, ValueRow } from '@companion/ui';
import type { ReactNode } from 'react';
import type { OwnedVehicle } from '@/shared/queries';
import { describeCost } from '../copy';

export function DealerRecord({ vehicle, record }: { vehicle: OwnedVehicle; record: OwnerRow<'record'> }): ReactNode {
  const unit = vehicle.odometerUnit;
  const facts = Object.entries({
    Date: formatDay(record.date),
    Odometer: formatMileage(odometerIn(unit, record), unit),
    'Work done': record.serviceTypes.map(serviceTypeLabel).join(', '),
    Cost: describeCost(record.costCents),
    'Where it was done': record.performedBy,
    Notes: record.notes,
  });
  return (
    <>
      <Notice
        silent
        title="Kept by the dealer"
        text="It counts for your schedule, but can't be changed here. Ask the dealer about a mistake."
      />
      <RowGroup>
        {facts.map(([label, value]) => value && <ValueRow key={label} label={label} value={value} />)}
      </RowGroup>
    </>
  );
}
