import { serviceTypeLabel, serviceTypeNamed, type Fields } from '@companion/domain';
import Papa from 'papaparse';
import { ESTIMATES_HEADING, estimatesCell } from './estimates-column.ts';

/** Every export has had these, so they tell this app's files from others. */
const HEADINGS = [
  'Date',
  'Odometer',
  'Odometer unit',
  'Service types',
  'Cost',
  'Performed by',
  'Notes',
  'Source',
  'VIN',
];

/** What a spreadsheet could run. Text that only looks guarded is guarded again, so that it comes back unchanged. */
const NEEDS_GUARD = /^'*[\s=+\-@]/;

export function unguarded(cell: string): string {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}

export function isOwnHeader(cells: string[]): boolean {
  return HEADINGS.every((heading) => cells.includes(heading));
}

/** The cell is a small CSV row of its own, since an owner's name for a service may hold any character. */
function joinServices(serviceTypes: string[]): string {
  return Papa.unparse([serviceTypes.map(serviceTypeLabel)], { delimiter: ', ' });
}

export function splitServices(cell: string): string[] {
  const [names = []] = Papa.parse<string[]>(cell, { delimiter: ', ', newline: '\n' }).data;
  return names.map((name) => serviceTypeNamed(name, []));
}

export function oldestFirst<Row extends Fields<'record'>>(records: readonly Row[]): Row[] {
  return [...records].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date) || a.odometer - b.odometer);
}

/** UTF-8 with a byte-order mark, without which Excel garbles accents. */
export function historyCsv(vin: string, records: readonly Fields<'record'>[]): Uint8Array {
  const rows = oldestFirst(records).map((record) => [
    record.date,
    record.odometer,
    record.odometerUnit,
    joinServices(record.serviceTypes),
    record.costCents === null ? '' : (record.costCents / 100).toFixed(2),
    record.performedBy,
    record.notes,
    record.source,
    vin,
    estimatesCell(record),
  ]);
  const table = [[...HEADINGS, ESTIMATES_HEADING], ...rows];
  return new TextEncoder().encode(`\ufeff${Papa.unparse(table, { escapeFormulae: NEEDS_GUARD })}\r\n`);
}
