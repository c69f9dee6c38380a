import { dirname, resolve } from 'node:path';
import { formatCount } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { readCsv, replaceDataset, type ImportFile } from '../../imports/index.ts';
import { OperatorError } from '../../operator-error.ts';
import { exactModelKey, isKnownModel } from '../vin/index.ts';
import { manualFile, type ManualRow } from './manual-file.ts';
import { pdfFault, storePdf, type StoredPdf } from './pdf-file.ts';
import { manualLibrary } from './tables.ts';

const MAX_ROWS = 20_000;

type CheckedRow = ManualRow & { line: number };

export interface ManualImport {
  rowCount: number;
  pdfs: StoredPdf[];
  /** Names that are loaded, but may be misspelled. */
  unknownModels: string[];
}

/** The good rows, under the full path of their PDF. */
async function checkRows(file: ImportFile, makes: readonly string[]): Promise<Map<string, CheckedRow[]>> {
  const byPath = new Map<string, CheckedRow[]>();
  let count = 0;
  for await (const { line, row } of readCsv(file, manualFile(makes))) {
    if (++count > MAX_ROWS) throw new OperatorError(`It has over ${formatCount(MAX_ROWS)} rows.`);
    const path = resolve(dirname(file.path), row.file);
    const rows = byPath.get(path) ?? [];
    const fault = rows.length > 0 ? undefined : await pdfFault(path);
    if (fault) file.reject(line, `file ${JSON.stringify(row.file.slice(0, 200))}: ${fault}`);
    else {
      rows.push({ ...row, line });
      byPath.set(path, rows);
    }
  }
  return byPath;
}

export async function importManuals(context: ServerContext, file: ImportFile): Promise<ManualImport> {
  const pdfs: StoredPdf[] = [];
  let rows: CheckedRow[] = [];
  await replaceDataset(context, manualLibrary, file, async (add) => {
    const byPath = await checkRows(file, context.profile.makes);
    rows = [...byPath.values()].flat();
    // With a bad row nothing will be loaded, so the operator need not wait for the PDFs.
    for (const [path, uses] of file.badRows > 0 ? [] : byPath) {
      file.log(`Storing PDF ${pdfs.length + 1} of ${byPath.size}`);
      const stored = await storePdf(path, pdfs.length, add);
      pdfs.push(stored);
      for (const { make, model, years, title, line } of uses) {
        await add('manuals', { ...stored, ...years, make, model: exactModelKey(make, model), title, line });
      }
    }
    return { rowCount: rows.length, asOf: null, facts: null };
  });
  const unknown = rows.flatMap(({ make, model }) => (isKnownModel(make, model) ? [] : `${make} ${model}`));
  return { rowCount: rows.length, pdfs, unknownModels: [...new Set(unknown)] };
}
