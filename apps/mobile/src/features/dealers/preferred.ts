import { keptBy } from '@companion/client';
import { openingStatus, type Dealer } from '@companion/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onForeground } from '@/device/foreground';
import { useAppState, useOnline } from '@/shared/app-state';
import { useOwnedVehicles, type OwnedVehicle } from '@/shared/queries';
import type { StatusLine } from '@/shared/status-line';
import { useLocalQuery } from '@/shared/use-local-query';
import { useNow } from '@/shared/use-today';
import { dealerName } from './copy';
import { readCopy, refreshCopies } from './saved-dealers';

const RETRY_MS = 30_000;

/** `dealer` is only ever one that is still in the network. */
export type PreferredDealer =
  | { status: 'ready'; dealer: Dealer }
  | { status: 'left'; dealer: null; name: string | null }
  /** `unsaved` was chosen on another phone, and its details have not reached this one. */
  | { status: 'none' | 'loading' | 'unsaved'; dealer: null };

/** The vehicles that have a preferred dealer, by that dealer's id. */
export function byPreferredDealer(vehicles: OwnedVehicle[]): [dealerId: string, vehicles: OwnedVehicle[]][] {
  const ids = new Set(vehicles.flatMap(({ preferredDealerId }) => preferredDealerId ?? []));
  return [...ids].map((id) => [id, vehicles.filter(({ preferredDealerId }) => preferredDealerId === id)]);
}

/** Fetches each preferred dealer on mounting, on a new choice, on coming to the front and when the signal returns. */
export function useFreshPreferredDealers(): void {
  const account = useAppState((state) => (state.signedIn ? state.account : null));
  const online = useOnline();
  const wanted = byPreferredDealer(useOwnedVehicles().data ?? []).map(
    ([dealerId, vehicles]) => [dealerId, vehicles.map(({ id }) => id)] as const,
  );
  const canFetch = account !== null && wanted.length > 0;
  const { refetch } = useQuery({
    queryKey: [account?.id, 'refresh dealers', wanted, online],
    queryFn: canFetch ? () => Promise.all(wanted.map((each) => refreshCopies(account, ...each))) : skipToken,
    refetchInterval: ({ state }) => online && state.status === 'error' && RETRY_MS,
    gcTime: 0,
  });
  useEffect(() => (canFetch ? onForeground(() => void refetch()) : undefined), [canFetch, refetch]);
}

/** From the copy on this phone, so it needs no signal, no token and not even an open account. */
export function usePreferredDealer(vehicle: OwnedVehicle | null | undefined): PreferredDealer {
  const [vehicleId, dealerId] = [vehicle?.id ?? '', vehicle?.preferredDealerId ?? ''];
  const { data, isPending } = useLocalQuery({
    key: ['preferred dealer', vehicleId, dealerId],
    watch: [keptBy(vehicleId)],
    enabled: dealerId !== '',
    read: async (store) => (await readCopy(store, vehicleId, dealerId)) ?? null,
  });
  if (!dealerId) return { status: 'none', dealer: null };
  if (data?.left) return { status: 'left', dealer: null, name: data.dealer?.name ?? null };
  if (data?.dealer) return { status: 'ready', dealer: data.dealer };
  return { status: isPending ? 'loading' : 'unsaved', dealer: null };
}

export function useDealerStatus(vehicle: OwnedVehicle): StatusLine | undefined {
  const { status, dealer } = usePreferredDealer(vehicle);
  const now = useNow();
  if (dealer) return { text: `${dealerName(dealer)} · ${openingStatus(dealer, now).text}` };
  if (status === 'left') return { text: 'Left the network', tone: 'caution' };
  return status === 'loading' ? undefined : { text: status === 'none' ? 'None chosen' : 'Details need a signal' };
}
