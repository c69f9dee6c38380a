import { CallFailure } from '@companion/client';
import { readTypedVin, suggestedNickname, whyNotSupported } from '@companion/domain';
import { Button, FlowShell, LoadingState, Notice, showToast } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { openAddedVehicle } from '@/features/maintenance';
import { useAccount, useMakerProfile } from '@/shared/app-state';
import { FailureNotice } from '@/shared/failures';
import { useOwnedVehicles } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { ALREADY_ADDED, howItWasAdded } from '../already-added';
import { DetailFields } from '../components/DetailFields';
import { SampleVins } from '../components/SampleVins';
import { VinField } from '../components/VinField';
import { VinScanner } from '../components/VinScanner';
import { WhereToLook } from '../components/WhereToLook';
import { detailsSchemaFor } from '../details-form';
import { useDecodedVin, useSaveNewVehicle } from '../queries';

export function AddVehicleScreen(): ReactNode {
  const profile = useMakerProfile();
  const { store } = useAccount();
  const [text, setText] = useState('');
  const { vin } = readTypedVin(text);
  const decoding = useDecodedVin(vin);
  const { saving, isFromThisForm } = useSaveNewVehicle();
  const owned = useOwnedVehicles().data?.find((vehicle) => vehicle.vin === vin);
  const found = decoding.data?.supported ? decoding.data : undefined;
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(detailsSchemaFor(found)),
    defaultValues: { nickname: '', odometer: '', odometerUnit: 'mi', model: '', corrections: {} },
  });
  const isUnsupported = decoding.data?.supported === false;
  const release = useLeaveGuard(formState.isDirty || (text !== '' && !isUnsupported));

  const lastSuggested = useRef('');
  useEffect(() => {
    if (!found || getValues('nickname') !== lastSuggested.current) return;
    lastSuggested.current = suggestedNickname(found);
    setValue('nickname', lastSuggested.current);
  }, [found, getValues, setValue]);

  // A duplicate opens its Hub at once, unless that would drop something typed.
  const isPlainDuplicate = saving.isIdle && !(found && formState.isDirty);
  const finishedId = saving.data || isPlainDuplicate ? owned?.id : undefined;
  const openHub = useEffectEvent((id: string) => {
    if (isPlainDuplicate) showToast(ALREADY_ADDED);
    release();
    if (owned && isFromThisForm(owned)) void openAddedVehicle(store, owned);
    else router.replace(routes.hub(id));
  });
  useEffect(() => {
    if (finishedId) openHub(finishedId);
  }, [finishedId]);

  const save = handleSubmit((typed) => vin && found && saving.mutate({ vin, decoded: found, typed }));
  const startOver = (): void => {
    saving.reset();
    setText('');
    // They were said of the vehicle that was found.
    setValue('corrections', {});
  };
  const isBusy = saving.isPending || saving.data;
  const arrived = isBusy || finishedId ? undefined : owned;
  // A call that failed no longer matters once the vehicle is here.
  const failure = arrived && saving.error instanceof CallFailure ? null : saving.error;
  const footer = (
    <>
      <FailureNotice title={arrived ? "Couldn't save" : "Couldn't add the vehicle"} error={failure} />
      <Button
        size="large"
        label={failure ? 'Retry' : arrived ? 'Continue' : 'Save'}
        disabled={!found}
        busy={isBusy}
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
        <>
          <DetailFields vin={vin} decoded={found} control={control} onSubmit={save} />
          {/* Below the fields, so that nothing moves under the owner's finger. */}
          {arrived && (
            <Notice
              tone="action"
              title="Already in your garage"
              text={`${howItWasAdded(isFromThisForm(arrived))}. What you typed is still here.`}
            />
          )}
        </>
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
