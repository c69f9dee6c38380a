import { z } from 'zod';
import { labelled, unshown } from '../sync/field-labels.ts';
import { formatInstant, instantSchema } from './calendar-day.ts';
import { formatCount } from './distance.ts';

export const rowIdSchema = z.uuid();

/** Free text from an owner. It is stored as typed. */
export function textOfAtMost(characters: number): z.ZodString {
  return z.string().max(characters, `Use ${formatCount(characters)} characters or fewer.`);
}

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** To about a meter. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** For a row whose position may be unknown. */
export const optionalCoordinateFields = {
  lat: labelled('Position', coordinatesSchema.shape.lat.nullable().default(null), (lat, row) =>
    formatCoordinates({ lat, lng: Number(row.lng) }),
  ),
  lng: unshown(coordinatesSchema.shape.lng.nullable().default(null)),
};

export const phoneNumberSchema = textOfAtMost(30).regex(
  /^\+?[ ().-]*(?:\d[ ().-]*){3,15}$/,
  'Enter a phone number, such as 313-555-0142.',
);

export const optionalPhoneNumberSchema = z.literal('').or(phoneNumberSchema);

export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;

/** What every photo's row says about its file. */
export const photoFields = {
  sha256: unshown(z.string().regex(/^[0-9a-f]{64}$/)),
  sizeBytes: unshown(z.int().min(1).max(MAX_PHOTO_BYTES, 'This photo is too large.')),
  width: unshown(z.int().min(1).max(20_000)),
  height: unshown(z.int().min(1).max(20_000)),
  takenAt: labelled('Taken', instantSchema, formatInstant),
};
