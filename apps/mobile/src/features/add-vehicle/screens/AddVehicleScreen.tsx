import { readTypedVin, whyNotSupported } from '@companion/domain';
import { Button, FlowShell, LoadingState, Notice, showToast } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useMakerProfile } from '@/shared/app-state';
import { FailureNotice } from '@/shared/failures';
import { useOwnedVehicles } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { DetailFields } from '../components/DetailFields';
import { SampleVins } from '../components/SampleVins';
import { VinField } from '../components/VinField';
import { VinScanner } from '../components/VinScanner';
import { WhereToLook } from '../components/WhereToLook';
import { detailsSchemaFor } from '../details-form';
import { useDecodedVin, useSaveNewVehicle } from '../queries';

export function AddVehicleScreen(): ReactNode {
  const profile = useMakerProfile();
  const [text, setText] = useState('');
  const { vin } = readTypedVin(text);
  const decoding = useDecodedVin(vin);
  const saving = useSaveNewVehicle();
  const owned = useOwnedVehicles().data?.find((vehicle) => vehicle.vin === vin);
  const found = decoding.data?.supported ? decoding.data : undefined;
  const { control, formState, getFieldState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(detailsSchemaFor(found)),
    defaultValues: { nickname: '', odometer: '', odometerUnit: 'mi', model: '' },
  });
  const isUnsupported = decoding.data?.supported === false;
  const release = useLeaveGuard(formState.isDirty || (text !== '' && !isUnsupported));

  useEffect(() => {
    if (found && !getFieldState('nickname').isDirty) setValue('nickname', found.model ?? found.make ?? '');
  }, [found, getFieldState, setValue]);

  // A duplicate and a vehicle just saved both turn up in the garage, and either way its Hub opens.
  const openHub = useEffectEvent((id: string) => {
    showToast(saving.isIdle ? 'This vehicle is already in your garage' : 'Added to your garage');
    release();
    router.replace(routes.hub(id));
  });
  const ownedId = owned?.id;
  useEffect(() => {
    if (ownedId) openHub(ownedId);
  }, [ownedId]);

  const save = handleSubmit((details) => vin && saving.mutate({ ...details, vin }));
  const startOver = (): void => {
    saving.reset();
    setText('');
  };
  const footer = (
    <>
      <FailureNotice title="Couldn't add the vehicle" error={saving.error} />
      <Button
        size="large"
        label={saving.isError ? 'Retry' : 'Save'}
        disabled={!found}
        busy={saving.isPending}
        onPress={save}
      />
    </>
  );
  return (
    <FlowShell
      title="Add vehicle"
      progress={{ step: found ? 2 : 1, of: 2 }}
      onClose={() => goBack()}
      onBack={found && startOver}
      footer={footer}
    >
      {found && vin ? (
        <DetailFields vin={vin} decoded={found} control={control} onSubmit={save} />
      ) : (
        <>
          <VinScanner onVin={setText} />
          <VinField value={text} onChange={setText} />
          {decoding.isFetching && <LoadingState label="Looking up this VIN…" />}
          {!decoding.isFetching && (
            <FailureNotice
              title="Couldn't look up this VIN"
              error={decoding.error}
              onRetry={() => void decoding.refetch()}
            />
          )}
          {decoding.data && (
            <Notice tone="danger" title="Not supported" text={whyNotSupported(decoding.data, profile)} />
          )}
          <SampleVins onChoose={setText} />
          <WhereToLook />
        </>
      )}
    </FlowShell>
  );
}
