import { formatCents, formatDay, formatInstant, serviceTypeLabel, type FieldValues } from '@companion/domain';

export interface ReadableField {
  label: string;
  value: string;
}

/** What the app filled in for its own use. */
const UNSHOWN = new Set([
  ...['id', 'dealerId', 'recallId', 'preferredDealerId', 'source', 'sample', 'sampleDesk', 'modelFromOwner'],
  ...['sha256', 'sizeBytes', 'width', 'height', 'shot', 'overrides'],
  ...['odometerUnit', 'intervalUnit', 'lng', 'minutesEastOfUtc', 'timeZone', 'clock'],
]);

/** Only where a field's own name would not do. */
const LABELS: Record<string, string> = {
  arrivalAt: 'Help expected',
  costCents: 'Cost',
  createdAt: 'Added',
  enabled: 'Tracked',
  furtherParties: 'Other party',
  intervalDistance: 'Due every',
  intervalMonths: 'Due every',
  lat: 'Position',
  locationText: 'Place',
  occurredAt: 'When',
  ownRoadsideName: 'Second roadside contact',
  ownRoadsideNumber: 'Second roadside number',
  performedBy: 'Where it was done',
  serviceType: 'Service',
  serviceTypes: 'Services',
  slotStart: 'Appointment',
  takenAt: 'Taken',
  type: 'Help needed',
  witnesses: 'Witness',
};

function labelOf(name: string): string {
  return LABELS[name] ?? name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function textOf(name: string, value: unknown, row: FieldValues): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  const text = String(value);
  const figure = (unit: unknown): string => `${Number(value).toLocaleString('en-US')} ${unit}`;
  if (name === 'costCents') return formatCents(Number(value));
  if (name === 'odometer') return figure(row.odometerUnit);
  if (name === 'intervalDistance') return figure(row.intervalUnit);
  if (name === 'intervalMonths') return figure(value === 1 ? 'month' : 'months');
  if (name === 'lat') return `${text}, ${row.lng}`;
  if (name === 'type' || name === 'status') return text.charAt(0).toUpperCase() + text.slice(1);
  if (name.startsWith('serviceType')) return serviceTypeLabel(text);
  if (/date$/i.test(name)) return formatDay(text);
  return /At$|^slotStart$/.test(name) ? formatInstant(text) : text;
}

/** Any entity's fields in words, so that whatever was typed can be read and copied. */
export function readableFields(fields: FieldValues, within = ''): ReadableField[] {
  return Object.entries(fields).flatMap(([name, value]) => {
    if (UNSHOWN.has(name)) return [];
    const label = within + labelOf(name);
    const items = [value].flat().filter((item) => item !== null && item !== '');
    if (items.some((item) => typeof item === 'object')) {
      return items.flatMap((item) => readableFields(item as FieldValues, `${label}: `));
    }
    return items.length > 0 ? [{ label, value: items.map((item) => textOf(name, item, fields)).join(', ') }] : [];
  });
}
