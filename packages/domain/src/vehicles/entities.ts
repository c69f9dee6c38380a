import { z } from 'zod';
import { calendarDaySchema, formatDay, formatInstant, instantSchema } from '../basics/calendar-day.ts';
import { distanceUnitSchema, formatCount } from '../basics/distance.ts';
import { rowIdSchema, textOfAtMost } from '../basics/fields.ts';
import { dealerIdSchema } from '../dealers/dealer.ts';
import { defineEntity } from '../sync/define-entity.ts';
import { capitalized, labelled, unshown } from '../sync/field-labels.ts';
import { DRIVE_LABELS, driveSchema, MAX_DETAIL, powertrainSchema } from './build.ts';
import { odometerSchema } from './odometer.ts';

export const vehicleEntity = defineEntity({
  label: 'Vehicle',
  parent: null,
  schema: z.object({
    vin: labelled('VIN', z.string()),
    year: labelled('Year', z.int()),
    make: labelled('Make', z.string()),
    model: labelled('Model', z.string().trim().min(1, 'Enter the model.').max(100, 'Use a shorter name.')),
    /** The VIN data gave no model, so recalls cannot be matched with certainty. */
    modelFromOwner: unshown(z.boolean().default(false)),
    /** The makes that the owner may choose among. Empty where the VIN data gave the make. */
    possibleMakes: unshown(z.array(z.string()).default([])),
    powertrain: labelled('Powertrain', powertrainSchema.nullable().default(null), capitalized),
    engine: labelled('Engine', textOfAtMost(MAX_DETAIL).trim().nullable().default(null)),
    body: labelled('Body', textOfAtMost(MAX_DETAIL).trim().nullable().default(null)),
    drive: labelled('Drive', driveSchema.nullable().default(null), (drive) => DRIVE_LABELS[drive]),
    trim: labelled('Trim', textOfAtMost(100).nullable().default(null)),
    nickname: labelled('Nickname', textOfAtMost(60).trim().min(1, 'Enter a nickname.')),
    odometerUnit: labelled('Distance unit', distanceUnitSchema),
    /** The unit that was corrected as a wrong label. A figure that arrives in it afterwards is asked about. */
    relabelledFrom: unshown(distanceUnitSchema.nullable().default(null)),
    plate: labelled('License plate', textOfAtMost(15).default('')),
    color: labelled('Color', textOfAtMost(30).default('')),
    preferredDealerId: labelled('Preferred dealer', dealerIdSchema.nullable().default(null), () => 'Chosen'),
    createdAt: labelled('Added', instantSchema, formatInstant),
  }),
  serverFields: ['vin', 'year', 'modelFromOwner', 'possibleMakes', 'createdAt'],
  faultInEdit(before, { make, model }) {
    const isMakeSound = make === before.make || before.possibleMakes.includes(make);
    const isModelSound = model === before.model || before.modelFromOwner;
    return isMakeSound && isModelSound ? undefined : "A make or model that the VIN gives can't be changed.";
  },
  createdOnline: true,
  maxPerParent: 100,
});

export const readingEntity = defineEntity({
  label: 'Odometer reading',
  parent: 'vehicle',
  schema: z.object({
    date: labelled('Date', calendarDaySchema, formatDay),
    odometer: labelled('Odometer', odometerSchema, (figure, row) => `${formatCount(figure)} ${row.odometerUnit}`),
    odometerUnit: unshown(distanceUnitSchema),
    overrides: unshown(
      z
        .array(z.object({ id: rowIdSchema, odometer: odometerSchema }))
        .max(20_000)
        .default([]),
    ),
    /** Those of the overridden records that the owner set aside, which stay so when this reading changes or goes. */
    setAsideIds: unshown(z.array(rowIdSchema).max(10_000).default([])),
  }),
  together: [['odometer', 'odometerUnit'], ['overrides']],
  maxPerParent: 10_000,
});
