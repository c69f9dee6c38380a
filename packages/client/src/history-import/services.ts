import {
  MAX_SERVICE_NAME,
  SERVICE_TYPE_LABELS,
  serviceKey,
  serviceTypeLabel,
  type FixedServiceType,
} from '@companion/domain';
import { readClauses } from './clauses.ts';

/** In order. Each takes its words out of the text, so "gear oil" is gone before "oil" is looked for. Null only takes. */
const WORK: [FixedServiceType | null, RegExp][] = [
  [null, /\boil filter (housing|adapter)|\bhead(light|lamp)s? align\w*/],
  [null, /\b(fob|remote|key) battery|\bbattery (cable|terminal|charg|tender|clean)\w*/],
  [
    null,
    /\b(fuel filter (housing|cap|cover)|(drive|serpentine) belt (tensioner|pulley|idler|dressing|noise|squeal\w*))s?/,
  ],
  ['Fuel filter', /\b(fuel|diesel) filters?\b/],
  ['Drive belt', /\b(drive|serpentine|accessory) belts?\b/],
  ['Axle fluid', /\b(diff|differential|axle)s? (fluid|oil|flush)/],
  ['Transfer case fluid', /\btransfer case (fluid|oil|flush|service)/],
  [null, /\b(battery|inverter) coolant (pump|hose|heater|valve|tank|reservoir)/],
  ['Battery coolant', /\b(battery|inverter) coolant/],
  [null, /\b(gear|steering) oil|\b(oil|coolant) (pan|pump|cooler|pressure|cap|hose|temp)\w*/],
  [null, /\b(spare tire|tire (pressure|patch|plug|repair)|wiper (motor|fluid|arm)|brake (light|lamp|line|hose))s?/],
  ['transmission_fluid', /\b(trans|transmission|gearbox|cvt) (fluid|oil|flush|service|drain)|\batf\b/],
  ['brake_fluid', /\bbrakes? (fluid|flush|bleed)|\b(bleed|bled|flush\w*) brakes?/],
  ['brake_service', /\bbrakes? (pads?|shoes?|discs?|job|service|replace\w*)|\b(pads|rotors?)\b|\bbrakes$/],
  ['cabin_air_filter', /\b(cabin|pollen|ac|hvac)( air)? filters?/],
  ['engine_air_filter', /\bair (filter|cleaner)s?|\bengine filter/],
  ['oil_change', /\boil\b|\blof\b/],
  ['tire_rotation', /\b(tires? )?rotat\w+( (\w+ )?tires)?/],
  ['alignment', /\balign\w*/],
  ['tires', /\b(new|replac\w+) (\w+ ){0,2}tires?\b|\btires? replac\w+|^(\d |four |two )?tires$/],
  ['coolant', /\bcoolant|\banti ?freeze|\b(radiator|cooling system) flush/],
  ['spark_plugs', /\bspark ?plugs?\b(?! wire)/],
  ['battery', /\bbatter(y|ies)\b/],
  ['wiper_blades', /\bwipers?\b/],
];

function workIn(clause: string): FixedServiceType[] {
  let rest = clause;
  return WORK.flatMap(([type, pattern]) => {
    if (!pattern.test(rest)) return [];
    rest = rest.replace(pattern, '|');
    return type ?? [];
  });
}

function inspectionIn(clause: string): FixedServiceType[] {
  if (/\bbrakes? (inspect|check)|\b(inspect|check)\w* brakes\b/.test(clause)) return ['brake_inspection'];
  return /^inspection|\b(state|safety|annual|vehicle|point) inspection|\b(smog|emissions?)\b/.test(clause)
    ? ['inspection']
    : [];
}

/** A match resets a schedule item, so work that was only checked, topped up, advised or declined is no match. */
export function servicesIn(text: string): FixedServiceType[] {
  const found = new Set<FixedServiceType>();
  for (const { words, outcome } of readClauses(text)) {
    if (outcome === 'notDone') continue;
    if (/\brecall\b/.test(words)) found.add('recall_repair');
    for (const type of [...inspectionIn(words), ...(outcome === 'done' ? workIn(words) : [])]) found.add(type);
  }
  return [...found];
}

/** "Topped up" or "Flat repair" beside a category of "Oil" or "Tires" means that the category's usual job was not done. */
export function overrulesCategory(description: string): boolean {
  return readClauses(description).some(
    ({ words, outcome }) => outcome !== 'done' || /\b(repair|patch|fix)/.test(words),
  );
}

export interface MatchedServices {
  serviceTypes: string[];
  /** The text, unless the service types already say all of it. */
  kept: string;
}

/** Text that matches nothing becomes a service of the owner's own, if it is short enough to be a name. */
export function serviceMatcher(ownTypes: readonly string[]): (text: string) => MatchedServices {
  const known = [...ownTypes, ...Object.keys(SERVICE_TYPE_LABELS)];
  const byName = new Map(known.map((type) => [serviceKey(serviceTypeLabel(type)), type]));
  return (text) => {
    const named = byName.get(serviceKey(text));
    if (named) return { serviceTypes: [named], kept: '' };
    const found = servicesIn(text);
    if (found.length > 0) return { serviceTypes: found, kept: text };
    const isName = text.length <= MAX_SERVICE_NAME && !text.includes('\n');
    return isName ? { serviceTypes: [text], kept: '' } : { serviceTypes: ['repair'], kept: text };
  };
}
