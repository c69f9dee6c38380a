import { datePrecision, isEstimated, type CalendarDay, type EstimateMarks, type Fields } from '@companion/domain';
import { quoted, Unreadable } from './entries.ts';

/** A column of its own leaves dates and figures as a spreadsheet can sort them. */
export const ESTIMATES_HEADING = 'Estimated values';

const DATE_WORDS = { day: '', month: 'day', estimate: 'date' };

export function estimatesCell(record: Fields<'record'>): string {
  return [DATE_WORDS[datePrecision(record)], isEstimated(record) && 'odometer'].filter(Boolean).join(' and ');
}

export function marksNamedIn(cell: string, date: CalendarDay, odometer: number | null): EstimateMarks {
  const words: string[] =
    cell
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? [];
  if (words.some((word) => !['date', 'day', 'odometer', 'and'].includes(word))) {
    throw new Unreadable(
      `${quoted(ESTIMATES_HEADING)} holds ${quoted(cell)}. Write date, day or odometer, or leave it empty.`,
    );
  }
  return {
    estimatedOdometer: words.includes('odometer') ? odometer : null,
    estimatedDate: words.includes('date') ? date : null,
    monthOnlyDate: words.includes('day') ? date : null,
  };
}
