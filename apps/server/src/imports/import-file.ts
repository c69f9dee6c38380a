import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { crc32 } from 'node:zlib';
import type { Entry } from 'yauzl';
import { OperatorError } from '../operator-error.ts';

const MAX_IMPORT_BYTES = 8 * 1024 ** 3;
const MAX_BAD_ROWS = 200;
const PROGRESS_EVERY_MS = 2_000;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** Folders, and the hidden files that archivers add. */
const ZIP_CLUTTER = /\/$|(^|\/)(\.|__MACOSX)/;

type Log = (line: string) => void;

/** An operator's file, plain or zipped, and the tally of what is wrong with it. */
export class ImportFile {
  readonly path: string;
  readonly name: string;
  readonly log: Log;
  badRows = 0;
  #lastProgress = performance.now();

  constructor(path: string, log: Log = console.error) {
    this.path = path;
    this.name = basename(path);
    this.log = log;
  }

  /** Names a bad row. Reading goes on so that one run names them all, but the file will not be loaded. */
  reject(line: number, cause: string): void {
    this.log(`Line ${line}: ${cause}`);
    this.badRows += 1;
    if (this.badRows >= MAX_BAD_ROWS) throw new OperatorError(`Reading stopped after ${MAX_BAD_ROWS} bad rows.`);
  }

  /** The contents from the start, each time that it is called. */
  async *bytes(): AsyncGenerator<Buffer> {
    try {
      const handle = await open(this.path);
      const [{ size }, { buffer }] = await Promise.all([handle.stat(), handle.read(Buffer.alloc(4), 0, 4, 0)]).finally(
        () => handle.close(),
      );
      if (buffer.toString('latin1') === ZIP_SIGNATURE) yield* this.#unzip();
      else yield* this.#withProgress(() => createReadStream(this.path), size);
    } catch (error) {
      if (error instanceof OperatorError) throw error;
      throw new OperatorError(`The file cannot be read (${(error as Error).message}).`);
    }
  }

  async *#unzip(): AsyncGenerator<Buffer> {
    // In the package's bundle, a CommonJS library that is loaded late has only its default export.
    const { default: yauzl } = await import('yauzl');
    const zip = await yauzl.openPromise(this.path, { autoClose: false }).catch(() => {
      throw new OperatorError('The zip file is cut off or damaged.');
    });
    try {
      const entries: Entry[] = [];
      for await (const entry of zip.eachEntry()) {
        if (!ZIP_CLUTTER.test(entry.fileName) && entries.push(entry) > 1) break;
      }
      const [entry] = entries;
      if (!entry || entries.length > 1) {
        throw new OperatorError('A zip file must hold exactly one file. Save a spreadsheet as CSV first.');
      }
      let checksum = 0;
      for await (const chunk of this.#withProgress(() => zip.openReadStreamPromise(entry), entry.uncompressedSize)) {
        checksum = crc32(chunk, checksum);
        yield chunk;
      }
      if (checksum !== entry.crc32) throw new OperatorError('The zip file is damaged: its checksum does not match.');
    } finally {
      zip.close();
    }
  }

  async *#withProgress(
    start: () => AsyncIterable<Buffer> | Promise<AsyncIterable<Buffer>>,
    size: number,
  ): AsyncGenerator<Buffer> {
    if (size === 0) throw new OperatorError('The file is empty.');
    if (size > MAX_IMPORT_BYTES) throw new OperatorError('The file is over the limit of 8 GB.');
    let done = 0;
    for await (const chunk of await start()) {
      done += chunk.length;
      if (performance.now() - this.#lastProgress > PROGRESS_EVERY_MS) {
        this.#lastProgress = performance.now();
        this.log(`Reading ${this.name}: ${Math.floor((100 * done) / size)}%`);
      }
      yield chunk;
    }
  }
}
