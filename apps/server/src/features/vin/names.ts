import type { Description } from './vpic.ts';

const FIRST_RAM_YEAR = 2011;
const DODGE_TRUCKS = ['Ram', 'Ram Chassis Cab'];
const PLATFORM_CODES = /^D[A-Z]\d\b/;

const BADGES: Record<string, string> = {
  'Giulia (952)': 'Giulia',
  'Promaster City': 'ProMaster City',
  'Town and Country': 'Town & Country',
};

/** Ram became a make with the 2011 models, but vPIC files them under Dodge until 2012, with 1500 as the series. */
function asRam(found: Description): Description {
  if (found.model === 'Dakota') return { ...found, make: 'Ram' };
  if (!DODGE_TRUCKS.includes(found.model)) return found;
  const trim = PLATFORM_CODES.test(found.trim ?? '') ? null : found.trim;
  // The Cargo Van has no series, and its name stands as the trim.
  return { make: 'Ram', model: found.series ?? trim ?? 'Truck', series: null, trim: found.series && trim };
}

/** vPIC's description under the names that the vehicle was sold with. */
export function asSold(found: Description, year: number): Description {
  const named = found.make === 'Dodge' && year >= FIRST_RAM_YEAR ? asRam(found) : found;
  return { ...named, model: BADGES[named.model] ?? named.model };
}

/** A name without its case and punctuation, so that "Mercedes Benz" is "MERCEDES-BENZ" and "Citroën" is "Citroen". */
export function nameKey(name: string): string {
  return name
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** The make as `makes` spells it, if it is among them. */
export function findMake(name: string, makes: readonly string[]): string | undefined {
  const key = nameKey(name);
  return makes.find((make) => nameKey(make) === key);
}
