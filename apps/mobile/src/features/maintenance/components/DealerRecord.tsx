import { formatDay, formatMileage, odometerIn, formatServices, type OwnerRow } from '@companion/domain';
import { Notice, RowGroup, ValueRow } from '@companion/ui';
import type { ReactNode } from 'react';
import { useSetAside } from '@/features/vehicles';
import { FailureNotice } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { describeCost } from '../copy';

export function DealerRecord({ vehicle, record }: { vehicle: OwnedVehicle; record: OwnerRow<'record'> }): ReactNode {
  const unit = vehicle.odometerUnit;
  const { isAside, switching } = useSetAside(vehicle, record);
  const facts = Object.entries({
    Date: formatDay(record.date),
    Odometer: `${formatMileage(odometerIn(unit, record), unit)}${isAside ? ', not counted' : ''}`,
    'Work done': formatServices(record.serviceTypes),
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
      {isAside !== undefined && (
        <Notice
          silent
          tone={isAside ? 'caution' : 'neutral'}
          title={isAside ? 'This figure is set aside' : 'Is the odometer figure wrong?'}
          text={
            isAside
              ? 'The work still counts, at a figure estimated from your readings. If the dealer corrects theirs, it counts again.'
              : 'Set it aside, and the odometer and the schedule go by your own readings. You can undo this.'
          }
          action={{
            label: isAside ? 'Count it again' : 'Set the figure aside',
            onPress: () => switching.mutate(!isAside),
          }}
        />
      )}
      <FailureNotice title="Couldn't save" error={switching.error} />
    </>
  );
}
