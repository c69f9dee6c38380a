import { z } from 'zod';
import { optionalPhoneNumberSchema, textOfAtMost } from '../basics/fields.ts';
import { defineEntity } from '../sync/define-entity.ts';
import { labelled } from '../sync/field-labels.ts';

/** An account has one driver row. Every phone gives it this id, so two first edits merge. */
export const DRIVER_ROW_ID = '00000000-0000-4000-8000-000000000001';

export const driverEntity = defineEntity({
  label: 'Driver information',
  parent: null,
  schema: z.object({
    name: labelled('Name', textOfAtMost(100).default('')),
    phone: labelled('Phone', optionalPhoneNumberSchema.default('')),
    /** The owner's own roadside number, such as a motor club's. */
    ownRoadsideName: labelled('Second roadside provider', textOfAtMost(60).default('')),
    ownRoadsideNumber: labelled('Second roadside number', optionalPhoneNumberSchema.default('')),
  }),
  maxPerParent: 1,
});
