import { formatMileage } from '@companion/domain';
import { Button, Sheet } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { latestReadingHint, OdometerField, odometerFormSchema } from '@/shared/OdometerField';
import { useOdometer, type OwnedVehicle } from '@/shared/queries';
import { SaveFooter } from '@/shared/SaveFooter';
import { useReadingRequest, useSaveOdometer } from '../odometer-queries';

interface Props {
  vehicle: OwnedVehicle;
  open: boolean;
  onClose: () => void;
  onClosed: () => void;
}

function ReadingSheet({ vehicle, ...sheet }: Props): ReactNode {
  const latest = useOdometer(vehicle).data;
  const { forecast } = useReadingRequest(vehicle);
  const save = useSaveOdometer(vehicle);
  const form = useForm({ resolver: zodResolver(odometerFormSchema), defaultValues: { odometer: '' } });
  const submit = form.handleSubmit(({ odometer }) =>
    save.mutate(odometer, { onSuccess: (saved) => saved && sheet.onClose() }),
  );
  const hint = latest && latestReadingHint(latest);
  return (
    <Sheet
      title="Update odometer"
      subtitle={vehicle.nickname}
      {...sheet}
      footer={<SaveFooter saving={save} onSave={submit} />}
    >
      <OdometerField
        autoFocus
        control={form.control}
        unit={vehicle.odometerUnit}
        hint={hint}
        onSubmitEditing={() => submit()}
      />
      {forecast !== null && (
        <Button
          variant="secondary"
          label={`Fill in ${formatMileage(forecast, vehicle.odometerUnit)}`}
          detail="A forecast from your usual pace"
          onPress={() => form.setValue('odometer', String(forecast), { shouldValidate: true })}
        />
      )}
    </Sheet>
  );
}

/** Open for as long as it is given a vehicle. Each opening starts with an empty field. */
export function OdometerSheet({ vehicle, onClose }: { vehicle: OwnedVehicle | null; onClose: () => void }): ReactNode {
  const [shown, setShown] = useState(vehicle);
  // A pull must not change the unit beside a figure that is being typed.
  if (vehicle && vehicle.id !== shown?.id) setShown(vehicle);
  return (
    shown && <ReadingSheet vehicle={shown} open={vehicle !== null} onClose={onClose} onClosed={() => setShown(null)} />
  );
}
