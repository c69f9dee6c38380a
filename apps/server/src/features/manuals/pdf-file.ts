import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { formatFileSize, MAX_MANUAL_BYTES } from '@companion/domain';
import type { AddRow } from '../../imports/index.ts';
import { OperatorError } from '../../operator-error.ts';
import { PIECE_BYTES } from './tables.ts';

/** How far from each end of a PDF its marks may be. */
const MARK_WITHIN_BYTES = 4096;

export interface StoredPdf {
  pdf: number;
  sha256: string;
  sizeBytes: number;
}

async function holdsMark(path: string, mark: string, start: number): Promise<boolean> {
  return (await buffer(createReadStream(path, { start, end: start + MARK_WITHIN_BYTES }))).includes(mark);
}

/** Why a file cannot be a manual, judged by its two ends. */
export async function pdfFault(path: string): Promise<string | undefined> {
  try {
    const stats = await stat(path);
    if (!stats.isFile()) return 'It is not a file.';
    if (stats.size > MAX_MANUAL_BYTES) return `It is over the limit of ${formatFileSize(MAX_MANUAL_BYTES)}.`;
    if (!(await holdsMark(path, '%PDF-', 0))) return 'It is not a PDF.';
    return (await holdsMark(path, '%%EOF', Math.max(0, stats.size - MARK_WITHIN_BYTES))) ? undefined : 'It is cut off.';
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    return code === 'ENOENT' ? `There is no file at ${path}.` : `It cannot be read: ${message}`;
  }
}

async function* piecesOf(path: string): AsyncGenerator<Buffer> {
  try {
    yield* createReadStream(path, { highWaterMark: PIECE_BYTES });
  } catch (error) {
    throw new OperatorError(`${path} cannot be read: ${(error as Error).message}.`);
  }
}

export async function storePdf(path: string, pdf: number, add: AddRow): Promise<StoredPdf> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const bytes of piecesOf(path)) {
    hash.update(bytes);
    await add('manual_pieces', { pdf, start: sizeBytes, bytes });
    sizeBytes += bytes.length;
  }
  // A long import gives someone time to overwrite a file that was checked at its start.
  if ((await pdfFault(path)) || (await stat(path)).size !== sizeBytes) {
    throw new OperatorError(`${path} changed during the import.`);
  }
  return { pdf, sha256: hash.digest('hex'), sizeBytes };
}
