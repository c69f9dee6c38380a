import { useMutation } from '@tanstack/react-query';
import {
  pickPhotos,
  preparePhoto,
  takePhoto,
  UnreadablePhotoError,
  type PhotoChoice,
  type PreparedPhoto,
} from '@/device/photos';

export interface IntakeOutcome {
  denied: boolean;
  kept: number;
  /** Past the limit. */
  leftOut: number;
  unreadable: number;
}

export interface PhotoIntake {
  /** `room` is how many more photos fit. A function is for photos that come from elsewhere, such as our own camera. */
  add(source: 'camera' | 'gallery' | (() => Promise<PhotoChoice>), room: number, keep: KeepPhoto): void;
  busy: boolean;
  outcome: IntakeOutcome | undefined;
  error: unknown;
}

export type KeepPhoto = (photo: PreparedPhoto) => Promise<unknown>;

async function keepEach(choice: PhotoChoice, keep: KeepPhoto): Promise<IntakeOutcome> {
  const outcome = { denied: choice.outcome === 'denied', kept: 0, leftOut: 0, unreadable: 0 };
  if (choice.outcome !== 'chosen') return outcome;
  for (const uri of choice.uris) {
    try {
      await keep(await preparePhoto(uri));
      outcome.kept += 1;
    } catch (error) {
      if (!(error instanceof UnreadablePhotoError)) throw error;
      outcome.unreadable += 1;
    }
  }
  return { ...outcome, leftOut: choice.leftOut };
}

/** Takes or picks photos, resizes each, and hands it to `keep` before the next is read. */
export function usePhotoIntake(): PhotoIntake {
  const intake = useMutation({
    async mutationFn([source, room, keep]: Parameters<PhotoIntake['add']>) {
      const sources = { camera: takePhoto, gallery: () => pickPhotos(room) };
      return keepEach(await (typeof source === 'function' ? source : sources[source])(), keep);
    },
  });
  return { add: (...how) => intake.mutate(how), busy: intake.isPending, outcome: intake.data, error: intake.error };
}
