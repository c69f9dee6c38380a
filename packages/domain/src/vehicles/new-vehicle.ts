import type { MakerProfile } from '../accounts/maker-profile.ts';
import type { Fields } from '../sync/entities.ts';
import type { DecodedVin, NewVehicle } from './endpoints.ts';
import { vehicleEntity } from './entities.ts';
import { whyNotSupported } from './support.ts';

export type NewVehicleFields =
  { vehicle: Fields<'vehicle'>; reading: Fields<'reading'>; refusal?: undefined } | { refusal: string };

/** A vehicle and its first reading: what decoding found, with the owner's corrections. A decoded make or model stands. */
export function newVehicleFields(
  wanted: NewVehicle,
  decoded: DecodedVin,
  profile: MakerProfile,
  now: Date,
): NewVehicleFields {
  if (!decoded.supported) return { refusal: `Not supported. ${whyNotSupported(decoded, profile)}` };
  const make = decoded.make ?? decoded.possibleMakes.find((name) => name.toLowerCase() === wanted.make?.toLowerCase());
  if (!make) return { refusal: `Choose the make: ${decoded.possibleMakes.join(', ')}.` };
  const model = decoded.model ?? wanted.model;
  if (!model) return { refusal: "Enter the model. The vehicle data doesn't list this VIN yet." };

  const createdAt = now.toISOString();
  const { odometer, odometerUnit, odometerDate = createdAt.slice(0, 10) } = wanted;
  // The data may give a long list of trims, which is of no use as a name.
  const trim = vehicleEntity.schema.shape.trim.catch(null).parse(decoded.trim);
  const { powertrain = decoded.powertrain, engine = decoded.engine, body = decoded.body } = wanted;
  const found = { ...decoded, make, model, trim, powertrain, engine, body, modelFromOwner: decoded.model === null };
  return {
    vehicle: vehicleEntity.schema.parse({ ...wanted, ...found, createdAt }),
    reading: { date: odometerDate, odometer, odometerUnit, overrides: [], setAsideIds: [] },
  };
}
