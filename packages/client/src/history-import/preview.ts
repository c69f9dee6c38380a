import {
  formatDay,
  readWholeDistance,
  recordEntity,
  type CalendarDay,
  type DistanceUnit,
  type Fields,
} from '@companion/domain';
import { unitNamedIn } from './columns.ts';
import { dependsOnOrder, possibleOrders, readDate, withFavoredOrder } from './dates.ts';
import { quoted, Unreadable, type Entry, type HistorySheet, type Problem } from './entries.ts';
import { marksNamedIn } from './estimates-column.ts';
import { costReader, readOdometerCell } from './figures.ts';
import { dateOrderQuestion, odometerQuestion, vehicleQuestion, type Answers, type Question } from './questions.ts';
import { serviceMatcher, servicesIn, type MatchedServices } from './services.ts';
import { splitServices } from './write-csv.ts';

export type FoundRecord = Omit<Fields<'record'>, 'odometerUnit'> & { odometerUnit?: DistanceUnit; line: number };

export interface Preview {
  /** Those that wait for an answer are not among them. */
  records: FoundRecord[];
  /** Answered ones too, so that an answer can be changed. */
  questions: Question[];
  problems: Problem[];
}

export interface ReadingContext {
  today: CalendarDay;
  /** Of the vehicle that the records are for. */
  vin?: string;
  /** The services that the owner has named already. */
  ownTypes?: readonly string[];
}

const recordSchema = recordEntity.schema.partial({ odometerUnit: true });
const LONGEST_SERVICE_TEXT = 4_000;
const GENERAL_VISIT = /^([\d,.]+ ?k?( ?(mi|miles?|km))? |routine |scheduled |annual |dealer )?(service|maintenance)$/i;
const FIELD_NAMES: Record<string, string> = {
  odometer: 'The odometer is out of range.',
  estimatedOdometer: 'The odometer is out of range.',
  costCents: 'The cost is too high.',
  notes: 'The description and notes are too long.',
  performedBy: "The shop's name is too long.",
};

function entriesOfVehicle(
  all: Entry[],
  vin: string | undefined,
  answers: Answers,
  { questions, problems }: Preview,
): Entry[] {
  const keyOf = (name: string): string => name.toUpperCase();
  const names = new Map(all.map(({ vehicle }) => [keyOf(vehicle), vehicle]));
  function own(name: string | undefined): Entry[] {
    const unnamed = name ? all.filter(({ vehicle }) => vehicle === '') : [];
    for (const { line } of unnamed) problems.push({ line, message: 'It does not say which vehicle it is for.' });
    return all.filter(({ vehicle }) => name !== undefined && keyOf(vehicle) === keyOf(name));
  }
  // Rows added by hand to one vehicle's file often leave its name out.
  if (names.size === 2) names.delete('');
  if (vin && names.has(vin)) return names.size === 1 ? all : own(vin);
  const question = vehicleQuestion([...names.values()], vin);
  if (!question) return all;
  questions.push(question);
  return names.size === 1 && answers.vehicle ? all : own(answers.vehicle);
}

function readWork(
  entry: Entry,
  isOwnExport: boolean,
  match: (text: string) => MatchedServices,
): Partial<Fields<'record'>> {
  const described = entry.services.join(', ');
  const text = described || entry.notes;
  if (!text) throw new Unreadable('It does not say what was done.');
  if (text.length > LONGEST_SERVICE_TEXT) throw new Unreadable('The description is too long.');
  if (isOwnExport && described) return { serviceTypes: splitServices(described), notes: entry.notes };
  const { serviceTypes, kept } = match(text);
  // "30k service" says nothing by itself, so its details are read.
  const detailed = GENERAL_VISIT.test(described) ? servicesIn(entry.notes.slice(0, LONGEST_SERVICE_TEXT)) : [];
  return {
    serviceTypes: [...new Set([...serviceTypes, ...detailed])],
    notes: [kept, described && entry.notes].filter(Boolean).join('\n'),
  };
}

/** Turns a file's entries into records. Whatever the file leaves open is asked, never guessed. */
export function previewHistory(sheet: HistorySheet, context: ReadingContext, answers: Answers = {}): Preview {
  const { today, vin, ownTypes = [] } = context;
  const preview: Preview = { records: [], questions: [], problems: [...sheet.problems] };
  const entries = entriesOfVehicle(sheet.entries, vin, answers, preview);
  const matchServices = serviceMatcher(ownTypes);
  const readCost = costReader(sheet.entries);

  const dates = entries.map(({ date }) => readDate(date, today));
  const odometers = entries.map(({ odometer }) => readWholeDistance(odometer) ?? 0);
  const possible = withFavoredOrder(possibleOrders(dates), dates, odometers);
  const stated = possible.filter((order) => order === sheet.dateOrder);
  const orderQuestion = stated.length > 0 ? null : dateOrderQuestion(entries, dates, possible);
  if (orderQuestion) preview.questions.push(orderQuestion);
  const answered = possible.filter((order) => order === answers.dateOrder);
  const orders = [stated, answered].find((known) => known.length > 0) ?? possible;

  function readEntry(entry: Entry, position: number): void {
    const { line } = entry;
    const readings = dates[position]!;
    const isUndecided = dependsOnOrder(readings, orders);
    const date = orders.map((order) => readings[order]).find(Boolean);
    if (!entry.date) throw new Unreadable('It has no date.');
    if (!date) throw new Unreadable(`${quoted(entry.date)} can't be read as a date. Write it like 2024-03-14.`);
    if (!isUndecided && date > today) throw new Unreadable(`${formatDay(date)} is in the future.`);

    const figure = readOdometerCell(entry.odometer);
    // Other apps write 0 for a reading that was never entered.
    const written = figure === 0 && !sheet.isOwnExport ? null : figure;
    const answer = answers.odometers?.[line];
    const odometer = answer === undefined ? written : answer;
    const { data, error } = recordSchema.safeParse({
      date,
      odometer: odometer ?? 0,
      odometerUnit: unitNamedIn(`${entry.odometer} ${entry.unit}`) ?? sheet.unit ?? answers.unit,
      ...readWork(entry, sheet.isOwnExport ?? false, matchServices),
      costCents: readCost(entry),
      performedBy: entry.shop,
      ...marksNamedIn(entry.estimates ?? '', date, written),
    });
    if (error) {
      const { path, message } = error.issues[0]!;
      throw new Unreadable(`${FIELD_NAMES[String(path[0])] ?? 'The services are not valid.'} ${message}`);
    }
    if (written === null) preview.questions.push(odometerQuestion(entry));
    if (odometer !== null && !isUndecided) preview.records.push({ ...data, line });
  }

  for (const [position, entry] of entries.entries()) {
    try {
      readEntry(entry, position);
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      preview.problems.push({ line: entry.line, message: error.message });
    }
  }
  preview.problems.sort((a, b) => (a.line ?? 0) - (b.line ?? 0));
  return preview;
}
