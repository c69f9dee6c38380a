import type { DecodedVin, Powertrain } from '@companion/domain';
import type { Description } from './vpic.ts';

const SPARK_FUEL = /Gasoline|Flexible Fuel|anol\b|Natural Gas|Petroleum Gas/;

/** Where vPIC contradicts what was built. The first that fits applies. */
const CORRECTIONS: [fits: (found: Description) => boolean, right: Partial<Description>][] = [
  // The Cummins is a six, and the 2012 and 2013 patterns say eight.
  [({ make, liters }) => /^(Ram|Dodge)$/.test(make) && liters === '6.7', { cylinders: '6' }],
  // Every 4xe has the two-liter four, and the 2025 patterns give it a six.
  [
    ({ model, fuel, secondFuel }) => model === 'Grand Cherokee' && fuel === 'Electric' && secondFuel === 'Gasoline',
    { liters: '2', cylinders: '4' },
  ],
  // The 2025 patterns give the electric Daytona no fuel.
  [
    ({ model, trim, fuel, liters }) =>
      model === 'Charger' && /^Daytona (R\/T|Scat)/.test(trim ?? '') && !fuel && !liters,
    { fuel: 'Electric' },
  ],
  [({ model, body }) => model === 'Challenger' && body === 'Sedan/Saloon', { body: 'Coupe' }],
];

/** Either fuel may come first: a plug-in hybrid has Electric, then Gasoline. */
function powertrainOf({ fuel, secondFuel, liters }: Description): Powertrain | null {
  const fuels = [fuel, secondFuel];
  if (fuels.includes('Diesel')) return 'diesel';
  const hasSparkEngine = fuels.some((name) => SPARK_FUEL.test(name ?? ''));
  if (!fuels.includes('Electric')) return hasSparkEngine ? 'gasoline' : null;
  if (hasSparkEngine) return 'hybrid';
  // An engine size leaves doubt, and a wrong "electric" would drop the oil change.
  return liters ? null : 'electric';
}

function engineOf({ liters, cylinders }: Description): string | null {
  const size = Number(liters) > 0 && `${Number(liters).toFixed(1)}L`;
  return [size, Number(cylinders) > 0 && `${cylinders}-cylinder`].filter(Boolean).join(' ') || null;
}

/** "Sedan/Saloon" is a sedan, and "Incomplete - Chassis Cab (Single Cab)" a chassis cab. */
function bodyOf({ body }: Description): string | null {
  if (body?.includes('(SUV)')) return 'SUV';
  const name = body?.replace(/^Incomplete( - )?/, '').split(/ ?[/(]| - /)[0];
  return name ? name.charAt(0) + name.slice(1).toLowerCase() : null;
}

/** The powertrain, engine and body in an owner's words. */
export function detailsOf(found: Description): Pick<DecodedVin, 'powertrain' | 'engine' | 'body'> {
  const built = { ...found, ...CORRECTIONS.find(([fits]) => fits(found))?.[1] };
  return { powertrain: powertrainOf(built), engine: engineOf(built), body: bodyOf(built) };
}
