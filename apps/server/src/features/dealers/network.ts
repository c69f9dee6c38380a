import { unknownZipMessage, type Coordinates, type DealerQuery, type DealerSearch } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { findLoaded } from '../../imports/dataset.ts';
import { DealerIndex } from './dealer-index.ts';
import type { DealerListing, NetworkDealer } from './listing.ts';
import { sampleDealers } from './samples.ts';
import { dealerDataset } from './tables.ts';
import { zips } from './zips.ts';

let samples: DealerIndex | undefined;
// By settings, which outlive a context that was copied to run inside a transaction.
const imported = new WeakMap<
  ServerContext['settings'],
  { importedAt: string; generation: number; index: DealerIndex }
>();

/** Asks the database which list is live every time, so that each instance follows an import or a restore at once. */
async function currentIndex({ db, profile, settings }: ServerContext): Promise<DealerIndex> {
  const loaded = await findLoaded(db, dealerDataset);
  if (!loaded) return profile.sample ? (samples ??= new DealerIndex(sampleDealers())) : new DealerIndex([]);
  const { generation, importedAt } = loaded;
  const known = imported.get(settings);
  if (known?.generation === generation && known.importedAt === importedAt) return known.index;

  const rows = await db.selectFrom('dealers').select('listing').where('generation', '=', generation).execute();
  const index = new DealerIndex(rows.map(({ listing }) => JSON.parse(listing) as DealerListing));
  imported.set(settings, { generation, importedAt, index });
  return index;
}

/** Null once the dealer has left the network. Inside a transaction, pass `{ ...context, db: trx }`. */
export async function findDealer(context: ServerContext, id: string): Promise<NetworkDealer | null> {
  return (await currentIndex(context)).find(id, context.now());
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
