import { formatDay, type CalendarDay } from '../basics/calendar-day.ts';
import { convertDistance, formatMileage, type DistanceUnit } from '../basics/distance.ts';
import { datePrecision, formatRecordDate, type EstimateMarks } from '../maintenance/estimates.ts';
import { countingEntries, isEstimated, odometerIn, type CurrentOdometer, type OdometerEntry } from './odometer.ts';

const LIKELY_RISE_MILES = 1_000;
const LIKELY_MILES_PER_DAY = 200;
const LIKELY_MILES_PER_DAY_OF_LIFE = 100;
/** How many entries on each side of a date have a say. */
const NEIGHBOURS = 3;
const DAY_MS = 86_400_000;

/** A date and a figure to check. With the id of a stored entry, it stands in that entry's place. */
export type CheckedEntry = Omit<OdometerEntry, 'id'> & EstimateMarks & { id?: string };

export interface DoubtContext {
  /** The vehicle's readings and records. Estimates and overridden figures among them have no say. */
  known: readonly (OdometerEntry & EstimateMarks)[];
  unit: DistanceUnit;
  modelYear: number;
  today: CalendarDay;
}

/** What is doubtful, in the owner's words. It may be saved all the same, once confirmed. */
export interface OdometerDoubt {
  kind: 'beforeModelYear' | 'highForAge' | 'high' | 'low';
  /** The value in doubt, such as "97,200 mi". */
  subject: string;
  question: string;
  reason: string;
}

/** A figure, and the first and last day on which it may have been read. */
interface Point {
  entry: CheckedEntry;
  figure: number;
  from: number;
  to: number;
}

const dayNumber = (day: CalendarDay): number => Date.parse(day) / DAY_MS;

/** A model year's first vehicles may be built from the January before. */
const firstDayOf = (modelYear: number): CalendarDay => `${modelYear - 1}-01-01`;

function pointOf(entry: CheckedEntry, { unit, today }: DoubtContext): Point {
  const [figure, day, precision] = [odometerIn(unit, entry), dayNumber(entry.date), datePrecision(entry)];
  if (precision === 'estimate') return { entry, figure, from: -Infinity, to: dayNumber(today) };
  return { entry, figure, from: day, to: precision === 'month' ? day + 30 : day };
}

const inOrder = (a: Point, b: Point): number => a.to - b.to || a.figure - b.figure;

/** The allowance shrinks to nothing when the higher figure is the earlier one by some days. */
function disagree(a: Point, b: Point, unit: DistanceUnit): boolean {
  const [low, high] = a.figure < b.figure ? [a, b] : [b, a];
  const likely = convertDistance(LIKELY_RISE_MILES + LIKELY_MILES_PER_DAY * (high.to - low.from), 'mi', unit);
  // Converting may round by one.
  return high.figure - low.figure > Math.max(1, likely);
}

/** The nearest points before and after, nearest first. */
function sidesOf(point: Point, line: Point[]): Point[][] {
  let [place, end] = [0, line.length];
  while (place < end) {
    const middle = (place + end) >> 1;
    if (inOrder(line[middle]!, point) < 0) place = middle + 1;
    else end = middle;
  }
  const after = line.slice(place, place + NEIGHBOURS + 1).filter((other) => other !== point);
  return [line.slice(Math.max(0, place - NEIGHBOURS), place).reverse(), after.slice(0, NEIGHBOURS)];
}

/** The neighbour that speaks against a point. One that fits the others worse is itself the typo, and is passed over. */
function witnessAgainst(point: Point, sides: Point[][], unit: DistanceUnit): Point | undefined {
  const misfit = (one: Point): number => [point, ...sides.flat()].filter((other) => disagree(one, other, unit)).length;
  return sides
    .map((side) => side.find((other) => !disagree(point, other, unit) || misfit(other) <= misfit(point)))
    .find((other) => other && disagree(point, other, unit));
}

function isHighForAge({ figure, to }: Point, { modelYear, unit }: DoubtContext): boolean {
  const age = to - dayNumber(firstDayOf(modelYear));
  return figure > convertDistance(LIKELY_RISE_MILES + LIKELY_MILES_PER_DAY_OF_LIFE * age, 'mi', unit);
}

function aboutFigure(
  kind: OdometerDoubt['kind'],
  { entry, figure }: Point,
  { unit, today }: DoubtContext,
  reason: string,
): OdometerDoubt {
  const [subject, precision] = [formatMileage(figure, unit), datePrecision(entry)];
  const saysDate = precision !== 'estimate' && entry.date !== today;
  const when = saysDate ? ` ${precision === 'day' ? 'on' : 'in'} ${formatRecordDate(entry)}` : '';
  return { kind, subject, question: `Is ${subject}${when} right?`, reason };
}

function againstLatest(figure: number, latest: number, unit: DistanceUnit): string {
  const gap = formatMileage(Math.abs(figure - latest), unit);
  return `That is ${gap} ${figure < latest ? 'lower' : 'more'} than the latest reading, ${formatMileage(latest, unit)}.`;
}

function against(point: Point, witness: Point, isLatest: boolean, unit: DistanceUnit): string {
  if (isLatest && witness.to <= point.to) return againstLatest(point.figure, witness.figure, unit);
  const isHigher = point.figure > witness.figure;
  const gap = formatMileage(Math.abs(point.figure - witness.figure), unit);
  const other = `the ${formatMileage(witness.figure, unit)} of ${formatRecordDate(witness.entry)}`;
  const isBackwards = isHigher ? point.to < witness.from : witness.to < point.from;
  const why = isBackwards ? `, though it is ${isHigher ? 'earlier' : 'later'}` : ', which is far for so short a time';
  return `That is ${gap} ${isHigher ? 'more' : 'lower'} than ${other}${why}.`;
}

function aboutDate(entry: CheckedEntry, { modelYear }: DoubtContext): OdometerDoubt | null {
  if (datePrecision(entry) === 'estimate' || entry.date >= firstDayOf(modelYear)) return null;
  const subject = formatRecordDate(entry);
  const reason = `That is before this ${modelYear} vehicle was built.`;
  return { kind: 'beforeModelYear', subject, question: `Is ${subject} right?`, reason };
}

function aboutPoint(point: Point, lines: Point[][], context: DoubtContext): OdometerDoubt | null {
  const { unit, modelYear } = context;
  for (const line of lines) {
    const witness = witnessAgainst(point, sidesOf(point, line), unit);
    if (!witness) continue;
    const reason = against(point, witness, line === lines[0] && witness === line.at(-1), unit);
    return aboutFigure(point.figure > witness.figure ? 'high' : 'low', point, context, reason);
  }
  // A vehicle that is driven hard is asked about once.
  const isHigh = (one: Point): boolean => isHighForAge(one, context);
  if (!isHigh(point) || sidesOf(point, lines[0]!).flat().some(isHigh)) return null;
  const by = point.from === -Infinity || point.entry.date === context.today ? '' : ` by ${formatDay(point.entry.date)}`;
  return aboutFigure('highForAge', point, context, `That is unusually far for a ${modelYear} vehicle${by}.`);
}

/** Checks each entry's date and figure against the model year, the known entries and the rest of the batch. */
export function odometerDoubts<Entry extends CheckedEntry>(
  entries: readonly Entry[],
  context: DoubtContext,
): Map<Entry, OdometerDoubt> {
  const replaced = new Set(entries.map(({ id }) => id));
  const hasSay = ({ entry, from }: Point): boolean => from !== -Infinity && !isEstimated(entry);
  const others = countingEntries(context.known).filter(({ id }) => !replaced.has(id));
  const known = others.map((entry) => pointOf(entry, context)).filter(hasSay);
  const points = entries.map((entry) => pointOf(entry, context));
  // The known entries speak first and alone, so that a file which is wrong throughout cannot outvote them.
  const lines = [known.sort(inOrder), [...known, ...points.filter(hasSay)].sort(inOrder)];
  const doubts = new Map<Entry, OdometerDoubt>();
  for (const [at, entry] of entries.entries()) {
    const doubt = aboutDate(entry, context) ?? (isEstimated(entry) ? null : aboutPoint(points[at]!, lines, context));
    if (doubt) doubts.set(entry, doubt);
  }
  return doubts;
}

export function odometerDoubt(entry: CheckedEntry, context: DoubtContext): OdometerDoubt | null {
  return odometerDoubts([entry], context).get(entry) ?? null;
}

/** For a reading that is to become the odometer. Any lower one is doubtful, since it overrides what is higher. */
export function readingDoubt(
  reading: CheckedEntry,
  current: CurrentOdometer,
  context: DoubtContext,
): OdometerDoubt | null {
  const point = pointOf(reading, context);
  if (point.figure >= current.value) return odometerDoubt(reading, context);
  const reason = againstLatest(point.figure, current.value, context.unit);
  return aboutDate(reading, context) ?? aboutFigure('low', point, context, reason);
}
