import { UnreadablePhotoError, type JpegSettings, type PixelSize } from './jpeg-types';

// The manipulator's web version encodes every picture as a PNG first, which a canvas alone does not need.
async function draw(uri: string, longEdge: number): Promise<HTMLCanvasElement> {
  const image = new Image();
  await new Promise((loaded, failed) => {
    image.onload = loaded;
    image.onerror = (cause) => failed(new UnreadablePhotoError(cause));
    image.src = uri;
  });
  const scale = Math.min(1, longEdge / Math.max(image.naturalWidth, image.naturalHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.naturalWidth * scale));
  canvas.height = Math.max(1, Math.round(image.naturalHeight * scale));
  const context = canvas.getContext('2d')!;
  // JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export async function jpegBytes(uri: string, settings: JpegSettings): Promise<PixelSize & { bytes: Uint8Array }> {
  const canvas = await draw(uri, settings.longEdge);
  const blob = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', settings.quality));
  if (!blob) throw new UnreadablePhotoError('The browser made no JPEG.');
  return { width: canvas.width, height: canvas.height, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

export async function jpegDataUri(uri: string, settings: JpegSettings): Promise<PixelSize & { dataUri: string }> {
  const canvas = await draw(uri, settings.longEdge);
  return { width: canvas.width, height: canvas.height, dataUri: canvas.toDataURL('image/jpeg', settings.quality) };
}
