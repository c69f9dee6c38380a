import { formatInstant, roadsideRequestEntity } from '@companion/domain';
import { FormTextField, ListRow, RowGroup, SectionHeading, Sheet, showToast } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { SaveFooter } from '@/shared/SaveFooter';
import { HELP } from '../copy';
import { useLoggedRequests, useNoteRequest, type LoggedRequest } from '../queries';

const notesFormSchema = roadsideRequestEntity.schema.pick({ reference: true }).extend({
  minutes: z
    .string()
    .trim()
    .regex(/^\d{0,3}$/, 'Enter the minutes as a number, such as 45.'),
});

function arrivalText({ arrivalAt }: LoggedRequest): string | undefined {
  return arrivalAt ? `Expected ${formatInstant(arrivalAt)}` : undefined;
}

/** Closing saves too, since a tap beside the keypad must not lose what the agent said. */
function NotesSheet({ request, onClosed }: { request: LoggedRequest; onClosed: () => void }): ReactNode {
  const [open, setOpen] = useState(true);
  const note = useNoteRequest(request.id);
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({
    resolver: zodResolver(notesFormSchema),
    defaultValues: { reference: request.reference, minutes: '' },
  });
  const submit = handleSubmit(({ reference, minutes }) => {
    const arrivalAt = minutes ? new Date(new Date().getTime() + Number(minutes) * 60_000).toISOString() : undefined;
    const onSuccess = (): void => {
      setOpen(false);
      if (isDirty) showToast('Saved with your request');
    };
    note.mutate({ reference, arrivalAt }, { onSuccess });
  });
  return (
    <Sheet
      title="What the agent said"
      open={open}
      onClose={note.isError ? () => setOpen(false) : submit}
      onClosed={onClosed}
      footer={<SaveFooter saving={note} onSave={submit} />}
    >
      <FormTextField optional control={control} name="reference" label="Reference number" autoCapitalize="characters" />
      <FormTextField
        optional
        control={control}
        name="minutes"
        label="Arrives in"
        suffix="min"
        inputMode="numeric"
        hint={arrivalText(request)}
      />
    </Sheet>
  );
}

interface Props {
  vehicleId: string | null;
  /** The request whose notes are open. */
  openId: string | null;
  onOpen: (id: string | null) => void;
}

export function RequestLog({ vehicleId, openId, onOpen }: Props): ReactNode {
  const requests = useLoggedRequests(vehicleId).data ?? [];
  const opened = requests.find(({ id }) => id === openId);
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeading title="Your requests" />
      <RowGroup>
        {requests.map((request) => (
          <ListRow
            key={request.id}
            icon={HELP[request.type].icon}
            title={HELP[request.type].title}
            detail={[
              formatInstant(request.createdAt),
              request.landmark,
              request.reference && `Reference ${request.reference}`,
              arrivalText(request),
            ]
              .filter(Boolean)
              .join('\n')}
            onPress={() => onOpen(request.id)}
          />
        ))}
      </RowGroup>
      {opened && <NotesSheet key={opened.id} request={opened} onClosed={() => onOpen(null)} />}
    </>
  );
}
