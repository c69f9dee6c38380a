import { odometerOf, relabelled } from '@companion/client';
import {
  changedFields,
  describeVehicle,
  typedOdometerSchema,
  vehicleEntity,
  type CurrentOdometer,
  type DistanceUnit,
} from '@companion/domain';
import { askToChoose, FlowShell, FormTextField, Segments } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '@/shared/app-state';
import { FormOpener } from '@/shared/FormOpener';
import { OdometerField, UNIT_CHOICES } from '@/shared/OdometerField';
import { useOdometer, type OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { SaveFooter } from '@/shared/SaveFooter';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { unitQuestion } from '../copy';
import { logOf } from '../odometer-queries';
import { useSaveVehicle } from '../queries';

const TITLE = 'Edit vehicle';

const editFormSchema = vehicleEntity.schema
  .pick({ nickname: true, trim: true, plate: true, color: true })
  .extend({ odometer: typedOdometerSchema });

function EditForm({ vehicle, opened }: { vehicle: OwnedVehicle; opened: CurrentOdometer }): ReactNode {
  const [shown, setShown] = useState({ before: opened, relabel: false });
  const { nickname, trim, plate, color } = vehicle;
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(editFormSchema),
    defaultValues: { nickname, trim: trim ?? '', plate, color, odometer: String(opened.value) },
  });
  const { store } = useAccount();
  const save = useSaveVehicle(vehicle);
  const unit = shown.before.unit;
  const release = useLeaveGuard(formState.isDirty || unit !== opened.unit);
  const close = (): void => goBack(routes.hub(vehicle.id));

  async function askHowToSwitch(next: DistanceUnit): Promise<typeof shown | null> {
    const log = await logOf(store, vehicle);
    const results = { convert: odometerOf(log, next), relabel: odometerOf(relabelled(log, vehicle, next), next) };
    const way = await askToChoose(unitQuestion(odometerOf(log, opened.unit), results));
    return way && { before: results[way], relabel: way === 'relabel' };
  }

  async function switchUnit(next: DistanceUnit): Promise<void> {
    if (next === unit) return;
    const answer = next === opened.unit ? { before: opened, relabel: false } : await askHowToSwitch(next);
    if (!answer) return;
    setShown(answer);
    const { value } = answer.before;
    // A figure that the owner typed is already what they mean.
    if (getValues('odometer') === String(shown.before.value))
      setValue('odometer', String(value), { shouldDirty: true });
  }

  const submit = handleSubmit(({ odometer, ...details }) => {
    const changed = changedFields(vehicle, { ...details, trim: details.trim?.trim() || null, odometerUnit: unit });
    const onSuccess = (saved: boolean): void => {
      if (!saved) return;
      release();
      close();
    };
    save.mutate({ ...shown, changed, odometer }, { onSuccess });
  });

  const footer = <SaveFooter saving={save} onSave={submit} />;
  return (
    <FlowShell title={TITLE} subtitle={describeVehicle(vehicle)} onClose={close} footer={footer}>
      <FormTextField control={control} name="nickname" label="Nickname" autoCapitalize="words" />
      <OdometerField control={control} unit={unit} />
      <Segments label="Odometer unit" options={UNIT_CHOICES} value={unit} onChange={switchUnit} />
      <FormTextField optional control={control} name="trim" label="Trim" autoCapitalize="words" />
      <FormTextField
        optional
        control={control}
        name="plate"
        label="License plate"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        optional
        control={control}
        name="color"
        label="Color"
        hint="The plate and color help a tow driver find you."
        autoCapitalize="words"
      />
    </FlowShell>
  );
}

function EditVehicle({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  return (
    <FormOpener title={TITLE} query={useOdometer(vehicle)}>
      {(opened) => <EditForm vehicle={vehicle} opened={opened} />}
    </FormOpener>
  );
}

export function EditVehicleScreen(): ReactNode {
  return <VehicleRoute forForm>{(vehicle) => <EditVehicle vehicle={vehicle} />}</VehicleRoute>;
}
