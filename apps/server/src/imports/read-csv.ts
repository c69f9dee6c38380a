import { pipeline } from 'node:stream';
import { CSV_SEPARATORS, nameKey } from '@companion/domain';
import { CsvError, parse, type Info } from 'csv-parse';
import type { z } from 'zod';
import { OperatorError } from '../operator-error.ts';
import type { ImportFile } from './import-file.ts';

const HEADER_WITHIN_LINES = 30;
const MAX_ROW_BYTES = 1_000_000;

export interface CsvLayout<Schema extends z.ZodObject> {
  /** Its keys are the columns. It is given trimmed text, and a column whose schema takes `undefined` may be absent. */
  row: Schema;
  /** Other headings for a column. Case, spaces and punctuation never matter. */
  aliases?: { [Column in keyof Schema['shape']]?: string[] };
}

interface Header {
  separator: string;
  line: number;
  cells: string[];
  places: [column: string, index: number][];
}

/** PostgreSQL refuses NUL in text, and the parser leaves the quotes on a cell that has a space after them. */
function tidyCell(cell: string): string {
  if (!/[\0"]/.test(cell)) return cell.trim();
  return cell
    .replaceAll('\0', '')
    .replace(/^"(.*)" +$/s, '$1')
    .trim();
}

/** The rows that are not empty. */
async function* records(
  file: ImportFile,
  separator: string,
  fromLine = 1,
): AsyncGenerator<{ line: number; cells: string[] }> {
  const parser = parse({
    bom: true,
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: fromLine,
    info: true,
    ltrim: separator !== '\t',
    max_record_size: MAX_ROW_BYTES,
    relax_column_count: true,
    relax_quotes: true,
  });
  // An error on either side reaches the loop through the parser.
  pipeline(file.bytes(), parser, () => undefined);
  for await (const { record, info } of parser as AsyncIterable<{ record: string[]; info: Info }>) {
    const cells = record.map(tidyCell);
    if (cells.some(Boolean)) yield { line: info.lines, cells };
  }
}

/** The first line that names every required column, with whichever separator makes it do so. */
async function findHeader(file: ImportFile, { row, aliases }: CsvLayout<z.ZodObject>): Promise<Header> {
  const columns = Object.entries<z.ZodType>(row.shape).map(([name, schema]) => ({
    name,
    keys: [name, ...(aliases?.[name] ?? [])].map(nameKey),
    required: !schema.safeParse(undefined).success,
  }));
  let fewestMissing = columns.filter(({ required }) => required);
  for (const separator of CSV_SEPARATORS) {
    try {
      for await (const { line, cells } of records(file, separator)) {
        if (line > HEADER_WITHIN_LINES) break;
        const headings = cells.map(nameKey);
        const missing = columns.filter(({ keys, required }) => required && !keys.some((key) => headings.includes(key)));
        if (missing.length < fewestMissing.length) fewestMissing = missing;
        if (missing.length > 0) continue;

        const places = columns.flatMap(({ name, keys }): Header['places'] => {
          const key = keys.find((candidate) => headings.includes(candidate));
          if (key === undefined) return [];
          if (headings.indexOf(key) === headings.lastIndexOf(key)) return [[name, headings.indexOf(key)]];
          throw new OperatorError(`Line ${line} has the column ${name} twice.`);
        });
        return { separator, line, cells, places };
      }
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
    }
  }
  throw new OperatorError(
    `It has no header row with ${fewestMissing.map(({ name }) => name).join(', ')}. ` +
      `The columns are: ${columns.map(({ name }) => name).join(', ')}.`,
  );
}

function describeIssue({ path, message }: z.core.$ZodIssue, texts: Record<string, string>): string {
  const column = String(path[0] ?? '');
  return column ? `${column} ${JSON.stringify((texts[column] ?? '').slice(0, 60))}: ${message}` : message;
}

/** The good rows of a CSV file as people save it. Each bad row is named through `file.reject`. */
export async function* readCsv<Schema extends z.ZodObject>(
  file: ImportFile,
  layout: CsvLayout<Schema>,
): AsyncGenerator<{ line: number; row: z.output<Schema> }> {
  const header = await findHeader(file, layout as CsvLayout<z.ZodObject>);
  const width = header.cells.findLastIndex(Boolean) + 1;
  let shortLine: number | undefined;
  try {
    for await (const { line, cells } of records(file, header.separator, header.line)) {
      // Files that were joined together repeat their header.
      if (line <= header.line || header.cells.every((heading, index) => heading === cells[index])) continue;
      shortLine = cells.length < width ? line : undefined;
      if (cells.slice(header.cells.length).some(Boolean)) {
        file.reject(line, `It has more cells than the header. Put quotes around text that holds the separator.`);
        continue;
      }
      const texts = Object.fromEntries(header.places.map(([column, index]) => [column, cells[index] ?? '']));
      const { data, error } = layout.row.safeParse(texts);
      if (error) file.reject(line, error.issues.map((issue) => describeIssue(issue, texts)).join(' '));
      else yield { line, row: data };
    }
  } catch (error) {
    throw error instanceof CsvError ? new OperatorError(`It is cut off or is not valid CSV. ${error.message}.`) : error;
  }
  if (shortLine) throw new OperatorError(`It looks cut off: its last row, on line ${shortLine}, lacks some cells.`);
}
