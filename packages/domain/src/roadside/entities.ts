import { z } from 'zod';
import { formatInstant, instantSchema } from '../basics/calendar-day.ts';
import { optionalCoordinateFields, textOfAtMost } from '../basics/fields.ts';
import { defineEntity } from '../sync/define-entity.ts';
import { labelled } from '../sync/field-labels.ts';

export const helpTypeSchema = z.enum(['tow', 'lockout', 'jump', 'tire', 'fuel']);
export type HelpType = z.infer<typeof helpTypeSchema>;

export const HELP_TYPE_LABELS: Record<HelpType, string> = {
  tow: 'Tow',
  lockout: 'Lockout',
  jump: 'Jump start',
  tire: 'Tire change',
  fuel: 'Fuel',
};

export const roadsideRequestEntity = defineEntity({
  label: 'Roadside request',
  parent: 'vehicle',
  schema: z.object({
    type: labelled('Help needed', helpTypeSchema, (type) => HELP_TYPE_LABELS[type]),
    ...optionalCoordinateFields,
    landmark: labelled('Landmark', textOfAtMost(200).default('')),
    createdAt: labelled('Called', instantSchema, formatInstant),
    /** What the agent gave, as the owner noted it. */
    reference: labelled('Reference', textOfAtMost(60).default('')),
    arrivalAt: labelled('Help expected', instantSchema.nullable().default(null), formatInstant),
  }),
  together: [['lat', 'lng']],
  maxPerParent: 1_000,
});
