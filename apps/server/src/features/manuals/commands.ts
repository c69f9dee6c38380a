import { formatCount, formatFileSize } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { ImportFile, printList, UNKNOWN_MODELS } from '../../imports/index.ts';
import { importManuals } from './import-manuals.ts';

export async function loadManuals(context: ServerContext, path: string): Promise<void> {
  const { rowCount, pdfs, unknownModels } = await importManuals(context, new ImportFile(path));
  const size = formatFileSize(pdfs.reduce((total, { sizeBytes }) => total + sizeBytes, 0));
  console.log(`Imported manuals. Rows: ${formatCount(rowCount)}. PDFs: ${formatCount(pdfs.length)} (${size}).`);
  printList(UNKNOWN_MODELS, unknownModels);
}
