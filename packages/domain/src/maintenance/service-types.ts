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

export const serviceTypeSchema = textOfAtMost(60).trim().min(1, 'Name the service.');

const labels = new Map<string, string>(Object.entries(SERVICE_TYPE_LABELS));

export function serviceTypeLabel(serviceType: string): string {
  return labels.get(serviceType) ?? serviceType;
}
