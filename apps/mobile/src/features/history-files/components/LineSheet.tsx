import type { Answers } from '@companion/client/history-import';
import { typedOdometerSchema, type DistanceUnit } from '@companion/domain';
import { Button, FormTextField, Sheet } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

export interface OpenLine {
  line: number;
  odometer?: number | null;
  odometerUnit?: DistanceUnit;
}

const lineFormSchema = z.object({ odometer: typedOdometerSchema });

function LineForm({ open, onDone }: { open: OpenLine; onDone: (odometer: number | null) => void }): ReactNode {
  const defaultValues = { odometer: String(open.odometer ?? '') };
  const { control, handleSubmit } = useForm({ resolver: zodResolver(lineFormSchema), defaultValues });
  const submit = handleSubmit(({ odometer }) => onDone(odometer));
  return (
    <>
      <FormTextField
        tabular
        control={control}
        name="odometer"
        label="Odometer"
        inputMode="numeric"
        suffix={open.odometerUnit}
        hint={open.odometerUnit ? undefined : "In the same unit as the file's other rows."}
        onSubmitEditing={() => submit()}
      />
      <Button size="large" label="Use this reading" onPress={submit} />
      <Button variant="quiet" label="Leave this row out" onPress={() => onDone(null)} />
    </>
  );
}

interface Props {
  open: OpenLine | undefined;
  onAnswer: (answer: Answers) => void;
  onClose: () => void;
}

export function LineSheet({ open, onAnswer, onClose }: Props): ReactNode {
  return (
    <Sheet title="Odometer reading" subtitle={open && `Line ${open.line}`} open={open !== undefined} onClose={onClose}>
      {open && (
        <LineForm
          open={open}
          onDone={(odometer) => {
            onAnswer({ odometers: { [open.line]: odometer } });
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
