import * as ImagePicker from 'expo-image-picker';
import { openGallery } from './gallery';
import { jpegBytes, jpegDataUri } from './jpeg';
import { UnreadablePhotoError, type PixelSize } from './jpeg-types';
import { discardTemporaryFile } from './temporary-files';

export { UnreadablePhotoError };

export type PhotoChoice =
  /** `leftOut` counts those past the limit, which not every picker enforces. */
  { outcome: 'chosen'; uris: string[]; leftOut: number } | { outcome: 'cancelled' | 'denied' };

export type PreparedPhoto = PixelSize & { bytes: Uint8Array };

let lastJob: Promise<unknown> = Promise.resolve();

/** One picture is decoded at a time, so that twenty at once cannot use up the memory. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = lastJob.then(job);
  lastJob = result.catch(() => {});
  return result;
}

function urisOf({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

function choiceOf(uris: string[], limit: number): PhotoChoice {
  if (uris.length === 0) return { outcome: 'cancelled' };
  const extra = uris.splice(limit);
  extra.forEach((uri) => discardTemporaryFile(uri));
  return { outcome: 'chosen', uris, leftOut: extra.length };
}

/** Opens the system's camera. */
export async function takePhoto(): Promise<PhotoChoice> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { outcome: 'denied' };
  return choiceOf(urisOf(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })), 1);
}

/** The system's picker hands over only what is picked, so it needs no permission and is never denied. */
export async function pickPhotos(limit: number): Promise<PhotoChoice> {
  return choiceOf(await openGallery(limit), limit);
}

/** Makes a newly chosen picture an upright JPEG to keep, and deletes the camera's or picker's copy at `uri`. */
export async function preparePhoto(uri: string): Promise<PreparedPhoto> {
  try {
    const photo = await inTurn(() => jpegBytes(uri, { longEdge: 2048, quality: 0.8 }));
    discardTemporaryFile(uri);
    return photo;
  } catch (error) {
    // After any other fault, such as a full disk, the copy stays for another try.
    if (error instanceof UnreadablePhotoError) discardTemporaryFile(uri);
    throw error;
  }
}

/** A smaller, base64 copy of a stored photo, for a PDF or a thumbnail. */
export function scaledPhoto(uri: string, longEdge: number): Promise<PixelSize & { dataUri: string }> {
  return inTurn(() => jpegDataUri(uri, { longEdge, quality: 0.7 }));
}
