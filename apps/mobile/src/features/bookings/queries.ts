import { CallFailure, isFailure, type LocalStore } from '@companion/client';
import {
  isUpcoming,
  statusRefusal,
  type Booking,
  type FreeSlots,
  type NewBooking,
  type OwnerRow,
} from '@companion/domain';
import { askToConfirm, showToast } from '@companion/ui';
import { skipToken, useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccount, useOnline } from '@/shared/app-state';
import { useLocalQuery } from '@/shared/use-local-query';
import { whenOf } from './copy';

export type SavedBooking = OwnerRow<'booking'>;

const POLL_MS = { sampleDesk: 2_500, dealer: 30_000 };

/** One vehicle's bookings or everyone's, earliest first. */
export async function readBookings(store: LocalStore, vehicleId?: string): Promise<SavedBooking[]> {
  return (await store.list('booking', vehicleId)).sort((a, b) => Date.parse(a.slotStart) - Date.parse(b.slotStart));
}

export function useSavedBookings(vehicleId?: string): UseQueryResult<SavedBooking[]> {
  return useLocalQuery({
    key: ['bookings', vehicleId],
    watch: ['booking'],
    read: (store) => readBookings(store, vehicleId),
  });
}

/** Asks whenever the screen comes into view, and again for as long as a request waits. Answers arrive as rows. */
export function useStatusPoll(bookings: SavedBooking[], now: Date): UseQueryResult<null> {
  const account = useAccount();
  const waiting = bookings.filter((booking) => booking.status === 'requested' && isUpcoming(booking, now));
  const pace = waiting.some(({ sampleDesk }) => sampleDesk) ? POLL_MS.sampleDesk : POLL_MS.dealer;
  return useQuery({
    queryKey: [account.id, 'booking statuses', useOnline()],
    async queryFn() {
      await account.api.listBookings();
      await account.syncRows();
      return null;
    },
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => waiting.length > 0 && (state.error ? POLL_MS.dealer : pace),
    gcTime: 0,
  });
}

export function useFreeSlots(dealerId: string): UseQueryResult<FreeSlots> {
  const { id, api } = useAccount();
  return useQuery({
    queryKey: [id, 'slots', dealerId],
    queryFn: dealerId ? () => api.listSlots({ params: { id: dealerId } }) : skipToken,
    gcTime: 0,
  });
}

export function useRequestBooking(): UseMutationResult<Booking, Error, NewBooking> {
  const account = useAccount();
  return useMutation({ mutationFn: (body) => account.online((api) => api.requestBooking({ body })) });
}

/** Asks first. The phone applies the 1-hour rule too, so that it is explained even with no signal. */
export function useCancelBooking(booking: SavedBooking): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({
    async mutationFn() {
      const refusal = statusRefusal(booking, 'cancelled', new Date());
      if (refusal) throw new CallFailure('refused', refusal);
      const isSure = await askToConfirm({
        title: 'Cancel this booking?',
        text: `${whenOf(booking)}, ${booking.dealer.name}`,
        confirmLabel: 'Cancel booking',
        cancelLabel: 'Keep it',
        destructive: true,
      });
      if (!isSure) return;
      await account.online((api) => api.cancelBooking({ params: { id: booking.id } }));
      showToast('Booking cancelled');
    },
    onError(error) {
      // The dealer may have answered meanwhile.
      if (isFailure(error, 'refused')) account.requestSync();
    },
  });
}
