import { nameKey } from '@companion/domain';
import { remember } from '../../remember.ts';
import { modelsOf } from '../vin/index.ts';

/** A vehicle, as a campaign or the VIN data names it. */
export interface NamedVehicle {
  make: string;
  model: string;
  year: number;
}

interface Name {
  /** Its words, run together. */
  key: string;
  /** The key as it stands after each word: GRAND, GRANDCHEROKEE, GRANDCHEROKEEL. */
  beginnings: string[];
  words: string[];
}

interface Model extends Name {
  from: number;
  to: number;
}

const ANY_MODEL = /^(|ALL|ALLMODELS|UNKNOWN|VARIOUS|TBD)$/;
const FILLER_WORDS = new Set(['AND', 'CLASS', 'SERIES']);
/** After a model's name these make another model. Any other word, such as 4XE, L or HYBRID, is a version of it. */
const WORDS_OF_ANOTHER_MODEL = new Set(['CITY', 'CONNECT', 'CROSS', 'SPORT', 'S']);
const SHORTEST_NAME_WITH_TYPOS = 6;

/** Letters and digits are separate words, so F150 is F-150 and the typo DURANGO1 begins with DURANGO. */
function readName(make: string, model: string): Name {
  const all =
    model
      .toUpperCase()
      .replace(/\bC\/V\b/, 'CARGO VAN')
      .match(/\p{L}+|\d+/gu) ?? [];
  const makeLength = all.findIndex((_, index) => all.slice(0, index + 1).join('') === nameKey(make)) + 1;
  const words = all.slice(makeLength).filter((word) => !FILLER_WORDS.has(word));
  return { key: words.join(''), beginnings: words.map((_, index) => words.slice(0, index + 1).join('')), words };
}

/** Whether `longer` is the model called `key`, or a version of it. A 500L and a 500X are no versions of the 500. */
function isVersionOf(longer: Name, key: string): boolean {
  const end = longer.beginnings.indexOf(key);
  const next = longer.words[end + 1] ?? '';
  return end >= 0 && !WORDS_OF_ANOTHER_MODEL.has(next) && !(/\d$/.test(key) && /^[LX]$/.test(next));
}

function isOneTypoApart(one: string, other: string): boolean {
  const withLetterDropped = (key: string): string[] => [
    key,
    ...[...key].map((_, at) => key.slice(0, at) + key.slice(at + 1)),
  ];
  const near = new Set(withLetterDropped(one));
  return (
    other.length >= SHORTEST_NAME_WITH_TYPOS &&
    !/\d/.test(other) &&
    withLetterDropped(other).some((key) => near.has(key))
  );
}

/** The models that a name begins with: by the longest beginning that names a model or a family such as ProMaster. */
function modelsAtStart(name: Name, year: number, models: Model[]): Model[] {
  for (const key of name.beginnings.toReversed()) {
    const exact = models.find((model) => model.key === key);
    const versions = models.filter((model) => isVersionOf(model, key));
    if (exact) {
      // Until the VIN data tells a version apart, it decodes as the plain model.
      const isToldApart = exact.from <= year && year <= exact.to;
      return [...versions, ...(isToldApart ? [] : models.filter((model) => isVersionOf(exact, model.key)))];
    }
    const family = versions.filter((model) => key === name.key || /^\d+$/.test(model.key.slice(key.length)));
    if (family.length > 0) return family;
  }
  return [];
}

/** The models of its own make that a campaign means. Doubt takes a model in. */
function modelsMeant({ make, model, year }: NamedVehicle, models: Model[]): Model[] {
  const name = readName(make, model);
  if (ANY_MODEL.test(name.key)) return models;
  if (/^\d\W*SERIES/i.test(model)) return models.filter(({ key }) => key.startsWith(model.charAt(0)));
  // AMG C63 is a C-Class, and NEW BEETLE a Beetle.
  for (const start of name.words.keys()) {
    if (start > 0 && name.words[0] === 'GRAND') break;
    const found = modelsAtStart(readName(make, name.words.slice(start).join(' ')), year, models);
    if (found.length > 0) return found;
  }
  return models.filter(({ key }) => isOneTypoApart(name.key, key));
}

const catalogOf = remember((make): Model[] =>
  modelsOf(make).map(({ model, ...years }) => ({ ...readName(make, model), ...years })),
);

/** A campaign may be filed under a sister make, as with DODGE PROMASTER. */
function sisterModelsMeant(campaign: NamedVehicle, sister: string): Model[] {
  const sold = catalogOf(sister).filter(({ from, to }) => from <= campaign.year && campaign.year <= to);
  const found = modelsAtStart(readName(sister, campaign.model), campaign.year, sold);
  return found.length > 0 && modelsMeant(campaign, catalogOf(campaign.make)).length === 0 ? found : [];
}

/** Whether a campaign's make and model take in a vehicle of its year. The vehicle's model may be one that its owner typed. */
export function reachesVehicle(campaign: NamedVehicle, vehicle: NamedVehicle): boolean {
  const own = { ...readName(vehicle.make, vehicle.model), from: vehicle.year, to: vehicle.year };
  const meant =
    campaign.make === vehicle.make
      ? modelsMeant(campaign, [own, ...catalogOf(vehicle.make)])
      : sisterModelsMeant(campaign, vehicle.make);
  return meant.some(({ key }) => key === own.key);
}

/** Whether the VIN data has any model that a campaign's name could mean. */
export function canPlace(campaign: NamedVehicle, makes: readonly string[]): boolean {
  return (
    modelsMeant(campaign, catalogOf(campaign.make)).length > 0 ||
    makes.some((sister) => sisterModelsMeant(campaign, sister).length > 0)
  );
}
