import { CSV_SEPARATORS, formatCount } from '@companion/domain';
import Papa from 'papaparse';
import { Unreadable } from './entries.ts';

const HEADER_WITHIN_ROWS = 40;
const MAX_ROWS = 100_000;

export interface Row {
  line: number;
  cells: string[];
  hasBadQuotes: boolean;
}

export interface Table {
  header: Row;
  /** Those below the header that are not empty. */
  rows: Row[];
}

export function countLineEnds(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count += 1;
  return count;
}

function parseRows(text: string, delimiter: string, firstLine: number, most: number): Row[] {
  // The parser takes a quote for text if a space comes before it.
  const tight = text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
  const { data, errors } = Papa.parse<string[]>(tight, { delimiter, newline: '\n', preview: most, fastMode: false });
  const broken = new Set(errors.map(({ row }) => row));
  let nextLine = firstLine;
  return data.map((cells, index) => {
    const line = nextLine;
    nextLine += 1 + countLineEnds(cells.join(''));
    return { line, cells, hasBadQuotes: broken.has(index) };
  });
}

/** The table under the first row that `isHeader` accepts, with whichever separator gives such a row. */
export function findTable(text: string, isHeader: (cells: string[]) => boolean, firstLine = 1): Table | undefined {
  for (const separator of CSV_SEPARATORS) {
    const header = parseRows(text, separator, firstLine, HEADER_WITHIN_ROWS).find(({ cells }) => isHeader(cells));
    if (!header) continue;
    const rows = parseRows(text, separator, firstLine, MAX_ROWS + 1);
    if (rows.length > MAX_ROWS) throw new Unreadable(`This file has over ${formatCount(MAX_ROWS)} rows. Split it up.`);
    return { header, rows: rows.filter(({ line, cells }) => line > header.line && cells.some((cell) => cell.trim())) };
  }
  return undefined;
}

/** Gives the reason why a row's cells may not be under their headings. */
export function shapeChecker({ header, rows }: Table): (row: Row) => string | undefined {
  const width = header.cells.length;
  const fullRows = rows.filter(({ cells }) => cells.length === width).length;
  return (row) => {
    const { cells } = row;
    if (row.hasBadQuotes) return 'A quotation mark is not closed, which can hide the lines after it too.';
    // Empty cells past the end are harmless only where every row has them.
    if (cells.length > width && (fullRows > 0 || cells.slice(width).some((cell) => cell.trim()))) {
      return 'It has more cells than the header. Put quotation marks around any cell that holds the separator.';
    }
    const isOnlyShortRow = cells.length < width && fullRows > 0 && fullRows === rows.length - 1;
    return isOnlyShortRow && row === rows.at(-1)
      ? 'It has fewer cells than the rest. The file may be cut off.'
      : undefined;
  };
}
