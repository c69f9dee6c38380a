import { correctionsSchema, newVehicleSchema, typedOdometerSchema, type DecodedVin } from '@companion/domain';
import type { z } from 'zod';

const detailsSchema = newVehicleSchema
  .pick({ nickname: true, odometerUnit: true, make: true, model: true })
  .extend({ odometer: typedOdometerSchema, corrections: correctionsSchema });

export type TypedDetails = z.input<typeof detailsSchema>;
export type VehicleDetails = z.output<typeof detailsSchema>;

/** The owner gives the make and the model only where decoding gave none. */
export function detailsSchemaFor(decoded: DecodedVin | undefined): z.ZodType<VehicleDetails, TypedDetails> {
  return detailsSchema
    .refine(({ make }) => decoded?.make || decoded?.possibleMakes.includes(make ?? ''), {
      path: ['make'],
      message: 'Choose the make.',
    })
    .refine(({ model }) => decoded?.model || model, { path: ['model'], message: 'Enter the model.' });
}
