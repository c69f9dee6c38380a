import {
  isOpenAt,
  LEFT_NETWORK_MESSAGE,
  nearestFirst,
  unknownZipMessage,
  weekOf,
  type Coordinates,
  type Dealer,
  type dealerEndpoints,
  type DealerQuery,
  type DealerSearch,
  type WeekHours,
} from '@companion/domain';
import type { StandInCalls } from './calls.ts';
import { refuse, type StandInWorld } from './world.ts';

function mondayToSaturday(opens: string, closes: string): WeekHours {
  return weekOf((day) => (day === 'sunday' ? [] : [{ opens, closes }]));
}

// Arizona's clocks never change, so this is right on any date that a test picks.
const inArizona = {
  timeZone: 'America/Phoenix',
  clock: {
    offsets: [{ from: '2000-01-01T00:00:00Z', minutesEast: -420, label: 'MST' }],
    knownUntil: '2100-01-01T00:00:00Z',
  },
  sample: true,
};

/** In order of distance from central Phoenix, ZIP 85004. */
export const CANNED_DEALERS: readonly [Dealer, Dealer, Dealer] = [
  {
    id: 'sample-phoenix',
    name: 'Phoenix Motors',
    address: '100 Sample Street, Phoenix, AZ 85014',
    lat: 33.5103,
    lng: -112.0556,
    phone: '800-555-0101',
    hours: mondayToSaturday('07:00', '18:00'),
    certifiedRepair: true,
    ...inArizona,
  },
  {
    id: 'sample-tempe',
    name: 'Tempe Auto Center',
    address: '200 Sample Street, Tempe, AZ 85281',
    lat: 33.4227,
    lng: -111.9261,
    phone: '800-555-0102',
    hours: mondayToSaturday('08:30', '21:00'),
    certifiedRepair: false,
    ...inArizona,
  },
  {
    id: 'sample-mesa',
    name: 'Mesa Motor Company',
    address: '300 Sample Street, Mesa, AZ 85201',
    lat: 33.4317,
    lng: -111.8469,
    phone: '800-555-0103',
    hours: null,
    certifiedRepair: true,
    ...inArizona,
  },
];

const ZIPS: Record<string, Omit<DealerSearch, 'dealers'>> = {
  '85004': { origin: { lat: 33.4557, lng: -112.0686 }, place: 'Phoenix, AZ' },
  '85201': { origin: { lat: 33.4317, lng: -111.8469 }, place: 'Mesa, AZ' },
  '02134': { origin: { lat: 42.3535, lng: -71.1329 }, place: 'Allston, MA' },
  '00901': { origin: { lat: 18.4654, lng: -66.1046 }, place: null },
};

const networks = new WeakMap<StandInWorld, Map<string, Dealer>>();

/** One stand-in's dealers by id, which a test may change. */
export function dealerNetwork(world: StandInWorld): Map<string, Dealer> {
  const network = networks.get(world) ?? new Map(CANNED_DEALERS.map((dealer) => [dealer.id, dealer]));
  networks.set(world, network);
  return network;
}

function locate({ zip, lat, lng }: DealerQuery): Omit<DealerSearch, 'dealers'> {
  if (zip === undefined) return { origin: { lat, lng } as Coordinates, place: null };
  return ZIPS[zip] ?? refuse(404, unknownZipMessage(zip));
}

export const dealerCalls: StandInCalls<typeof dealerEndpoints> = {
  searchDealers({ world, query }) {
    const { origin, place } = locate(query);
    const matching = [...dealerNetwork(world).values()].filter(
      (dealer) => (!query.certified || dealer.certifiedRepair) && (!query.openNow || isOpenAt(dealer, world.now())),
    );
    return { origin, place, dealers: nearestFirst(origin, matching).slice(0, query.limit) };
  },
  getDealer: ({ world, params }) => dealerNetwork(world).get(params.id) ?? refuse(404, LEFT_NETWORK_MESSAGE),
};
