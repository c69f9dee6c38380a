import { Notice } from '@companion/ui';
import type { ReactNode } from 'react';
import { useSyncProgress } from '@/shared/queries';
import { counted } from '@/shared/wording';

/** Nothing, unless this release is too old for the server or for some of the owner's entries. */
export function UpdateNotice(): ReactNode {
  const progress = useSyncProgress().data;
  if (progress?.mustUpdate) {
    return (
      <Notice
        tone="caution"
        title="Update the app to sync"
        text="This version can no longer sync. You can keep using it: what you enter stays on this phone, and is sent after the update."
      />
    );
  }
  if (!progress?.notUnderstood) return null;
  return (
    <Notice
      tone="caution"
      title="Update the app to see everything"
      text={`${counted(progress.notUnderstood, 'item')} from a newer version can't be shown in full here, so what you see may be incomplete. Nothing is lost.`}
    />
  );
}
