import { readKnownPast, readSchedule, type LocalStore } from '@companion/client';
import { catchUpRecords, groupSchedule, localDay, type KnownPast, type ServiceMoment } from '@companion/domain';
import { showToast } from '@companion/ui';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef } from 'react';
import { haptics } from '@/device/haptics';
import { newId } from '@/device/ids';
import { useAccount } from '@/shared/app-state';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { useLocalQuery } from '@/shared/use-local-query';
import { addresses } from './addresses';

/** Opens its Hub, and over that the catch-up if any service is not known. Every way of leaving that leads to the Hub. */
export async function openAddedVehicle(store: LocalStore, vehicle: OwnedVehicle): Promise<void> {
  // The Hub reports a schedule that cannot be read.
  const schedule = await readSchedule(store, vehicle, localDay(new Date())).catch(() => null);
  router.replace(routes.hub(vehicle.id));
  if (schedule && groupSchedule(schedule.items).unknown.length > 0) router.push(addresses.catchUp(vehicle.id));
}

export function useKnownPast(vehicle: OwnedVehicle): UseQueryResult<KnownPast> {
  return useLocalQuery({
    key: ['known past', vehicle.id, vehicle.odometerUnit],
    watch: ['record', 'reading'],
    read: (store) => readKnownPast(store, vehicle),
  });
}

/** Takes when each service was last done, and saves them all as one edit. */
export function useSaveCatchUp(vehicleId: string): UseMutationResult<void, Error, Map<string, ServiceMoment | null>> {
  const { store } = useAccount();
  // The same ids for every try, so that a second press of Save cannot make more records.
  const ids = useRef<string[]>([]);
  return useMutation({
    async mutationFn(moments) {
      const records = catchUpRecords(moments);
      while (ids.current.length < records.length) ids.current.push(newId());
      const rows = records.map((fields, at) => ({ id: ids.current[at], fields }));
      await store.edit((editor) => editor.createMany('record', vehicleId, rows));
    },
    onSuccess() {
      haptics.success();
      showToast('Schedule updated');
    },
  });
}
