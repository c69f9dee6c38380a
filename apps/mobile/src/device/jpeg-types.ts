export interface JpegSettings {
  /** In pixels. A smaller picture is not enlarged. */
  longEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** Its message is written for the owner. */
export class UnreadablePhotoError extends Error {
  override name = 'UnreadablePhotoError';

  constructor(cause: unknown) {
    super("This picture couldn't be read. Choose another one, or take a new photo.", { cause });
  }
}
