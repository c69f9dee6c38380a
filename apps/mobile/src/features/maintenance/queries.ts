import {
  adjustScheduleItem,
  readHistoryPage,
  readRecentShops,
  readRecordedServices,
  readSchedule,
  readYearTotals,
  type HistoryCursor,
  type HistoryFilter,
  type HistoryRecord,
  type ScheduleAdjustment,
  type StoreTopic,
  type VehicleSchedule,
  type YearTotal,
} from '@companion/client';
import { localDay, mayNeed, SERVICE_TYPE_LABELS, serviceKey, type ScheduleItem } from '@companion/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/shared/app-state';
import type { OwnedVehicle } from '@/shared/queries';
import { useLocalQuery } from '@/shared/use-local-query';
import { useToday } from '@/shared/use-today';

export const SCHEDULE_TOPICS: StoreTopic[] = ['reading', 'record', 'scheduleChoice', 'scheduleTemplate', 'firstPull'];

/** Null until the phone has all of the account's records. */
export function useSchedule(vehicle: OwnedVehicle): UseQueryResult<VehicleSchedule | null> {
  const today = useToday();
  const query = useLocalQuery({
    key: ['schedule', vehicle.id, vehicle.odometerUnit, vehicle.powertrain, vehicle.drive],
    watch: SCHEDULE_TOPICS,
    read: (store) => readSchedule(store, vehicle, localDay(new Date())),
  });
  // With the day in the key, midnight would blank the screen and close whatever sheet is open on it.
  const { data, refetch } = query;
  const isOfAnotherDay = Boolean(data) && data?.today !== today;
  useEffect(() => {
    if (isOfAnotherDay) void refetch();
  }, [isOfAnotherDay, refetch]);
  return query;
}

export function findItem({ items }: VehicleSchedule, serviceType: string): ScheduleItem | undefined {
  return items.find((item) => serviceKey(item.serviceType) === serviceKey(serviceType));
}

export function useAdjustItem(
  vehicle: OwnedVehicle,
): UseMutationResult<void, Error, ScheduleAdjustment & { serviceType: string }> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: ({ serviceType, ...adjustment }) => adjustScheduleItem(store, vehicle, serviceType, adjustment),
  });
}

const HISTORY_KEY = 'history';

export interface HistoryView {
  records: HistoryRecord[];
  /** Of everything that matches, loaded or not. */
  totals: YearTotal[];
}

/** Grows a page at a time, and keeps the last list in view while another filter is read. */
export function useHistory(vehicleId: string, filter: HistoryFilter): UseInfiniteQueryResult<HistoryView> {
  const { id, store } = useAccount();
  return useInfiniteQuery({
    queryKey: [id, HISTORY_KEY, vehicleId, filter],
    async queryFn({ pageParam }) {
      const [page, totals] = await Promise.all([
        readHistoryPage(store, vehicleId, filter, pageParam),
        pageParam ? [] : readYearTotals(store, vehicleId, filter),
      ]);
      return { ...page, totals };
    },
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => ({ records: pages.flatMap((page) => page.records), totals: pages[0]?.totals ?? [] }),
    placeholderData: keepPreviousData,
    meta: { watch: ['record', 'receiptPhoto', 'reading'] },
    staleTime: Infinity,
  });
}

/** Gives a function that settles when History, if it is open, has read the latest edit. It never fails. */
export function useHistoryCatchUp(vehicleId: string): () => Promise<void> {
  const queries = useQueryClient();
  const queryKey = [useAccount().id, HISTORY_KEY, vehicleId];
  return () => queries.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
}

export function useRecordedServices(vehicleId: string): string[] | undefined {
  return useLocalQuery({
    key: ['recorded services', vehicleId],
    watch: ['record'],
    read: (store) => readRecordedServices(store, vehicleId),
  }).data;
}

/** Every service that the vehicle may need: its usual ones first, then the scheduled, then the rest. */
export function useKnownServices(vehicle: OwnedVehicle): string[] {
  const recorded = useRecordedServices(vehicle.id) ?? [];
  const scheduled = useSchedule(vehicle).data?.items.map(({ serviceType }) => serviceType) ?? [];
  return distinctServices([...recorded, ...scheduled, ...Object.keys(SERVICE_TYPE_LABELS)]).filter((type) =>
    mayNeed(vehicle, type),
  );
}

export function distinctServices(serviceTypes: string[]): string[] {
  return [...new Map(serviceTypes.map((type) => [serviceKey(type), type])).values()];
}

export function useRecentShops(): string[] {
  return useLocalQuery({ key: ['recent shops'], watch: ['record'], read: readRecentShops }).data ?? [];
}
