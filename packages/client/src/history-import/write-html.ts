import {
  datePrecision,
  describeVehicle,
  formatCents,
  formatCount,
  formatDay,
  formatMileage,
  formatRecordDate,
  formatRecordMileage,
  isEstimated,
  printedDocument,
  printFacts,
  printHeading,
  printParagraph,
  printRow,
  printTitle,
  serviceTypeLabel,
  type CalendarDay,
  type CurrentOdometer,
  type Fields,
  type OverrideMark,
  type PrintBlock,
  type PrintCell,
} from '@companion/domain';
import { oldestFirst } from './write-csv.ts';

export interface PrintedHistory {
  vehicle: Pick<Fields<'vehicle'>, 'year' | 'make' | 'model' | 'trim' | 'vin'>;
  odometer: CurrentOdometer;
  records: readonly (Fields<'record'> & OverrideMark)[];
  today: CalendarDay;
  withCosts: boolean;
  withNotes: boolean;
}

const WIDTHS = { date: 84, odometer: 92, cost: 72 };
const NOT_COUNTED =
  'An odometer marked "not counted" is shown as it was recorded. The owner has since replaced it with a reading, or set it aside.';
const NOTE_LINES_PER_ROW = 10;

function recordRows({ records, odometer: { unit }, withCosts, withNotes }: PrintedHistory): PrintBlock[] {
  const cells = (date: string, odometer: string, work: PrintCell, cost: string): PrintCell[] => [
    { text: date, width: WIDTHS.date },
    { text: odometer, width: WIDTHS.odometer },
    work,
    ...(withCosts ? [{ text: cost, width: WIDTHS.cost, look: 'figure' } as const] : []),
  ];
  const header = { ...printRow(cells('Date', 'Odometer', { text: 'Work done' }, 'Cost')), leadsNext: true };
  const rows = records.map((record) => {
    const by = [record.performedBy, record.source === 'dealer' && 'Recorded by the dealer'].filter(Boolean).join(' · ');
    // A row is never split, so a note of very many lines is run together to fit a page.
    const lines = withNotes ? record.notes.split('\n').filter((line) => line.trim()) : [];
    const note = [by, lines.join(lines.length > NOTE_LINES_PER_ROW ? ' · ' : '\n')].filter(Boolean).join('\n');
    const work: PrintCell = { text: record.serviceTypes.map(serviceTypeLabel).join(', '), look: 'strong', note };
    const cost = record.costCents === null ? '–' : formatCents(record.costCents);
    return printRow(cells(formatRecordDate(record), formatRecordMileage(record, unit), work, cost), header);
  });
  return [header, ...rows];
}

function describeOdometer({ value, unit, date, ...marks }: CurrentOdometer): string | null {
  if (date === null) return null;
  const when = { ...marks, date };
  return `${formatMileage(value, unit)} ${datePrecision(when) === 'day' ? 'on' : 'as of'} ${formatRecordDate(when)}`;
}

/** The page to print for a buyer. It names the vehicle, and not its owner, nickname or plate. */
export function historyHtml(history: PrintedHistory): string {
  const { vehicle, odometer, today, withCosts } = history;
  const records = oldestFirst(history.records).reverse();
  const name = [describeVehicle(vehicle), vehicle.trim].filter(Boolean).join(' ');
  const [newest, oldest] = [records[0], records.at(-1)];
  const costs = records.flatMap(({ costCents }) => costCents ?? []);
  const total = formatCents(costs.reduce((sum, cents) => sum + cents, 0));
  const uncosted = records.length - costs.length;
  const hasEstimates = records.some((record) => isEstimated(record) || datePrecision(record) === 'estimate');
  return printedDocument(`Service history · ${name} · ${vehicle.vin}`, [
    printTitle('Service history', `${name} · Prepared on ${formatDay(today)}`),
    ...printFacts('Summary', {
      VIN: vehicle.vin,
      Odometer: describeOdometer(odometer),
      Records: formatCount(records.length),
      Period: newest && oldest && [...new Set([oldest, newest].map(formatRecordDate))].join(' to '),
      'Total cost':
        withCosts && costs.length > 0
          ? `${total}${uncosted > 0 ? ` (${formatCount(uncosted)} with no cost given)` : ''}`
          : null,
    }),
    printParagraph('The owner kept these records, except for any marked "Recorded by the dealer".'),
    ...(hasEstimates ? [printParagraph('A date or odometer marked "about" is an estimate.')] : []),
    ...(history.records.some(({ isOverridden }) => isOverridden) ? [printParagraph(NOT_COUNTED)] : []),
    printHeading('Records, newest first'),
    ...recordRows({ ...history, records }),
  ]);
}
