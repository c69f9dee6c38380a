import {
  datePrecision,
  odometerIn,
  serviceKey,
  type CalendarDay,
  type DistanceUnit,
  type Fields,
  type OwnerRow,
} from '@companion/domain';
import type { LocalStore } from '../store/local-store.ts';
import type { HistorySheet } from './entries.ts';
import { previewHistory, type FoundRecord, type Preview } from './preview.ts';
import { isAnswered, UNIT_QUESTION, type Answers, type Question } from './questions.ts';

export type PlannedRecord = Required<FoundRecord>;

export interface ImportPlan extends Preview {
  /** Only those that the vehicle lacks. */
  records: PlannedRecord[];
  unanswered: Question[];
  alreadyThere: number;
}

export interface ImportTarget {
  vehicle: OwnerRow<'vehicle'>;
  existing: readonly Fields<'record'>[];
  today: CalendarDay;
}

/** Each existing record accounts for one row only, so two like jobs on one day are both kept. */
function withoutExisting(
  found: PlannedRecord[],
  existing: ImportTarget['existing'],
  unit: DistanceUnit,
): PlannedRecord[] {
  const visitOf = (record: Fields<'record'>): string =>
    JSON.stringify([record.date, odometerIn(unit, record), record.serviceTypes.map(serviceKey).sort()]);
  const wholeOf = (record: Fields<'record'>): string => `${visitOf(record)} ${record.costCents} ${record.notes}`;
  const butForOdometer = ({ date, serviceTypes, costCents }: Fields<'record'>): string =>
    JSON.stringify([date, serviceTypes.map(serviceKey).sort(), costCents]);
  // Two jobs of one visit differ in cost or notes, unless they have neither.
  const butForServices = (record: Fields<'record'>): string =>
    record.costCents || record.notes
      ? JSON.stringify([record.date, odometerIn(unit, record), record.costCents, record.notes])
      : wholeOf(record);
  const butForDate = (record: Fields<'record'>): string =>
    JSON.stringify([odometerIn(unit, record), record.serviceTypes.map(serviceKey).sort(), record.costCents]);
  let [fresh, unclaimed] = [found, existing];
  // Exact copies pair off first. What is left may be the same visit, edited since.
  for (const keyOf of [wholeOf, visitOf, butForOdometer, butForServices, butForDate]) {
    const byKey = new Map<string, Fields<'record'>[]>();
    for (const record of unclaimed) {
      const key = keyOf(record);
      if (!byKey.get(key)?.push(record)) byKey.set(key, [record]);
    }
    // Only a date that was not exact can have been replaced by the real one.
    const isExempt = (record: PlannedRecord): boolean => keyOf === butForDate && datePrecision(record) === 'day';
    fresh = fresh.filter((record) => isExempt(record) || !byKey.get(keyOf(record))?.pop());
    unclaimed = [...byKey.values()].flat();
  }
  return fresh;
}

/** What importing a file into a vehicle would add. */
export function planImport(
  sheet: HistorySheet,
  { vehicle, existing, today }: ImportTarget,
  answers: Answers,
): ImportPlan {
  const ownTypes = [...new Set(existing.flatMap(({ serviceTypes }) => serviceTypes))];
  const preview = previewHistory(sheet, { today, vin: vehicle.vin, ownTypes }, { ...answers, unit: undefined });
  const lacksUnit = preview.records.some(({ odometerUnit }) => !odometerUnit);
  const questions = lacksUnit ? [...preview.questions, UNIT_QUESTION] : preview.questions;
  const found = preview.records.flatMap(({ odometerUnit = answers.unit, ...record }) =>
    odometerUnit ? [{ ...record, odometerUnit }] : [],
  );
  const records = withoutExisting(found, existing, vehicle.odometerUnit);
  const unanswered = questions.filter((question) => !isAnswered(question, answers));
  return { ...preview, records, questions, unanswered, alreadyThere: found.length - records.length };
}

/** Saves all of them or none. */
export function saveImport(store: LocalStore, vehicleId: string, records: PlannedRecord[]): Promise<void> {
  const rows = records.map(({ line: _line, source: _source, ...fields }) => ({ fields }));
  return store.edit((editor) => editor.createMany('record', vehicleId, rows));
}
