import { ACCIDENT_LIMITS, SHOT_TITLES } from '@companion/domain';
import { Sheet, TextField } from '@companion/ui';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/shared/app-state';
import { FailureNotice } from '@/shared/failures';
import { DeletePhotoButton } from '@/shared/photos/DeletePhotoButton';
import { FullPhoto } from '@/shared/photos/PhotoImage';
import type { ReportPhoto } from '../queries';
import type { Draft } from '../use-draft';

interface Props {
  draft: Draft;
  /** Without one, the sheet is closed. */
  photo: ReportPhoto | undefined;
  onClose: () => void;
}

export function PhotoSheet({ draft, photo, onClose }: Props): ReactNode {
  const { store } = useAccount();
  // The stored caption catches up only at a pause in the typing.
  const [typed, setTyped] = useState<Record<string, string>>({});
  function close(): void {
    onClose();
    // A failure shows in the report's footer, with Retry.
    draft.save().catch(() => undefined);
  }
  return (
    <Sheet title={photo ? SHOT_TITLES[photo.shot] : ''} open={photo !== undefined} onClose={close}>
      {photo && (
        <>
          <FullPhoto photo={photo} label={photo.caption || SHOT_TITLES[photo.shot]} />
          <TextField
            optional
            label="Caption"
            maxLength={ACCIDENT_LIMITS.line}
            value={typed[photo.id] ?? photo.caption}
            onChangeText={(caption) => {
              setTyped({ ...typed, [photo.id]: caption });
              draft.setCaption(photo.id, caption);
            }}
          />
          <FailureNotice title="Couldn't save the caption" error={draft.failure} />
          <DeletePhotoButton onDelete={() => store.edit((editor) => editor.remove(photo.id))} />
        </>
      )}
    </Sheet>
  );
}
