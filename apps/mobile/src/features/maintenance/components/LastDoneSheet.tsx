import type { VehicleSchedule } from '@companion/client';
import {
  completeMoment,
  momentFormSchema,
  serviceTypeLabel,
  type KnownPast,
  type Remembered,
  type TypedMoment,
} from '@companion/domain';
import { Button, Chip, Labelled, Sheet } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useAccount } from '@/shared/app-state';
import { confirmRecord } from '@/shared/confirm-odometer';
import { FailureNotice } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { askToDiscard } from '@/shared/use-leave-guard';
import { MomentFields, typedMomentOf } from './MomentFields';

const UNTYPED: TypedMoment = { dateKind: 'day', date: '', month: '', odometer: '' };

interface Props {
  vehicle: OwnedVehicle;
  schedule: VehicleSchedule;
  past: KnownPast;
  serviceType: string;
  given: Remembered | undefined;
  /** What was typed for other services, by its wording. One visit often covers several. */
  others: Map<string, Remembered>;
  onAnswer: (answer: Remembered) => void;
  onClosed: () => void;
}

/** Asks for the date or the mileage of one service. */
export function LastDoneSheet({
  vehicle,
  schedule,
  past,
  serviceType,
  given,
  others,
  onAnswer,
  onClosed,
}: Props): ReactNode {
  const { store } = useAccount();
  const [isOpen, setIsOpen] = useState(true);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(momentFormSchema(schedule.today)),
    defaultValues: given ? typedMomentOf(given) : UNTYPED,
  });
  const { isDirty } = formState;

  function answer(remembered: Remembered): void {
    onAnswer(remembered);
    setIsOpen(false);
  }

  const checking = useMutation({
    async mutationFn(remembered: Remembered) {
      const moment = completeMoment(remembered, past);
      if (moment && (await confirmRecord(store, vehicle, moment))) answer(remembered);
    },
  });

  async function close(): Promise<void> {
    if (!isDirty || (await askToDiscard())) setIsOpen(false);
  }

  const done = handleSubmit(({ remembered }) => checking.mutate(remembered));
  return (
    <Sheet
      open={isOpen}
      title={serviceTypeLabel(serviceType)}
      subtitle="A month, a day or the mileage is enough."
      onClose={() => void close()}
      onClosed={onClosed}
      footer={<Button size="large" label="Use this" busy={checking.isPending} onPress={done} />}
    >
      {others.size > 0 && (
        <Labelled label="At the same visit as another service">
          <View className="flex-row flex-wrap gap-2">
            {[...others].map(([label, remembered]) => (
              <Chip key={label} label={label} onPress={() => answer(remembered)} />
            ))}
          </View>
        </Labelled>
      )}
      <MomentFields
        control={control}
        modelYear={vehicle.year}
        latestDay={schedule.today}
        latest={schedule.odometer}
        complete={(typed) => completeMoment(typed, past)}
      />
      <FailureNotice title="Couldn't check it" error={checking.error} />
    </Sheet>
  );
}
