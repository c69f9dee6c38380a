import {
  changedFields,
  correctionsSchema,
  describeVehicle,
  MAX_DETAIL,
  suggestedNickname,
  vehicleEntity,
  type Fields,
} from '@companion/domain';
import { ChoiceChips, FlowShell, FormTextField, showToast } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useAccount } from '@/shared/app-state';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { SaveFooter } from '@/shared/SaveFooter';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { DetailChoices } from '../components/DetailChoices';

const formSchema = vehicleEntity.schema.pick({ make: true, model: true }).extend({ details: correctionsSchema });

function DetailsForm({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const { store } = useAccount();
  const { id, powertrain, engine, body, drive } = vehicle;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { make: vehicle.make, model: vehicle.model, details: { powertrain, engine, body, drive } },
  });
  const make = useController({ control, name: 'make' }).field;
  const details = useController({ control, name: 'details' }).field;
  const release = useLeaveGuard(formState.isDirty);
  const close = (): void => goBack(routes.hub(id));
  const saving = useMutation({
    mutationFn: (changed: Partial<Fields<'vehicle'>>) => store.edit((editor) => editor.update('vehicle', id, changed)),
  });

  const submit = handleSubmit(({ details: corrected, ...name }) => {
    const followsModel = vehicle.nickname === suggestedNickname(vehicle);
    const nickname = followsModel ? suggestedNickname(name).slice(0, MAX_DETAIL) : vehicle.nickname;
    const onSuccess = (): void => {
      release();
      close();
      showToast('Details saved');
    };
    saving.mutate(changedFields(vehicle, { ...name, ...corrected, nickname }), { onSuccess });
  });

  const footer = <SaveFooter saving={{ ...saving, isPending: saving.isPending || saving.isSuccess }} onSave={submit} />;
  return (
    <FlowShell title="Vehicle details" subtitle={describeVehicle(vehicle)} onClose={close} footer={footer}>
      {vehicle.possibleMakes.length > 1 && (
        <ChoiceChips
          label="Make"
          options={vehicle.possibleMakes.map((value) => ({ value, label: value }))}
          value={make.value}
          onChange={make.onChange}
        />
      )}
      {vehicle.modelFromOwner && (
        <FormTextField
          control={control}
          name="model"
          label="Model"
          hint="Recalls, manuals and the maker's schedule follow a change once you are online."
          maxLength={MAX_DETAIL}
          autoCapitalize="words"
        />
      )}
      <DetailChoices
        details={details.value}
        onCorrect={(correction) => details.onChange({ ...details.value, ...correction })}
      />
    </FlowShell>
  );
}

export function DetailsScreen(): ReactNode {
  return <VehicleRoute forForm>{(vehicle) => <DetailsForm vehicle={vehicle} />}</VehicleRoute>;
}
