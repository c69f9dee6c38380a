import { headingKey, placeColumns, unitNamedIn, type Column } from './columns.ts';
import { quoted, Unreadable, type HistorySheet } from './entries.ts';
import { shapeChecker, type Table } from './table.ts';
import { isOwnHeader, unguarded } from './write-csv.ts';

const SUMMARY = /^(grand ?|sub-?)?(totals?|sum)( (costs?|spent|paid|\d{4}))?:?$/i;
const FUEL_HEADING = /^(fuel|gallons|lit(er|re)s|mpg)/;
const UNIT_ONLY = /^[([]?(mi|miles|kms?|[$€£]|usd|eur|gbp|cad|[dmy]+([-/.][dmy]+){2}|-+)?[)\]]?$/i;

function tidy(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/\u00a0/g, ' ')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .trim();
}

/** Any table whose header passed `isHistoryHeader`. */
export function readSpreadsheet(table: Table): HistorySheet {
  const headings = table.header.cells;
  const places = placeColumns(headings);
  if (!places.service && headings.some((heading) => FUEL_HEADING.test(headingKey(heading)))) {
    throw new Unreadable('This looks like a fuel log. Choose the export of service or repair records.');
  }
  const isOwnExport = isOwnHeader(headings);
  const unit = unitNamedIn(headings[places.odometer?.[0] ?? -1] ?? '');
  const sheet: HistorySheet = { entries: [], problems: [], remarks: [], unit, isOwnExport };
  const faultOf = shapeChecker(table);

  for (const row of table.rows) {
    const cells = row.cells.map(isOwnExport ? unguarded : tidy);
    const all = (column: Column): string[] => places[column]?.flatMap((index) => cells[index] || []) ?? [];
    const one = (column: Column): string => all(column)[0] ?? '';
    if (!/\d/.test(one('date'))) {
      if (cells.every((cell) => UNIT_ONLY.test(cell))) {
        sheet.unit ??= unitNamedIn(one('odometer'));
        continue;
      }
      const repeatsHeader = cells.every((cell, index) => cell === headings[index]?.trim());
      if (repeatsHeader || cells[0]?.startsWith('```') || cells.some((cell) => SUMMARY.test(cell))) continue;
    }
    const fault = faultOf(row);
    if (fault) {
      sheet.problems.push({ line: row.line, message: fault });
      continue;
    }
    sheet.entries.push({
      line: row.line,
      date: one('date'),
      odometer: one('odometer'),
      unit: one('unit'),
      services: all('service'),
      costs: one('cost') ? all('cost') : all('costPart'),
      notes: all('notes').join('\n'),
      shop: one('shop'),
      vehicle: one('vehicle'),
    });
  }

  const used = new Set(Object.values(places).flat());
  const unused = headings.filter(
    (heading, index) => heading.trim() && !used.has(index) && !(isOwnExport && heading === 'Source'),
  );
  if (unused.length > 0) sheet.remarks.push(`Columns not imported: ${unused.slice(0, 10).map(quoted).join(', ')}.`);
  return sheet;
}
