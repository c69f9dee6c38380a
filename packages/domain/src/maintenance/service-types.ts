import { z } from 'zod';
import { textOfAtMost } from '../basics/fields.ts';

/** The fixed ids. Any other service type is the owner's own name for it. */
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

export const serviceListSchema = z
  .array(serviceTypeSchema)
  .min(1, 'Choose at least one service.')
  .max(30, 'Choose 30 or fewer.');

const labels = new Map<string, string>(Object.entries(SERVICE_TYPE_LABELS));

export function serviceTypeLabel(serviceType: string): string {
  return labels.get(serviceType) ?? serviceType;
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
  return [...labels.keys(), ...ownTypes].find(isNamed) ?? name.trim();
}
