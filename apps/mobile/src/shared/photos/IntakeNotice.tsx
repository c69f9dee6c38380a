import { Notice, useAnnouncement } from '@companion/ui';
import type { ReactNode } from 'react';
import { FailureNotice } from '../failures';
import { openSettingsOrTell } from '../open-settings';
import { counted } from '../wording';
import type { PhotoIntake } from './use-photo-intake';

/** Announces the photos that were added, and says what kept any out. */
export function IntakeNotice({ intake, limit }: { intake: PhotoIntake; limit: number }): ReactNode {
  const { outcome, error } = intake;
  useAnnouncement(outcome?.kept ? `Added ${counted(outcome.kept, 'photo')}` : undefined);
  if (!outcome) return <FailureNotice title="Couldn't save the photo" error={error} onRetry={intake.retry} />;
  if (outcome.denied) {
    return (
      <Notice
        tone="caution"
        title="Camera access is off"
        text="The app needs the camera to take this photo. Allow it in Settings, or choose a photo that you already have."
        action={{ label: 'Open Settings', onPress: () => void openSettingsOrTell() }}
      />
    );
  }
  const reasons = [
    outcome.leftOut > 0 && `${counted(outcome.leftOut, 'photo')} didn't fit: the limit is ${limit}.`,
    outcome.unreadable > 0 && `${counted(outcome.unreadable, 'image')} couldn't be read.`,
  ].filter(Boolean);
  if (reasons.length === 0) return null;
  return <Notice tone="caution" title={`Kept ${counted(outcome.kept, 'photo')}`} text={reasons.join(' ')} />;
}
