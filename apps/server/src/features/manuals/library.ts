import { manualUrl, type Manual, type OwnerRow } from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { findLoaded } from '../../imports/dataset.ts';
import { EVERY_MODEL, exactModelKey } from '../vin/index.ts';
import type { SampleManual } from './samples.ts';
import { manualLibrary, PIECE_BYTES } from './tables.ts';

const BYTES_PER_QUERY = 512 * 1024;

type Vehicle = Pick<OwnerRow<'vehicle'>, 'id' | 'make' | 'model' | 'year'>;

export interface ManualContent {
  sizeBytes: number;
  /** From `start` up to, but without, `end`. */
  read(start: number, end: number): Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
}

let samples: Promise<SampleManual[]> | undefined;

/** Drawn on first use, so that start-up does not load the PDF library. */
async function samplesFor({ profile }: ServerContext): Promise<SampleManual[]> {
  return profile.sample ? (samples ??= import('./samples.ts').then((module) => module.drawSamples())) : [];
}

/** The model's own manuals, then those for every model of its make. */
export async function listManuals(context: ServerContext, vehicle: Vehicle): Promise<Manual[]> {
  const loaded = await findLoaded(context.db, manualLibrary);
  const found = loaded
    ? await context.db
        .selectFrom('manuals')
        .select(['sha256', 'title', 'sizeBytes'])
        .where((row) => row.and({ generation: loaded.generation, make: vehicle.make }))
        .where('model', 'in', [exactModelKey(vehicle.make, vehicle.model), EVERY_MODEL])
        .where('firstYear', '<=', vehicle.year)
        .where('lastYear', '>=', vehicle.year)
        .orderBy('model', 'desc')
        .orderBy('line')
        .execute()
    : await samplesFor(context);
  const byId = new Map<string, Manual>();
  for (const { sha256: id, title, sizeBytes } of found) {
    if (!byId.has(id))
      byId.set(id, { id, vehicleId: vehicle.id, title, url: manualUrl(id), sizeBytes, sample: !loaded });
  }
  return [...byId.values()];
}

async function* readPieces(
  db: Db,
  key: { generation: number; pdf: number },
  start: number,
  end: number,
): AsyncGenerator<Uint8Array> {
  for (let from = start; from < end; from += BYTES_PER_QUERY) {
    const to = Math.min(from + BYTES_PER_QUERY, end);
    const pieces = await db
      .selectFrom('manual_pieces')
      .select(['start', 'bytes'])
      .where((row) => row.and(key))
      .where('start', '>', from - PIECE_BYTES)
      .where('start', '<', to)
      .orderBy('start')
      .execute();
    const part = Buffer.concat(
      pieces.map((piece) => piece.bytes.subarray(Math.max(0, from - piece.start), to - piece.start)),
    );
    if (part.length !== to - from) throw new Error('A manual was removed while it was being sent.');
    yield part;
  }
}

export async function findContent(context: ServerContext, id: string): Promise<ManualContent | undefined> {
  const { db } = context;
  const loaded = await findLoaded(db, manualLibrary);
  if (!loaded) {
    const sample = (await samplesFor(context)).find(({ sha256 }) => sha256 === id);
    return sample && { sizeBytes: sample.sizeBytes, read: (start, end) => [sample.bytes.subarray(start, end)] };
  }
  const { generation } = loaded;
  const row = await db
    .selectFrom('manuals')
    .select(['pdf', 'sizeBytes'])
    .where((manual) => manual.and({ generation, sha256: id }))
    .limit(1)
    .executeTakeFirst();
  if (!row) return undefined;
  return { sizeBytes: row.sizeBytes, read: (start, end) => readPieces(db, { generation, pdf: row.pdf }, start, end) };
}
