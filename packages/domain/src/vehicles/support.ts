import type { MakerProfile } from '../accounts/maker-profile.ts';
import type { DecodedVin, NewVehicle } from './endpoints.ts';

interface VehicleName {
  year: number | null;
  make: string | null;
  model: string | null;
}

/** "2016 Jeep Grand Cherokee", or as much of it as is known. */
export function describeVehicle({ year, make, model }: VehicleName): string {
  return [year, make, model].filter(Boolean).join(' ');
}

/** Why a VIN that decoded as unsupported is refused, in the owner's words. */
export function whyNotSupported(decoded: DecodedVin, profile: MakerProfile): string {
  const found = decoded.make ? `This VIN belongs to a ${describeVehicle(decoded)}. ` : '';
  const isOurMake = decoded.make ? profile.makes.includes(decoded.make) : decoded.possibleMakes.length > 0;
  return isOurMake
    ? `${found}The app covers model years ${profile.firstModelYear} and newer.`
    : `${found}The app covers these makes only: ${profile.makes.join(', ')}.`;
}

export type VehicleIdentity =
  | { year: number; make: string; model: string; trim: string | null; modelFromOwner: boolean; refusal?: undefined }
  | { refusal: string };

/** What decoding found, completed by the owner only where it found nothing. */
export function identifyVehicle(
  decoded: DecodedVin,
  fromOwner: Pick<NewVehicle, 'make' | 'model'>,
  profile: MakerProfile,
): VehicleIdentity {
  if (!decoded.supported || decoded.year === null) {
    return { refusal: `Not supported. ${whyNotSupported(decoded, profile)}` };
  }
  const make =
    decoded.make ?? decoded.possibleMakes.find((name) => name.toLowerCase() === fromOwner.make?.toLowerCase());
  if (!make) return { refusal: `Choose the make: ${decoded.possibleMakes.join(', ')}.` };
  const model = decoded.model ?? fromOwner.model;
  if (!model) return { refusal: "Enter the model. This VIN is newer than the app's vehicle data." };
  return { year: decoded.year, make, model, trim: decoded.trim, modelFromOwner: decoded.model === null };
}
