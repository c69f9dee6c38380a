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

export type KeepPhoto = (photo: PreparedPhoto) => Promise<unknown>;

export interface PhotoIntake {
  /** `room` is how many more photos fit. A function is for photos that come from elsewhere, such as our own camera. */
  add(source: 'camera' | 'gallery' | (() => Promise<PhotoChoice>), room: number, keep: KeepPhoto): void;
  busy: boolean;
  outcome: IntakeOutcome | undefined;
  error: unknown;
  /** After a failure that left photos unsaved, goes on with them. */
  retry: (() => void) | undefined;
}

/** Photos on their way in. Each leaves `waiting` only once it is kept, so a full disk loses none. */
class PhotoBatch {
  readonly waiting: (string | PreparedPhoto)[] = [];
  readonly #choose: () => Promise<PhotoChoice>;
  readonly #keep: KeepPhoto;
  #outcome: IntakeOutcome | undefined;

  constructor(choose: () => Promise<PhotoChoice>, keep: KeepPhoto) {
    this.#choose = choose;
    this.#keep = keep;
  }

  async run(): Promise<IntakeOutcome> {
    const outcome = (this.#outcome ??= await this.#start());
    for (let next = this.waiting[0]; next; next = this.waiting[0]) {
      try {
        const photo = typeof next === 'string' ? await preparePhoto(next) : next;
        this.waiting[0] = photo;
        await this.#keep(photo);
        outcome.kept += 1;
      } catch (error) {
        if (!(error instanceof UnreadablePhotoError)) throw error;
        outcome.unreadable += 1;
      }
      this.waiting.shift();
    }
    return outcome;
  }

  async #start(): Promise<IntakeOutcome> {
    const choice = await this.#choose();
    const { uris, leftOut } = choice.outcome === 'chosen' ? choice : { uris: [], leftOut: 0 };
    this.waiting.push(...uris);
    return { denied: choice.outcome === 'denied', kept: 0, leftOut, unreadable: 0 };
  }
}

/** Takes or picks photos, resizes each, and hands it to `keep` before the next is read. */
export function usePhotoIntake(): PhotoIntake {
  const {
    mutate,
    isPending,
    data,
    error,
    variables: batch,
  } = useMutation({ mutationFn: (next: PhotoBatch) => next.run() });
  return {
    add(source, room, keep) {
      const sources = { camera: takePhoto, gallery: () => pickPhotos(room) };
      mutate(new PhotoBatch(typeof source === 'function' ? source : sources[source], keep));
    },
    busy: isPending,
    outcome: data,
    error,
    // The batch changes in place, so only the error tells React to look at it again.
    retry: error && batch?.waiting.length ? () => mutate(batch) : undefined,
  };
}
