import { formatCents, formatDay, formatInstant, serviceTypeLabel, type FieldValues } from '@companion/domain';

export interface ReadableField {
  label: string;
  value: string;
}

const OF_NO_USE_TO_READ = /^(id|sha256|sizeBytes|width|height|overrides|source|odometerUnit|modelFromOwner)$/;

function labelOf(name: string): string {
  return name.replace(/(Cents|Text)$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function textOf(name: string, value: unknown, row: FieldValues): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (name === 'costCents') return formatCents(Number(value));
  if (name === 'odometer') return `${Number(value).toLocaleString('en-US')} ${row.odometerUnit}`;
  const text = String(value);
  if (name.startsWith('serviceType')) return serviceTypeLabel(text);
  if (/date$/i.test(name)) return formatDay(text);
  return name.endsWith('At') ? formatInstant(text) : text;
}

/** Any entity's fields in words, so that whatever was typed can be read and copied. */
export function readableFields(fields: FieldValues, within = ''): ReadableField[] {
  return Object.entries(fields).flatMap(([name, value]) => {
    if (OF_NO_USE_TO_READ.test(name)) return [];
    const label = within + labelOf(name);
    const items = [value].flat().filter((item) => item !== null && item !== '');
    if (items.some((item) => typeof item === 'object')) {
      return items.flatMap((item) => readableFields(item as FieldValues, `${label}: `));
    }
    return items.length > 0 ? [{ label, value: items.map((item) => textOf(name, item, fields)).join(', ') }] : [];
  });
}
