import { dirname, resolve } from 'node:path';
import { formatCount } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { readCsv, replaceDataset, type ImportFile } from '../../imports/index.ts';
import { OperatorError } from '../../operator-error.ts';
import { EVERY_MODEL, exactModelKey, findMake, modelsOf } from '../vin/index.ts';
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
  for await (const { line, row } of readCsv(file, manualFile)) {
    if (++count > MAX_ROWS) throw new OperatorError(`It has over ${formatCount(MAX_ROWS)} rows.`);
    const make = findMake(row.make, makes);
    const path = resolve(dirname(file.path), row.file);
    const rows = byPath.get(path) ?? [];
    const fault = rows.length > 0 ? undefined : await pdfFault(path);
    if (!make) file.reject(line, `make ${JSON.stringify(row.make.slice(0, 60))}: Write one of: ${makes.join(', ')}.`);
    else if (fault) file.reject(line, `file ${JSON.stringify(row.file.slice(0, 200))}: ${fault}`);
    else {
      rows.push({ ...row, make, line });
      byPath.set(path, rows);
    }
  }
  return byPath;
}

function unknownModelsIn(rows: CheckedRow[]): string[] {
  const unknown = [...Map.groupBy(rows, ({ make }) => make)].flatMap(([make, ofMake]) => {
    const known = new Set([EVERY_MODEL, ...modelsOf(make).map(({ model }) => exactModelKey(make, model))]);
    return ofMake.flatMap(({ model }) => (known.has(exactModelKey(make, model)) ? [] : `${make} ${model}`));
  });
  return [...new Set(unknown)];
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
  return { rowCount: rows.length, pdfs, unknownModels: unknownModelsIn(rows) };
}
