import { z } from 'zod';
import { calendarDaySchema } from '../basics/calendar-day.ts';
import { rowIdSchema, textOfAtMost } from '../basics/fields.ts';
import type { Endpoint } from '../contract/endpoint.ts';
import { MAX_DETAIL, powertrainSchema } from './build.ts';
import { vehicleEntity } from './entities.ts';
import { odometerSchema } from './odometer.ts';
import { vinSchema } from './vin.ts';

export const decodedVinSchema = z.object({
  year: z.int().nullable(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  trim: z.string().nullable(),
  powertrain: powertrainSchema.nullable(),
  /** Such as "3.6L 6-cylinder". */
  engine: z.string().nullable(),
  body: z.string().nullable(),
  supported: z.boolean(),
  /** With no make, the supported makes that this VIN's prefix has been used for. The owner picks one. */
  possibleMakes: z.array(z.string()),
});
export type DecodedVin = z.infer<typeof decodedVinSchema>;

export const UNKNOWN_VIN: DecodedVin = {
  year: null,
  make: null,
  model: null,
  trim: null,
  powertrain: null,
  engine: null,
  body: null,
  supported: false,
  possibleMakes: [],
};

const { powertrain, engine, body, drive } = vehicleEntity.schema.shape;

/** The owner's corrections to what was decoded. What is left out stands. */
export const correctionsSchema = z
  .object({ powertrain: powertrain.unwrap(), engine: engine.unwrap(), body: body.unwrap(), drive: drive.unwrap() })
  .partial();
export type Corrections = z.infer<typeof correctionsSchema>;

export const newVehicleSchema = vehicleEntity.schema.pick({ nickname: true, odometerUnit: true }).extend({
  id: rowIdSchema,
  vin: vinSchema,
  odometer: odometerSchema,
  /** The owner's calendar day. The server's UTC day stands in without it. */
  odometerDate: calendarDaySchema.optional(),
  /** Read only where decoding gave none. */
  make: textOfAtMost(MAX_DETAIL).trim().optional(),
  model: textOfAtMost(MAX_DETAIL).trim().optional(),
  ...correctionsSchema.shape,
});
export type NewVehicle = z.infer<typeof newVehicleSchema>;

export const vehicleEndpoints = {
  decodeVin: {
    method: 'GET',
    path: '/vin/:vin/decode',
    summary: 'The year, make, model, trim, powertrain, engine and body of a VIN',
    params: z.object({ vin: vinSchema }),
    reply: decodedVinSchema,
  },
  listSampleVins: {
    method: 'GET',
    path: '/sample-vins',
    summary: 'VINs to try in sample mode; none in real mode',
    reply: z.object({ vins: z.array(z.object({ vin: z.string(), vehicle: z.string(), shows: z.string() })) }),
  },
  addVehicle: {
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle: 201, or 200 with the one that the account already has, or 422 if it is not supported',
    body: newVehicleSchema,
    reply: vehicleEntity.schema.extend({ id: rowIdSchema, odometer: z.int() }),
  },
} satisfies Record<string, Endpoint>;
