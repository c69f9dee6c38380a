import { headingKey, placeColumns, unitNamedIn, type Column } from './columns.ts';
import { quoted, Unreadable, type HistorySheet } from './entries.ts';
import { overrulesCategory } from './services.ts';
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

const BARE_COST_PART = /^(parts|labou?r|(sales)?tax(es)?|fees)$/;
const MONEY_OR_NOTHING = /^[\s$€£-]*[\d.,\s]*[\s$€£]*$/;

/** "Parts" may hold a list of parts instead, so such a column counts only if all of it is money. */
function bareCostParts({ header, rows }: Table): number[] {
  return header.cells
    .slice(0, 100)
    .flatMap((heading, index) =>
      BARE_COST_PART.test(headingKey(heading)) &&
      rows.every(({ cells }) => MONEY_OR_NOTHING.test((cells[index] ?? '').slice(0, 40)))
        ? [index]
        : [],
    );
}

/** "1,200.00" without quotation marks falls into two cells. */
function hasSplitCost(cells: string[], at: number | undefined, costParts: number[]): boolean {
  if (at === undefined || costParts.includes(at + 1)) return false;
  return /^[$€£]?\d{1,3}$/.test(cells[at] ?? '') && /^\d{3}\.\d\d$/.test(cells[at + 1] ?? '');
}

const SPLIT_COST = 'Its cost seems split at a comma. Put quotation marks around it, or leave the comma out.';

/** Any table whose header passed `isHistoryHeader`. */
export function readSpreadsheet(table: Table): HistorySheet {
  const headings = table.header.cells;
  const places = placeColumns(headings);
  if (!places.service && !places.category && headings.some((heading) => FUEL_HEADING.test(headingKey(heading)))) {
    throw new Unreadable('This looks like a fuel log. Choose the export of service or repair records.');
  }
  const costParts = [...(places.costPart ?? []), ...bareCostParts(table)];
  places.costPart = costParts;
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
    const fault =
      faultOf(row) ?? (!isOwnExport && hasSplitCost(cells, places.cost?.[0], costParts) ? SPLIT_COST : undefined);
    if (fault) {
      sheet.problems.push({ line: row.line, message: fault });
      continue;
    }
    const isOverruled = one('category') !== '' && overrulesCategory(all('service').join('\n').slice(0, 4_000));
    sheet.entries.push({
      line: row.line,
      date: one('date'),
      odometer: one('odometer'),
      unit: one('unit'),
      services: isOverruled ? all('service') : [...all('service'), ...all('category')],
      costs: one('cost') ? all('cost') : all('costPart'),
      notes: [...(isOverruled ? all('category') : []), ...all('notes')].join('\n'),
      shop: one('shop'),
      vehicle: one('vehicle'),
      estimates: one('estimates'),
    });
  }

  const costHeading = headings[places.cost?.[0] ?? -1];
  if (costHeading && costParts.length > 0 && !/total/i.test(costHeading)) {
    const parts = costParts.map((index) => quoted(headings[index] ?? '')).join(', ');
    sheet.remarks.push(`${quoted(costHeading)} is taken as the whole cost, so ${parts} is not added to it.`);
  }
  const used = new Set(Object.values(places).flat());
  const unused = headings.filter(
    (heading, index) => heading.trim() && !used.has(index) && !(isOwnExport && heading === 'Source'),
  );
  if (unused.length > 0) sheet.remarks.push(`Columns not imported: ${unused.slice(0, 10).map(quoted).join(', ')}.`);
  return sheet;
}
