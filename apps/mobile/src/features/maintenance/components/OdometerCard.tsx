import type { VehicleSchedule } from '@companion/client';
import { formatDay, formatMileage, odometerIn } from '@companion/domain';
import { Button, Card, Notice, ValueRow } from '@companion/ui';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { OdometerSheet } from '@/features/vehicles';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';

/** The figure that the schedule goes by, and the offer to fix a record that disagrees with it. */
export function OdometerCard({ vehicle, schedule }: { vehicle: OwnedVehicle; schedule: VehicleSchedule }): ReactNode {
  const [updating, setUpdating] = useState(false);
  const { value, unit, date } = schedule.odometer;
  const [tooHigh] = schedule.recordsAboveOdometer;
  return (
    <>
      <Card variant="rows">
        <ValueRow
          tabular
          label="Odometer"
          value={formatMileage(value, unit)}
          detail={date ? `As of ${formatDay(date)}` : undefined}
          trailing={
            <Button
              variant="secondary"
              label="Update"
              spokenLabel="Update odometer"
              onPress={() => setUpdating(true)}
            />
          }
        />
      </Card>
      {tooHigh && (
        <Notice
          tone="caution"
          title="A record is above the odometer"
          text={`The record of ${formatDay(tooHigh.date)} says ${formatMileage(odometerIn(unit, tooHigh), unit)}. Until you fix it, the schedule goes by the odometer.`}
          action={{
            label: 'Fix record',
            onPress: () => router.push(routes.record(vehicle.id, { recordId: tooHigh.id })),
          }}
        />
      )}
      <OdometerSheet vehicle={updating ? vehicle : null} onClose={() => setUpdating(false)} />
    </>
  );
}
