import type { MakerProfile } from '../accounts/maker-profile.ts';
import type { DecodedVin } from './endpoints.ts';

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

/** A number alone names nothing, so it gets its make: "Ram 2500", but "Wrangler". */
export function suggestedNickname({ make, model }: Pick<VehicleName, 'make' | 'model'>): string {
  return model && !/^\d/.test(model) ? model : describeVehicle({ year: null, make, model });
}
