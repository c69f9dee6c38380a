import type { Answers } from '@companion/client/history-import';
import type { DistanceUnit } from '@companion/domain';
import { Button, FormTextField, Sheet } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { odometerFormSchema } from '@/shared/OdometerField';

export interface OpenLine {
  line: number;
  odometer?: number | null;
  odometerUnit?: DistanceUnit;
}

interface Props {
  open: OpenLine | undefined;
  onAnswer: (answer: Answers) => void;
  onClose: () => void;
}

export function LineSheet({ open, onAnswer, onClose }: Props): ReactNode {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(odometerFormSchema),
    defaultValues: { odometer: '' },
  });
  useEffect(() => {
    if (open) reset({ odometer: String(open.odometer ?? '') });
  }, [open, reset]);

  function answer(odometer: number | null): void {
    if (open) onAnswer({ odometers: { [open.line]: odometer } });
    onClose();
  }
  const submit = handleSubmit(({ odometer }) => answer(odometer));
  return (
    <Sheet
      title="Odometer reading"
      subtitle={open && `Line ${open.line}`}
      open={open !== undefined}
      onClose={onClose}
      footer={<Button size="large" label="Use this reading" onPress={submit} />}
    >
      <FormTextField
        tabular
        control={control}
        name="odometer"
        label="Odometer"
        inputMode="numeric"
        suffix={open?.odometerUnit}
        hint={open?.odometerUnit ? undefined : "In the same unit as the file's other rows."}
        onSubmitEditing={() => submit()}
      />
      <Button variant="secondary" label="Leave this row out" onPress={() => answer(null)} />
    </Sheet>
  );
}
