import { changedFields, insurancePolicyEntity, type Fields } from '@companion/domain';
import { FlowShell, FormTextField, showToast } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { DayPicker } from '@/device/date-picker';
import { FormOpener } from '@/shared/FormOpener';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { SaveFooter } from '@/shared/SaveFooter';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { useInsurance, useSavePolicy } from '../queries';

const TITLE = 'Insurance policy';

const DATES = [
  { name: 'startDate', label: 'Start date' },
  { name: 'endDate', label: 'End date' },
] as const;

function PolicyForm({ vehicle, opened }: { vehicle: OwnedVehicle; opened: Fields<'insurancePolicy'> }): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(insurancePolicyEntity.schema),
    defaultValues: opened,
  });
  const saving = useSavePolicy(vehicle.id);
  const release = useLeaveGuard(formState.isDirty);
  const close = (): void => goBack(routes.insurance(vehicle.id));
  const onSuccess = (): void => {
    showToast('Policy saved');
    release();
    close();
  };
  const save = handleSubmit((policy) => saving.mutate(changedFields(opened, policy), { onSuccess }));
  return (
    <FlowShell
      title={TITLE}
      subtitle={vehicle.nickname}
      onClose={close}
      footer={<SaveFooter saving={saving} onSave={save} />}
    >
      <FormTextField control={control} name="insurer" label="Insurer" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="policyNumber"
        label="Policy number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {DATES.map(({ name, label }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DayPicker
              optional
              label={label}
              value={field.value ?? null}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </FlowShell>
  );
}

function OpenPolicy({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  return (
    <FormOpener title={TITLE} query={useInsurance(vehicle.id)}>
      {({ policy }) => <PolicyForm vehicle={vehicle} opened={insurancePolicyEntity.schema.parse(policy ?? {})} />}
    </FormOpener>
  );
}

export function PolicyFormScreen(): ReactNode {
  return <VehicleRoute forForm>{(vehicle) => <OpenPolicy vehicle={vehicle} />}</VehicleRoute>;
}
