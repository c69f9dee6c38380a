import { z } from 'zod';
import { instantSchema } from '../basics/calendar-day.ts';
import { optionalCoordinateFields, photoFields, textOfAtMost } from '../basics/fields.ts';
import { defineEntity } from '../sync/define-entity.ts';

/** A draft needs no field and refuses no text, so only length is checked. */
export const ACCIDENT_LIMITS = { line: 300, description: 10_000, people: 10 };

const line = textOfAtMost(ACCIDENT_LIMITS.line).default('');

export const partySchema = z.object({
  name: line,
  phone: line,
  insurer: line,
  policyNumber: line,
  plate: line,
  vehicle: line,
});
export type Party = z.infer<typeof partySchema>;

export const witnessSchema = z.object({ name: line, phone: line });

export const accidentReportEntity = defineEntity({
  label: 'Accident report',
  parent: 'vehicle',
  schema: z.object({
    occurredAt: instantSchema,
    /** The clock at the scene, which the report shows wherever it is read. */
    minutesEastOfUtc: z.int().min(-720).max(840).default(0),
    ...optionalCoordinateFields,
    locationText: line,
    description: textOfAtMost(ACCIDENT_LIMITS.description).default(''),
    otherParty: partySchema.prefault({}),
    furtherParties: z.array(partySchema).max(ACCIDENT_LIMITS.people).default([]),
    witnesses: z.array(witnessSchema).max(ACCIDENT_LIMITS.people).default([]),
    police: z.object({ officer: line, badge: line, reportNumber: line }).prefault({}),
    conditions: z.object({ weather: line, road: line }).prefault({}),
    /** Null until the owner answers. */
    injuries: z.boolean().nullable().default(null),
    /** A copy, so that the report reads the same after the shop changes or leaves the network. */
    repairShop: z
      .object({ id: line, name: line, address: textOfAtMost(1_000), phone: line })
      .nullable()
      .default(null),
    status: z.enum(['draft', 'complete']).default('draft'),
  }),
  together: [
    ['lat', 'lng'],
    ['occurredAt', 'minutesEastOfUtc'],
  ],
  maxPerParent: 200,
});

export const SHOT_TITLES = {
  scene: 'The whole scene',
  ownDamage: 'Damage to your vehicle',
  theirDamage: 'Damage to theirs',
  plates: 'License plates',
  insuranceCard: 'Their insurance card',
  road: 'Road and signs',
  other: 'Anything else',
};
export type Shot = keyof typeof SHOT_TITLES;
export const SHOTS = Object.keys(SHOT_TITLES) as Shot[];

export const accidentPhotoEntity = defineEntity({
  label: 'Accident photo',
  parent: 'accidentReport',
  schema: z.object({ ...photoFields, shot: z.enum(SHOTS).default('other'), caption: line }),
  hasFile: true,
  maxPerParent: 20,
});
