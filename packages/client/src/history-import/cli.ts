import { distanceUnitSchema, localDay, typedOdometerSchema } from '@companion/domain';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { DATE_ORDERS } from './dates.ts';
import { MAX_HISTORY_BYTES } from './entries.ts';
import { openHistory } from './open-history.ts';
import { previewHistory } from './preview.ts';
import { isAnswered, type Answers } from './questions.ts';

const USAGE = `Usage: npm run -s read-history -- FILE [answers]
  --date-order mdy|dmy|ymd   Whether the month, the day or the year comes first
  --unit mi|km               For distances whose unit the file does not give
  --vehicle NAME             One vehicle of several in the file
  --odometer LINE=READING    A line's odometer, or LINE=skip to leave it out. Repeat it for more lines.`;

const lineAnswerSchema = z
  .string()
  .transform((text) => text.split('='))
  .pipe(z.tuple([z.string().regex(/^\d+$/), z.union([z.literal('skip').transform(() => null), typedOdometerSchema])]));

const optionsSchema = z.object({
  'date-order': z.enum(DATE_ORDERS).optional(),
  unit: distanceUnitSchema.optional(),
  vehicle: z.string().optional(),
  odometer: z.array(lineAnswerSchema).default([]),
});

function readArguments(): { file: string; answers: Answers } {
  const text = { type: 'string' } as const;
  const options = { 'date-order': text, unit: text, vehicle: text, odometer: { ...text, multiple: true } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(`The value of --${String(error.issues[0]?.path[0])} is not valid.`);
  if (positionals.length !== 1) throw new Error('Name one file.');
  const { 'date-order': dateOrder, unit, vehicle, odometer } = data;
  return { file: positionals[0]!, answers: { dateOrder, unit, vehicle, odometers: Object.fromEntries(odometer) } };
}

try {
  const { file, answers } = readArguments();
  // One byte past the limit is enough to refuse the file.
  const sheet = openHistory(await buffer(createReadStream(file, { end: MAX_HISTORY_BYTES })));
  const preview = previewHistory(sheet, { today: localDay(new Date()) }, answers);
  const records = preview.records.map(({ line: _line, ...record }) => record);
  const questions = preview.questions.filter((question) => !isAnswered(question, answers));
  console.log(JSON.stringify({ records, questions, problems: preview.problems }, null, 2));
} catch (error) {
  console.error(`${(error as Error).message}\n\n${USAGE}`);
  process.exitCode = 2;
}
