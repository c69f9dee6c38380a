import { formatDay, formatMileage, typedOdometerSchema } from '@companion/domain';
import { Sheet } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { OdometerField } from '@/shared/OdometerField';
import { useOdometer, type OwnedVehicle } from '@/shared/queries';
import { SaveFooter } from '@/shared/SaveFooter';
import { useSaveOdometer } from '../queries';

const readingFormSchema = z.object({ odometer: typedOdometerSchema });

function ReadingForm({ vehicle, onSaved }: { vehicle: OwnedVehicle; onSaved: () => void }): ReactNode {
  const latest = useOdometer(vehicle).data;
  const save = useSaveOdometer(vehicle);
  const form = useForm({ resolver: zodResolver(readingFormSchema), defaultValues: { odometer: '' } });
  const submit = form.handleSubmit(({ odometer }) =>
    save.mutate(odometer, { onSuccess: (saved) => saved && onSaved() }),
  );
  const hint = latest?.date
    ? `Latest: ${formatMileage(latest.value, latest.unit)} on ${formatDay(latest.date)}`
    : undefined;
  return (
    <>
      <OdometerField
        autoFocus
        control={form.control}
        unit={vehicle.odometerUnit}
        hint={hint}
        onSubmitEditing={() => submit()}
      />
      <SaveFooter saving={save} onSave={submit} />
    </>
  );
}

/** Open for as long as it is given a vehicle. */
export function OdometerSheet({ vehicle, onClose }: { vehicle: OwnedVehicle | null; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Update odometer" subtitle={vehicle?.nickname} open={vehicle !== null} onClose={onClose}>
      {vehicle && <ReadingForm vehicle={vehicle} onSaved={onClose} />}
    </Sheet>
  );
}
