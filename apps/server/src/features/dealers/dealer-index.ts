import { isOpenAt, type Coordinates, type DealerQuery } from '@companion/domain';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { DealerListing, NetworkDealer } from './listing.ts';
import { zoneClock } from './zone-clock.ts';

type Filters = Pick<DealerQuery, 'certified' | 'openNow'>;

interface Selection {
  minute: number | null;
  listings: DealerListing[];
  tree: KDBush;
}

export function withClock(listing: DealerListing, now: Date): NetworkDealer {
  return { ...listing, clock: zoneClock(listing.timeZone, now) };
}

/** One dealer list in memory, by id and by position. */
export class DealerIndex {
  readonly #byId: Map<string, DealerListing>;
  readonly #selections = new Map<string, Selection>();
  /** Dealers that open and close together, so that one of them answers for all. */
  #sameTimes?: DealerListing[][];

  constructor(listings: DealerListing[]) {
    this.#byId = new Map(listings.map((listing) => [listing.id, listing]));
  }

  find(id: string, now: Date): NetworkDealer | null {
    const listing = this.#byId.get(id);
    return listing ? withClock(listing, now) : null;
  }

  nearest(origin: Coordinates, { limit, ...filters }: Filters & { limit: number }, now: Date): NetworkDealer[] {
    const { listings, tree } = this.#select(filters, now);
    const places = around(tree, origin.lng, origin.lat, limit);
    return places.map((place) => withClock(listings[place] as DealerListing, now));
  }

  /**
   * Each pair of filters has its own tree, or a search at night would pass every closed dealer on its way to an open
   * one. Doors open and close on the minute, so a tree of open dealers lasts that long.
   */
  #select({ certified, openNow }: Filters, now: Date): Selection {
    const key = `${certified} ${openNow}`;
    const minute = openNow ? Math.floor(now.getTime() / 60_000) : null;
    const known = this.#selections.get(key);
    if (known?.minute === minute) return known;

    const candidates = openNow ? this.#openAt(now) : [...this.#byId.values()];
    const listings = candidates.filter(({ certifiedRepair }) => !certified || certifiedRepair);
    const tree = new KDBush(listings.length);
    for (const { lng, lat } of listings) tree.add(lng, lat);
    const selection = { minute, listings, tree: tree.finish() };
    this.#selections.set(key, selection);
    return selection;
  }

  #openAt(now: Date): DealerListing[] {
    this.#sameTimes ??= [
      ...Map.groupBy(this.#byId.values(), ({ timeZone, hours }) => JSON.stringify([timeZone, hours])).values(),
    ];
    return this.#sameTimes.filter(([first]) => isOpenAt(withClock(first!, now), now)).flat();
  }
}
