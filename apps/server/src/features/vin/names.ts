import { nameKey } from '@companion/domain';
import { remember } from '../../remember.ts';
import { vpic, type Description, type ModelYears } from './vpic.ts';

const FIRST_RAM_YEAR = 2011;
const FIRST_500E_YEAR = 2013;
const PLATFORM_CODES = /^D[A-Z]\d\b/;

const makeKey = remember(nameKey);

const BADGES: Record<string, string> = {
  'Giulia (952)': 'Giulia',
  'Promaster City': 'ProMaster City',
  'Town and Country': 'Town & Country',
};

/** Ram became a make with the 2011 models, but vPIC files them under Dodge until 2012, with 1500 as the series. */
function asRam(found: Description): Description {
  if (found.model === 'Dakota') return { ...found, make: 'Ram' };
  const trim = PLATFORM_CODES.test(found.trim ?? '') ? null : found.trim;
  // The Cargo Van has no series, and its name stands as the trim.
  return { ...found, make: 'Ram', model: found.series ?? trim ?? 'Truck', series: null, trim: found.series && trim };
}

/** vPIC's description under the names that the vehicle was sold with. */
export function asSold(found: Description, year: number): Description {
  // vPIC has the 500e as a model only from 2024.
  if (found.model === '500' && found.fuel === 'Electric' && makeKey(found.make) === 'FIAT') {
    return { ...found, model: '500e' };
  }
  const named = makeAsSold(found.make, found.model, year) === found.make ? found : asRam(found);
  return { ...named, model: BADGES[named.model] ?? named.model };
}

/** The make that a vehicle was sold under, where a government list says Dodge for a Ram. */
export function makeAsSold(make: string, model: string, year: number): string {
  return makeKey(make) === 'DODGE' && year >= FIRST_RAM_YEAR && /^(RAM|DAKOTA)/.test(nameKey(model)) ? 'Ram' : make;
}

/** The models that decoding can give for a make, with their first and last model years. */
export function modelsOf(make: string): ModelYears[] {
  const models = vpic().modelsOf(nameKey(make));
  if (nameKey(make) === 'RAM') models.push({ model: 'Dakota', from: FIRST_RAM_YEAR, to: FIRST_RAM_YEAR + 1 });
  for (const years of nameKey(make) === 'FIAT' ? models : []) if (years.model === '500e') years.from = FIRST_500E_YEAR;
  return models.map((years) => ({ ...years, model: BADGES[years.model] ?? years.model }));
}

/** The make as `makes` spells it, if it is among them. */
export function findMake(name: string, makes: readonly string[]): string | undefined {
  const key = makeKey(name);
  return makes.find((make) => makeKey(make) === key);
}

export const EVERY_MODEL = '';

/**
 * The same for every spelling of one model: "Ram 1500" and "1500", "Town and Country" and "Town & Country". Unlike a
 * recall, a schedule or a manual never goes to a similar model: a 500e has no oil to change.
 */
export function exactModelKey(make: string, model: string): string {
  const key = nameKey(model.replace(/\band\b/gi, ''));
  if (/^ALL(MODELS)?$/.test(key)) return EVERY_MODEL;
  return key.startsWith(nameKey(make)) ? key.slice(nameKey(make).length) : key;
}
