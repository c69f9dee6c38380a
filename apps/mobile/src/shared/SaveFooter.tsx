import { Button } from '@companion/ui';
import type { ReactNode } from 'react';
import { FailureNotice } from './failures';

interface Props {
  saving: { isPending: boolean; error: unknown };
  onSave: () => void;
}

/** A form's Save button, under the reason why the last try failed. */
export function SaveFooter({ saving, onSave }: Props): ReactNode {
  return (
    <>
      <FailureNotice title="Couldn't save" error={saving.error} />
      <Button size="large" label="Save" busy={saving.isPending} onPress={onSave} />
    </>
  );
}
