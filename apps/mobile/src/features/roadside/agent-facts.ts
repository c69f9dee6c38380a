import {
  describeVehicle,
  formatCoordinates,
  formatMileage,
  vinGroups,
  type CurrentOdometer,
  type Fields,
} from '@companion/domain';
import type { LocationFix, LocationState } from '@/device/location';
import type { OwnedVehicle } from '@/shared/queries';

export interface AgentFact {
  label: string;
  /** As it reads in "Copy …". */
  name: string;
  value: string;
  detail?: string;
  /** What is copied. Null when there is nothing to tell. */
  text: string | null;
}

const FEET_PER_METER = 3.28084;

function fixQuality({ accuracyMeters, takenAt }: LocationFix, now: Date, metric: boolean): string {
  const minutes = Math.round((now.getTime() - Date.parse(takenAt)) / 60_000);
  const age = minutes < 1 ? 'just now' : `${minutes} min ago`;
  if (accuracyMeters === null) return `Found ${age}`;
  const radius = metric ? `${Math.ceil(accuracyMeters)} m` : `${Math.ceil(accuracyMeters * FEET_PER_METER)} ft`;
  return `Within ${radius}, found ${age}`;
}

const WITHOUT_FIX = {
  searching: { value: 'Finding your location…' },
  slow: { value: 'Still finding your location…', detail: "Don't wait. Tell the agent a landmark or mile marker." },
  denied: { value: 'Location unavailable', detail: 'Allow it, or tell the agent a landmark.' },
  unavailable: { value: 'Location unavailable', detail: 'Location may be switched off. Tell the agent a landmark.' },
};

export function locationFact(location: LocationState, now: Date, metric: boolean): AgentFact {
  const named = { label: 'Location', name: 'location' };
  if (!location.fix) return { ...named, ...WITHOUT_FIX[location.status], text: null };
  const value = formatCoordinates(location.fix);
  const quality = fixQuality(location.fix, now, metric);
  if (location.status === 'found') return { ...named, value, detail: quality, text: value };
  const detail = `${quality}. Still searching, so tell the agent a landmark too.`;
  return { ...named, label: 'Last known location', value, detail, text: `${value} (${quality.toLowerCase()})` };
}

export function vinFact({ vin }: OwnedVehicle): AgentFact {
  return { label: 'VIN', name: 'VIN', value: vinGroups(vin).join(' '), text: vin };
}

/** Only what is known. */
export function otherFacts(vehicle?: OwnedVehicle, odometer?: CurrentOdometer, driver?: Fields<'driver'>): AgentFact[] {
  const values = {
    Vehicle: vehicle && describeVehicle(vehicle),
    Color: vehicle?.color,
    'License plate': vehicle?.plate,
    Odometer: odometer && formatMileage(odometer.value, odometer.unit),
    Name: driver?.name,
    'Callback number': driver?.phone,
  };
  return Object.entries(values).flatMap(([label, value]) =>
    value ? [{ label, name: label.toLowerCase(), value, text: value }] : [],
  );
}

export function factsAsText(facts: Pick<AgentFact, 'label' | 'text'>[]): string {
  return facts.flatMap(({ label, text }) => (text ? [`${label}: ${text}`] : [])).join('\n');
}
