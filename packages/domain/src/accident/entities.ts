import { z } from 'zod';
import { formatInstant, instantSchema } from '../basics/calendar-day.ts';
import { optionalCoordinateFields, photoFields, textOfAtMost } from '../basics/fields.ts';
import { defineEntity, memberList } from '../sync/define-entity.ts';
import { capitalized, labelled, unshown } from '../sync/field-labels.ts';

/** A draft needs no field and refuses no text, so only length is checked. */
export const ACCIDENT_LIMITS = { line: 300, description: 10_000, people: 10 };

const line = textOfAtMost(ACCIDENT_LIMITS.line).default('');

export const partySchema = z.object({
  name: labelled('Name', line),
  phone: labelled('Phone', line),
  insurer: labelled('Insurer', line),
  policyNumber: labelled('Policy number', line),
  plate: labelled('License plate', line),
  vehicle: labelled('Vehicle', line),
});
export type Party = z.infer<typeof partySchema>;

export const witnessSchema = partySchema.pick({ name: true, phone: true });

export const accidentReportEntity = defineEntity({
  label: 'Accident report',
  parent: 'vehicle',
  schema: z.object({
    occurredAt: labelled('When', instantSchema, formatInstant),
    /** The clock at the scene, which the report shows wherever it is read. */
    minutesEastOfUtc: unshown(z.int().min(-720).max(840).default(0)),
    ...optionalCoordinateFields,
    locationText: labelled('Place', line),
    description: labelled('What happened', textOfAtMost(ACCIDENT_LIMITS.description).default('')),
    otherParty: labelled('Other driver', partySchema.prefault({})),
    furtherParties: labelled('Other person', memberList(partySchema, ACCIDENT_LIMITS.people)),
    witnesses: labelled('Witness', memberList(witnessSchema, ACCIDENT_LIMITS.people)),
    police: labelled(
      'Police',
      z
        .object({
          officer: labelled('Officer', line),
          badge: labelled('Badge number', line),
          reportNumber: labelled('Report number', line),
        })
        .prefault({}),
    ),
    conditions: labelled(
      'Conditions',
      z.object({ weather: labelled('Weather', line), road: labelled('Road', line) }).prefault({}),
    ),
    /** Null until the owner answers. */
    injuries: labelled('Injuries', z.boolean().nullable().default(null)),
    /** A copy, so that the report reads the same after the shop changes or leaves the network. */
    repairShop: labelled(
      'Repair shop',
      z
        .object({ id: line, name: line, address: textOfAtMost(1_000), phone: line })
        .nullable()
        .default(null),
      ({ name, address, phone }) => [name, address, phone].join(', '),
    ),
    status: labelled('Status', z.enum(['draft', 'complete']).default('draft'), capitalized),
  }),
  together: [['lat', 'lng'], ['occurredAt', 'minutesEastOfUtc'], ['repairShop']],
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
  schema: z.object({
    ...photoFields,
    shot: labelled('Shows', z.enum(SHOTS).default('other'), (shot) => SHOT_TITLES[shot]),
    caption: labelled('Caption', line),
  }),
  maxPerParent: 20,
});
