import { changedFields, driverEntity, type Fields } from '@companion/domain';
import { FlowShell, FormTextField, SectionHeading, showToast, Text } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormOpener } from '@/shared/FormOpener';
import { useDriver } from '@/shared/queries';
import { goBack } from '@/shared/routes';
import { SaveFooter } from '@/shared/SaveFooter';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { useSaveDriver } from '../queries';

const TITLE = 'Driver information';

function DriverForm({ opened }: { opened: Fields<'driver'> }): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(driverEntity.schema),
    defaultValues: opened,
  });
  const saving = useSaveDriver();
  const release = useLeaveGuard(formState.isDirty);
  const onSuccess = (): void => {
    showToast('Driver information saved');
    release();
    goBack();
  };
  const save = handleSubmit((driver) => saving.mutate(changedFields(opened, driver), { onSuccess }));
  return (
    <FlowShell title={TITLE} onClose={() => goBack()} footer={<SaveFooter saving={saving} onSave={save} />}>
      <Text tone="secondary">
        Your name and phone appear on the Roadside screen, ready to read out, and in accident reports.
      </Text>
      <FormTextField control={control} name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <FormTextField control={control} name="phone" label="Phone" autoComplete="tel" inputMode="tel" />
      <SectionHeading title="Second roadside number" detail="Such as your motor club's or insurer's" />
      <FormTextField optional control={control} name="ownRoadsideName" label="Provider" autoCapitalize="words" />
      <FormTextField optional control={control} name="ownRoadsideNumber" label="Provider's phone" inputMode="tel" />
    </FlowShell>
  );
}

export function DriverScreen(): ReactNode {
  return (
    <FormOpener title={TITLE} query={useDriver()}>
      {(opened) => <DriverForm opened={opened} />}
    </FormOpener>
  );
}
