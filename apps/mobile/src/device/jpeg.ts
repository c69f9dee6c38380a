import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { UnreadablePhotoError, type JpegSettings, type PixelSize } from './jpeg-types';
import { deleteIfPresent } from './temporary-files';

async function encode<Content>(
  uri: string,
  { longEdge, quality }: JpegSettings,
  read: (file: File) => Promise<Content>,
): Promise<PixelSize & Content> {
  // Bounds at load time turn the picture upright without ever holding it at full size.
  const context = ImageManipulator.manipulate(uri, { maxWidth: longEdge, maxHeight: longEdge });
  let image, saved;
  try {
    image = await context.renderAsync().catch((cause) => Promise.reject(new UnreadablePhotoError(cause)));
    saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { width: saved.width, height: saved.height, ...(await read(new File(saved.uri))) };
  } finally {
    image?.release();
    context.release();
    if (saved) deleteIfPresent(new File(saved.uri));
  }
}

export function jpegBytes(uri: string, settings: JpegSettings): Promise<PixelSize & { bytes: Uint8Array }> {
  return encode(uri, settings, async (file) => ({ bytes: await file.bytes() }));
}

export function jpegDataUri(uri: string, settings: JpegSettings): Promise<PixelSize & { dataUri: string }> {
  return encode(uri, settings, async (file) => ({ dataUri: `data:image/jpeg;base64,${await file.base64()}` }));
}
