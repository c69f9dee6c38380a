import { UNKNOWN_VIN, type DecodedVin, type MakerProfile } from '@companion/domain';
import { detailsOf } from './details.ts';
import { looksOld, readModelYear } from './model-year.ts';
import { asSold, findMake } from './names.ts';
import { vpic, YEARS_TO_RETIRE, type Prefix } from './vpic.ts';

/** Makers file late, so the data is not yet complete for this many years before its own. */
const UNSETTLED_YEARS = 2;

/**
 * Whether a VIN that fits no pattern can be one of the profile's. For a recent year, one of its makes must still use
 * the prefix. For a settled year the data has a gap at most, so every make built under the prefix then must be its own.
 */
function mayBeOurs(vin: string, prefix: Prefix, year: number, profile: MakerProfile): boolean {
  // Vehicles built for other markets have their own layout, in which position 10 is no year.
  if (looksOld(vin, prefix)) return false;
  const { usesOf, year: dataYear } = vpic();
  const uses = usesOf(prefix);
  const isOurs = (use: { make: string }): boolean => findMake(use.make, profile.makes) !== undefined;
  if (year >= dataYear - UNSETTLED_YEARS) return uses.some((use) => isOurs(use) && use.to + YEARS_TO_RETIRE >= year);
  const thatYear = uses.filter((use) => use.from <= year && year <= use.to);
  return thatYear.length > 0 && thatYear.every(isOurs);
}

function withoutModel(vin: string, prefix: Prefix, year: number, profile: MakerProfile): DecodedVin {
  const listed = vpic().makesOf(prefix);
  const ours = profile.makes.filter((make) => findMake(make, listed));
  const isOldEnoughToRefuse = year < profile.firstModelYear;
  const supported = !isOldEnoughToRefuse && ours.length > 0 && mayBeOurs(vin, prefix, year, profile);
  if (ours.length > 0 && !supported && !isOldEnoughToRefuse) return UNKNOWN_VIN;
  const make = listed.length === 1 ? (ours[0] ?? listed[0] ?? null) : null;
  return { ...UNKNOWN_VIN, year, make, supported, possibleMakes: make ? [] : ours };
}

/** Takes a tidy, valid VIN. */
export function decodeVin(vin: string, profile: MakerProfile, today: Date = new Date()): DecodedVin {
  const prefix = vpic().prefixOf(vin);
  const reading = prefix && readModelYear(vin, prefix, today.getUTCFullYear());
  if (!reading) return UNKNOWN_VIN;
  const { year, description } = reading;
  if (!description) return withoutModel(vin, prefix, year, profile);

  const { make, model, trim } = asSold(description, year);
  const ourMake = findMake(make, profile.makes);
  const supported = ourMake !== undefined && year >= profile.firstModelYear;
  return { year, make: ourMake ?? make, model, trim, ...detailsOf(description), supported, possibleMakes: [] };
}
