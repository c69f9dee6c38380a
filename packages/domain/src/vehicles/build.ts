import { z } from 'zod';

/** A mild hybrid, flex fuel and natural gas count as gasoline, since they are serviced alike. */
export const powertrainSchema = z.enum(['gasoline', 'diesel', 'hybrid', 'electric']);
export type Powertrain = z.infer<typeof powertrainSchema>;

/** The driven wheels. `all` is four-wheel drive too. */
export const driveSchema = z.enum(['front', 'rear', 'all']);
export type Drive = z.infer<typeof driveSchema>;

export const DRIVE_LABELS: Record<Drive, string> = {
  front: 'Front-wheel drive',
  rear: 'Rear-wheel drive',
  all: '4WD or AWD',
};

/** What decides which services a vehicle needs. Null is not known. */
export interface VehicleBuild {
  powertrain: Powertrain | null;
  drive: Drive | null;
}

/** What decoding fills in, and the owner may correct. */
export const DECODED_DETAILS = ['powertrain', 'engine', 'body'] as const;

/** The longest make, model, engine or body that an owner may type. */
export const MAX_DETAIL = 60;
