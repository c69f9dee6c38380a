import { z } from 'zod';
import { textOfAtMost } from '../basics/fields.ts';
import type { Drive, Powertrain, VehicleBuild } from '../vehicles/build.ts';

/**
 * The fixed ids. Any other service type is the owner's own name for it. A service that joins this list takes its name
 * as its id, so what owners already keep under that name counts as it, and older phones show it rightly.
 */
export const SERVICE_TYPE_LABELS = {
  oil_change: 'Oil change',
  tire_rotation: 'Tire rotation',
  brake_inspection: 'Brake inspection',
  brake_service: 'Brake pads or rotors',
  brake_fluid: 'Brake fluid',
  engine_air_filter: 'Engine air filter',
  cabin_air_filter: 'Cabin air filter',
  coolant: 'Coolant',
  transmission_fluid: 'Transmission fluid',
  spark_plugs: 'Spark plugs',
  'Fuel filter': 'Fuel filter',
  'Drive belt': 'Drive belt',
  'Axle fluid': 'Axle fluid',
  'Transfer case fluid': 'Transfer case fluid',
  'Battery coolant': 'Battery coolant',
  battery: 'Battery',
  wiper_blades: 'Wiper blades',
  tires: 'New tires',
  alignment: 'Wheel alignment',
  inspection: 'Inspection',
  recall_repair: 'Recall repair',
  repair: 'Other repair',
} as const;

export type FixedServiceType = keyof typeof SERVICE_TYPE_LABELS;

export const MAX_SERVICE_NAME = 60;

export const serviceTypeSchema = textOfAtMost(MAX_SERVICE_NAME).trim().min(1, 'Name the service.');

export const MAX_RECORD_SERVICES = 30;

export const serviceListSchema = z
  .array(serviceTypeSchema)
  .min(1, 'Choose at least one service.')
  .max(MAX_RECORD_SERVICES, `Choose ${MAX_RECORD_SERVICES} or fewer.`);

const fixedByKey = new Map(
  Object.keys(SERVICE_TYPE_LABELS).map((type) => [serviceKey(type), type as FixedServiceType]),
);

/** The fixed service that a stored service type is, in whatever case it was typed. */
export function fixedServiceOf(serviceType: string): FixedServiceType | undefined {
  return fixedByKey.get(serviceKey(serviceType));
}

export function serviceTypeLabel(serviceType: string): string {
  const fixed = fixedServiceOf(serviceType);
  return fixed ? SERVICE_TYPE_LABELS[fixed] : serviceType;
}

export function formatServices(serviceTypes: readonly string[]): string {
  return serviceTypes.map(serviceTypeLabel).join(', ');
}

/** Owners type their own names in any case, and those are still one service. */
export function serviceKey(serviceType: string): string {
  return serviceType.trim().toLowerCase();
}

/** The service that a typed name stands for: a fixed one, one of the owner's, or else a new one of that name. */
export function serviceTypeNamed(name: string, ownTypes: readonly string[]): string {
  const key = serviceKey(name);
  const isNamed = (type: string): boolean => serviceKey(type) === key || serviceKey(serviceTypeLabel(type)) === key;
  return [...fixedByKey.values(), ...ownTypes].find(isNamed) ?? fixedServiceOf(key.replaceAll('_', ' ')) ?? name.trim();
}

/** The vehicles that lack the part. */
const NEVER_FOR: Partial<Record<FixedServiceType, (Powertrain | Drive | null)[]>> = {
  oil_change: ['electric'],
  engine_air_filter: ['electric'],
  spark_plugs: ['electric', 'diesel'],
  'Fuel filter': ['electric'],
  'Drive belt': ['electric'],
  'Axle fluid': ['front'],
  'Transfer case fluid': ['electric', 'front', 'rear'],
  'Battery coolant': ['gasoline', 'diesel'],
};

/** False only where the vehicle is known to lack the part. */
export function mayNeed({ powertrain, drive }: VehicleBuild, serviceType: string): boolean {
  const fixed = fixedServiceOf(serviceTypeNamed(serviceType, []));
  const lacking = (fixed && NEVER_FOR[fixed]) ?? [];
  return !lacking.includes(powertrain) && !lacking.includes(drive);
}

/** Why a service that `mayNeed` rules out is refused, in the owner's words. */
export function whyNotNeeded(serviceType: string): string {
  return `${serviceTypeLabel(serviceType)} isn't a service that this vehicle needs. If that is wrong, correct Vehicle details.`;
}
