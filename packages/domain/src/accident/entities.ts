import { z } from 'zod';
import { instantSchema } from '../basics/calendar-day.ts';
import { optionalCoordinateFields, photoFields, textOfAtMost } from '../basics/fields.ts';
import { defineEntity } from '../sync/define-entity.ts';

export const accidentReportEntity = defineEntity({
  label: 'Accident report',
  parent: 'vehicle',
  schema: z.object({
    occurredAt: instantSchema,
    ...optionalCoordinateFields,
    locationText: textOfAtMost(300).default(''),
    description: textOfAtMost(10_000).default(''),
    otherParty: z
      .object({
        name: textOfAtMost(100).default(''),
        insurer: textOfAtMost(100).default(''),
        plate: textOfAtMost(20).default(''),
      })
      .prefault({}),
    /** Null until the owner answers. */
    injuries: z.boolean().nullable().default(null),
    status: z.enum(['draft', 'complete']).default('draft'),
  }),
  together: [['lat', 'lng']],
  maxPerParent: 200,
});

export const accidentPhotoEntity = defineEntity({
  label: 'Accident photo',
  parent: 'accidentReport',
  schema: z.object({ ...photoFields, caption: textOfAtMost(200).default('') }),
  hasFile: true,
  maxPerParent: 20,
});
