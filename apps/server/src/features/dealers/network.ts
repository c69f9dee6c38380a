import { unknownZipMessage, type Coordinates, type DealerQuery, type DealerSearch } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { findLoaded } from '../../imports/dataset.ts';
import { DealerIndex, withClock } from './dealer-index.ts';
import type { DealerListing, NetworkDealer } from './listing.ts';
import { sampleDealers } from './samples.ts';
import { dealerDataset } from './tables.ts';
import { zips } from './zips.ts';

let samples: DealerIndex | undefined;
const imported = new WeakMap<ServerContext, { importedAt: string; generation: number; index: DealerIndex }>();

function indexBeforeImport({ profile }: ServerContext): DealerIndex {
  return profile.sample ? (samples ??= new DealerIndex(sampleDealers())) : new DealerIndex([]);
}

/** Asks the database which list is live every time, so that each instance follows an import or a restore at once. */
async function currentIndex(context: ServerContext): Promise<DealerIndex> {
  const { db } = context;
  const loaded = await findLoaded(db, dealerDataset);
  if (!loaded) return indexBeforeImport(context);
  const { generation, importedAt } = loaded;
  const known = imported.get(context);
  if (known?.generation === generation && known.importedAt === importedAt) return known.index;

  const rows = await db.selectFrom('dealers').select('listing').where('generation', '=', generation).execute();
  const index = new DealerIndex(rows.map(({ listing }) => JSON.parse(listing) as DealerListing));
  imported.set(context, { generation, importedAt, index });
  return index;
}

/** Null once the dealer has left the network. Inside a transaction, pass `{ ...context, db: trx }`. */
export async function findDealer(context: ServerContext, id: string): Promise<NetworkDealer | null> {
  const { db, now } = context;
  const loaded = await findLoaded(db, dealerDataset);
  if (!loaded) return indexBeforeImport(context).find(id, now());
  // Not from the index, since a booking would hold its lock while a new list is read whole. PostgreSQL refuses NUL.
  const listings = db.selectFrom('dealers').select('listing').where('generation', '=', loaded.generation);
  const row = id.includes('\0') ? undefined : await listings.where('id', '=', id).executeTakeFirst();
  return row ? withClock(JSON.parse(row.listing) as DealerListing, now()) : null;
}

function startingPoint({ zip, lat, lng }: DealerQuery): Omit<DealerSearch, 'dealers'> {
  if (zip === undefined) return { origin: { lat, lng } as Coordinates, place: null };
  const area = zips().find(zip);
  if (!area) throw new HttpProblem(404, unknownZipMessage(zip));
  return { origin: { lat: area.lat, lng: area.lng }, place: area.town };
}

export async function searchDealers(context: ServerContext, query: DealerQuery): Promise<DealerSearch> {
  const start = startingPoint(query);
  return { ...start, dealers: (await currentIndex(context)).nearest(start.origin, query, context.now()) };
}
