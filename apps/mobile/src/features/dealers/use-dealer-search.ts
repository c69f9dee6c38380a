import {
  isOpenAt,
  isWithinReach,
  nearestFirst,
  type Coordinates,
  type Dealer,
  type DealerSearch,
} from '@companion/domain';
import type { Api } from '@companion/client';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAppState, useOnline } from '@/shared/app-state';

export type SearchStart = { zip: string } | { position: Coordinates; following: boolean };

export interface SearchFilters {
  certifiedOnly: boolean;
  openOnly: boolean;
}

export interface FoundDealers extends DealerSearch {
  /** None within reach is open, so `dealers` are the nearest closed ones. */
  noneOpen: boolean;
}

export interface DealerSearchState {
  found: FoundDealers | undefined;
  error: Error | null;
  retry: () => void;
}

const CLOSED_ONES_SHOWN = 3;

/** The server needs only the neighbourhood. The exact position stays on the phone, which works out the distances. */
function toQuery(start: SearchStart): { zip: string } | Coordinates {
  if ('zip' in start) return start;
  return { lat: Number(start.position.lat.toFixed(2)), lng: Number(start.position.lng.toFixed(2)) };
}

/** For open dealers it asks for the nearest of any kind too, since those may open while the list is in view. */
async function fetchDealers(api: Api, start: SearchStart, filters: SearchFilters): Promise<DealerSearch> {
  const query = { ...toQuery(start), certified: filters.certifiedOnly };
  const [nearest, open] = await Promise.all([
    api.searchDealers({ query }),
    filters.openOnly ? api.searchDealers({ query: { ...query, openNow: true } }) : undefined,
  ]);
  const byId = new Map([...nearest.dealers, ...(open?.dealers ?? [])].map((dealer) => [dealer.id, dealer]));
  return { ...nearest, dealers: [...byId.values()] };
}

function arrange(reply: DealerSearch, origin: Coordinates, openAt: Date | null): FoundDealers {
  const dealers = nearestFirst(origin, reply.dealers);
  const [nearest] = dealers;
  if (!openAt || !nearest) return { ...reply, origin, dealers, noneOpen: false };
  const isOfUse = (dealer: Dealer): boolean => isOpenAt(dealer, openAt) && isWithinReach(origin, nearest, dealer);
  const open = dealers.filter(isOfUse);
  const noneOpen = open.length === 0;
  return { ...reply, origin, dealers: noneOpen ? dealers.slice(0, CLOSED_ONES_SHOWN) : open, noneOpen };
}

export function useDealerSearch(start: SearchStart | null, filters: SearchFilters, now: Date): DealerSearchState {
  const account = useAppState((state) => state.account);
  const online = useOnline();
  const area = JSON.stringify(start && toQuery(start));
  const position = start && 'position' in start ? start : null;
  const { data, error, isFetching, refetch } = useQuery({
    // A moving phone keeps one key, so that losing the signal on the road does not take its list away.
    queryKey: [account?.id, 'dealer search', position?.following ? 'here' : area, filters],
    queryFn: account && start ? () => fetchDealers(account.api, start, filters) : skipToken,
  });

  const retry = (): void => void refetch({ cancelRefetch: false });
  const searchAgain = useEffectEvent(() => start && retry());
  useEffect(() => {
    if (online) searchAgain();
  }, [area, online]);

  const found =
    start && data ? arrange(data, position?.position ?? data.origin, filters.openOnly ? now : null) : undefined;
  return { found, error: start && !isFetching ? error : null, retry };
}
