import type { VehicleSchedule } from '@companion/client';
import { formatMileage, formatRecordDate, odometerIn } from '@companion/domain';
import { Notice, RowGroup } from '@companion/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OdometerLine, ReadingsLink } from '@/features/vehicles';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';

/** The figure that the schedule goes by, and the offer to fix a record that disagrees with it. */
export function OdometerCard({ vehicle, schedule }: { vehicle: OwnedVehicle; schedule: VehicleSchedule }): ReactNode {
  const { unit } = schedule.odometer;
  const [tooHigh] = schedule.recordsAboveOdometer;
  return (
    <>
      <RowGroup>
        <OdometerLine detailed vehicle={vehicle} />
        <ReadingsLink vehicle={vehicle} />
      </RowGroup>
      {tooHigh && (
        <Notice
          tone="caution"
          title="A record is above the odometer"
          text={`The record of ${formatRecordDate(tooHigh)} says ${formatMileage(odometerIn(unit, tooHigh), unit)}. Until you fix it, the schedule goes by an estimate.`}
          action={{
            label: 'Fix record',
            onPress: () => router.push(routes.record(vehicle.id, { recordId: tooHigh.id })),
          }}
        />
      )}
    </>
  );
}
