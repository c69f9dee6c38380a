import { addDays, type CalendarDay } from '@companion/domain';

export const DATE_ORDERS = ['mdy', 'dmy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a text means under each order of day, month and year in which it makes sense. */
export type DateReadings = Partial<Record<DateOrder, CalendarDay>>;

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/;
const TIME = /(t|\s)\d{1,2}:\d\d.*$/;
const SPREADSHEET_EPOCH = '1899-12-30';

function toDay(year = '', month = '', day = ''): CalendarDay | undefined {
  if (!/^(\d\d|19\d\d|2\d{3}) \d\d? \d\d?$/.test(`${year} ${month} ${day}`)) return undefined;
  const fullYear = year.padStart(4, '20');
  const date = new Date(Date.UTC(Number(fullYear), Number(month) - 1, Number(day)));
  if (date.getUTCMonth() !== Number(month) - 1) return undefined;
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function inAnyOrder(day: CalendarDay | undefined): DateReadings {
  return { mdy: day, dmy: day, ymd: day };
}

/** The day is the one written: a time of day or a zone never moves it. */
export function readDate(text: string, today: CalendarDay): DateReadings {
  const bare = text.slice(0, 80).normalize('NFKC').toLowerCase().trim().replace(WEEKDAY, '').replace(TIME, '');
  if (/^[34]\d{4}(\.\d+)?$/.test(bare)) return inAnyOrder(addDays(SPREADSHEET_EPOCH, parseInt(bare)));
  const spaced = bare.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3').replace(/(\d)(st|nd|rd|th)\b|\b(of|at)\b/g, '$1');
  const parts: string[] = spaced.match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return {};

  const month = MONTHS.findIndex((name) => parts.some((part) => part.length >= 3 && name.startsWith(part)));
  if (month >= 0) {
    const [first, second] = parts.filter((part) => /\d/.test(part));
    const [year, day] = first?.length === 4 ? [first, second] : [second, first];
    return inAnyOrder(toDay(year, String(month + 1), day));
  }
  const [a, b, c] = parts;
  if (a?.length === 4) return inAnyOrder(toDay(a, b, c));
  const yearFirst = toDay(a, b, c);
  return { mdy: toDay(c, a, b), dmy: toDay(c, b, a), ymd: yearFirst && yearFirst <= today ? yearFirst : undefined };
}

/** The orders that fit every date in a file. Where its dates contradict each other, those that fit any. */
export function possibleOrders(dates: DateReadings[]): DateOrder[] {
  const telling = dates.filter((date) => date.mdy !== date.dmy || date.mdy !== date.ymd);
  const fitAll = DATE_ORDERS.filter((order) => telling.every((date) => date[order]));
  return fitAll.length > 0 ? fitAll : DATE_ORDERS.filter((order) => telling.some((date) => date[order]));
}

/** How often the odometer falls from one day to a later one. */
function stepsBack(dates: DateReadings[], odometers: number[], order: DateOrder): number {
  const visits = dates
    .flatMap((date, at) =>
      date.mdy && date.dmy && odometers[at] ? [{ day: date[order] ?? '', odometer: odometers[at] }] : [],
    )
    .sort((a, b) => a.day.localeCompare(b.day) || a.odometer - b.odometer);
  return visits.filter(({ odometer }, at) => odometer < (visits[at - 1]?.odometer ?? 0)).length;
}

/** One mistyped date must not turn a whole file around: an order that the odometer favors stays possible. */
export function withFavoredOrder(orders: DateOrder[], dates: DateReadings[], odometers: number[]): DateOrder[] {
  const [only] = orders;
  if (orders.length !== 1 || (only !== 'mdy' && only !== 'dmy')) return orders;
  const other = only === 'mdy' ? 'dmy' : 'mdy';
  return stepsBack(dates, odometers, other) < stepsBack(dates, odometers, only) ? ['mdy', 'dmy'] : orders;
}

export function dependsOnOrder(date: DateReadings, orders: DateOrder[]): boolean {
  return new Set(orders.map((order) => date[order])).size > 1;
}
