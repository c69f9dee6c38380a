import { formatCount, recordEntity } from '@companion/domain';
import { readAppExport } from './app-exports.ts';
import { isHistoryHeader, NO_HEADER } from './columns.ts';
import { MAX_HISTORY_BYTES, Unreadable, type HistorySheet } from './entries.ts';
import { readSpreadsheet } from './spreadsheet.ts';
import { findTable } from './table.ts';

function toText(bytes: Uint8Array): string {
  if (bytes.length > MAX_HISTORY_BYTES) throw new Unreadable(`This file is over ${MAX_HISTORY_BYTES / 2 ** 20} MB.`);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new Unreadable('This file is not UTF-8 text. Open it in your spreadsheet and save it as "CSV UTF-8".');
  }
}

function readText(text: string): HistorySheet {
  if (!text.trim()) throw new Unreadable('This file is empty. Export it again.');
  const fromApp = readAppExport(text);
  if (fromApp) return fromApp;
  const table = findTable(text, isHistoryHeader);
  if (table) return readSpreadsheet(table);
  throw new Unreadable(NO_HEADER);
}

/** Finds the visits in a file. One that cannot be read gives none, and a problem that says why. */
export function openHistory(bytes: Uint8Array): HistorySheet {
  try {
    const sheet = readText(toText(bytes));
    const found = sheet.entries.length + sheet.problems.length;
    if (found === 0) throw new Unreadable(['This file has no service records.', ...sheet.remarks].join(' '));
    if (found > recordEntity.maxPerParent) {
      throw new Unreadable(
        `This file has over ${formatCount(recordEntity.maxPerParent)} records, the most for a vehicle.`,
      );
    }
    return sheet;
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { entries: [], problems: [{ line: null, message: error.message }], remarks: [] };
  }
}
