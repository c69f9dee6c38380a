import { calendarDaySchema, type CalendarDay } from '@companion/domain';
import type { ImportFile } from '../../imports/index.ts';
import { OperatorError } from '../../operator-error.ts';

/** Files from before May 2025 lack the last two fields. */
const FIELD_COUNTS = [27, 29];
/** NHTSA's longest record has 17,108 characters. */
const MAX_LINE_LENGTH = 100_000;
const FIRST_RECORD_WITHIN_LINES = 30;
const RECORD_START = /^[^\t]*\t\s*\d\d[A-Z][\w-]{3,9}\s*\t/i;

/** The fields that we use of NHTSA's record, as text. */
export interface FlatRecord {
  line: number;
  /** Why its fields after the model cannot be trusted. */
  fault?: string;
  code: string;
  make: string;
  model: string;
  year: string;
  makerCodes: string;
  component: string;
  type: string;
  reportedOn: string;
  createdOn: string;
  defect: string;
  risk: string;
  remedy: string;
  doNotDrive: string;
  parkOutside: string;
}

/** The day in a YYYYMMDD field, which is often blank. */
export function readFlatDate(text: string): CalendarDay | null {
  return calendarDaySchema.safeParse(text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')).data ?? null;
}

/** Ends with the text after the last line break, which is empty in a file that is whole. */
async function* lines(file: ImportFile): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  let rest = '';
  for await (const chunk of file.bytes()) {
    const whole = (rest + decoder.decode(chunk, { stream: true })).split('\n');
    rest = whole.pop() ?? '';
    if (rest.length > MAX_LINE_LENGTH) throw new OperatorError("Its lines are too long for NHTSA's recall file.");
    yield* whole;
  }
  yield rest;
}

function toRecord(line: number, fields: string[], fault: string | undefined): FlatRecord {
  const field = (number: number): string => fields[number - 1]?.trim() ?? '';
  return {
    line,
    fault,
    code: field(2),
    make: field(3),
    model: field(4),
    year: field(5),
    makerCodes: field(6),
    component: field(7),
    type: field(11),
    reportedOn: field(16),
    createdOn: field(17),
    defect: field(20),
    risk: field(21),
    remedy: field(22),
    doNotDrive: field(28),
    parkOutside: field(29),
  };
}

/** The records of NHTSA's flat file, which has tabs and no quoting: a field may start with a quote that never ends. */
export async function* readFlatFile(file: ImportFile): AsyncGenerator<FlatRecord> {
  let line = 0;
  let width: number | undefined;
  let last: FlatRecord | undefined;
  let endsInRecord = true;
  for await (const text of lines(file)) {
    line += 1;
    if (!last && line > FIRST_RECORD_WITHIN_LINES) break;
    if (!text.trim()) continue;
    if (!RECORD_START.test(text)) {
      // Above the first record it is a title or a header. Below a faulty one it is that record's other half.
      const isExplained = last
        ? last.fault
        : /CAMP/i.test(text.slice(0, 30)) || !/\t.*\t\d{4}\t/.test(text.slice(0, 400));
      if (!isExplained) file.reject(line, 'Its second field is not a campaign number.');
      endsInRecord = Boolean(last?.fault) && text.endsWith('\r');
      continue;
    }
    const fields = text.split('\t');
    if (FIELD_COUNTS.includes(fields.length)) width ??= fields.length;
    const isWhole =
      fields.length === width ||
      (fields.length > (width ?? 29) &&
        !fields
          .slice(width ?? 29)
          .join('')
          .trim());
    last = toRecord(line, fields, isWhole ? undefined : `It has ${fields.length} fields, not ${width ?? 29}.`);
    endsInRecord = isWhole || fields.length > (width ?? 29);
    yield last;
  }
  if (!last)
    throw new OperatorError(
      "It is not NHTSA's recall file, whose lines are tab-separated and start with a record number and a campaign number.",
    );
  if (!endsInRecord) throw new OperatorError('It looks cut off: it ends in the middle of a record.');
}
