import { formatMileage } from '@companion/domain';
import { Button, ValueRow } from '@companion/ui';
import { useState, type ReactNode } from 'react';
import { OdometerSheet } from '@/features/vehicles';
import { useOdometer, type OwnedVehicle } from '@/shared/queries';

export function OdometerLine({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const odometer = useOdometer(vehicle).data;
  const [updating, setUpdating] = useState(false);
  return (
    <>
      <ValueRow
        tabular
        label="Odometer"
        value={odometer ? formatMileage(odometer.value, odometer.unit) : '…'}
        trailing={
          <Button
            variant="secondary"
            label="Update"
            spokenLabel={`Update odometer of ${vehicle.nickname}`}
            onPress={() => setUpdating(true)}
          />
        }
      />
      <OdometerSheet vehicle={updating ? vehicle : null} onClose={() => setUpdating(false)} />
    </>
  );
}
