import { formatDay, type DistanceUnit } from '@companion/domain';
import { dependsOnOrder, type DateOrder, type DateReadings } from './dates.ts';
import { quoted, type Entry } from './entries.ts';

export interface Answers {
  dateOrder?: DateOrder;
  unit?: DistanceUnit;
  vehicle?: string;
  /** By line. A figure also replaces the file's own, and null leaves the line out. */
  odometers?: Record<number, number | null>;
}

export interface ChoiceQuestion {
  kind: 'dateOrder' | 'unit' | 'vehicle';
  message: string;
  options: { value: string; label: string }[];
}

export interface OdometerQuestion {
  kind: 'odometer';
  message: string;
  line: number;
  /** The line's date and service, as written. */
  about: string;
}

export type Question = ChoiceQuestion | OdometerQuestion;

export function isAnswered(question: Question, answers: Answers): boolean {
  if (question.kind === 'odometer') return answers.odometers?.[question.line] !== undefined;
  return question.options.some(({ value }) => value === answers[question.kind]);
}

export const UNIT_QUESTION: ChoiceQuestion = {
  kind: 'unit',
  message: "Are the file's distances in miles or kilometers?",
  options: [
    { value: 'mi', label: 'Miles' },
    { value: 'km', label: 'Kilometers' },
  ],
};

const ORDER_NAMES = { mdy: 'Month first', dmy: 'Day first', ymd: 'Year first' };

export function dateOrderQuestion(entries: Entry[], dates: DateReadings[], orders: DateOrder[]): ChoiceQuestion | null {
  const example = dates.findIndex((date) => dependsOnOrder(date, orders));
  if (example < 0) return null;
  return {
    kind: 'dateOrder',
    message: `Does the day or the month come first in ${quoted(entries[example]!.date)}?`,
    options: orders.map((value) => {
      const day = dates[example]![value];
      return { value, label: day ? `${ORDER_NAMES[value]}: ${formatDay(day)}` : ORDER_NAMES[value] };
    }),
  };
}

/** `names` are the file's vehicles. It is asked when there are several, or one with another VIN. */
export function vehicleQuestion(names: string[], vin: string | undefined): ChoiceQuestion | null {
  const isOtherVin = vin !== undefined && /^\w{17}$/.test(names[0] ?? '');
  if (names.length < 2 && !isOtherVin) return null;
  return {
    kind: 'vehicle',
    message:
      names.length > 1 ? 'Which vehicle in the file is this one?' : 'The file has another VIN. Use its records anyway?',
    options: names.map((value) => ({ value, label: value || 'Rows with no vehicle' })),
  };
}

export function odometerQuestion({ line, date, services, notes }: Entry): OdometerQuestion {
  const about = `${date}, ${quoted(services[0] ?? notes)}`;
  return { kind: 'odometer', message: `What did the odometer read on line ${line} (${about})?`, line, about };
}
