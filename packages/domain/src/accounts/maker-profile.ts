import { z } from 'zod';
import { phoneNumberSchema } from '../basics/fields.ts';

export const makerProfileSchema = z.object({
  brandName: z.string().min(1).max(60),
  makes: z.array(z.string().min(1)).min(1),
  firstModelYear: z.int().min(1981),
  roadsideNumber: phoneNumberSchema,
  emergencyNumber: phoneNumberSchema,
  ownerWebsite: z.url({ protocol: /^https$/ }),
  sample: z.boolean().default(false),
});
export type MakerProfile = z.infer<typeof makerProfileSchema>;

/** Used when the operator gives no profile. Its roadside number is one set aside for fiction. */
export const sampleProfile: MakerProfile = {
  brandName: 'Vehicle Companion',
  makes: ['Chrysler', 'Dodge', 'Jeep', 'Ram', 'Fiat', 'Alfa Romeo'],
  firstModelYear: 2011,
  roadsideNumber: '1-800-555-0199',
  emergencyNumber: '911',
  ownerWebsite: 'https://example.com/',
  sample: true,
};

/** The id of the JSON script element that carries the profile in the web build's page. */
export const PROFILE_ELEMENT_ID = 'maker-profile';
