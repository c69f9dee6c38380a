import { z } from 'zod';
import { instantSchema } from '../basics/calendar-day.ts';
import { optionalCoordinateFields, textOfAtMost } from '../basics/fields.ts';
import { defineEntity } from '../sync/define-entity.ts';

export const helpTypeSchema = z.enum(['tow', 'lockout', 'jump', 'tire', 'fuel']);
export type HelpType = z.infer<typeof helpTypeSchema>;

export const roadsideRequestEntity = defineEntity({
  label: 'Roadside request',
  parent: 'vehicle',
  schema: z.object({
    type: helpTypeSchema,
    ...optionalCoordinateFields,
    landmark: textOfAtMost(200).default(''),
    createdAt: instantSchema,
    /** What the agent gave, as the owner noted it. */
    reference: textOfAtMost(60).default(''),
    arrivalAt: instantSchema.nullable().default(null),
  }),
  together: [['lat', 'lng']],
  maxPerParent: 1_000,
});
