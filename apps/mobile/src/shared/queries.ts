import { readOdometer, readSyncProgress, type SyncProgress } from '@companion/client';
import { DRIVER_ROW_ID, driverEntity, type CurrentOdometer, type Fields, type OwnerRow } from '@companion/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from './use-local-query';

export type OwnedVehicle = OwnerRow<'vehicle'>;

/** In the order in which they were added. */
export function useOwnedVehicles(): UseQueryResult<OwnedVehicle[]> {
  return useLocalQuery({
    key: ['vehicles'],
    watch: ['vehicle'],
    read: async (store) =>
      (await store.list('vehicle')).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
  });
}

export function useOdometer(vehicle: OwnedVehicle | undefined): UseQueryResult<CurrentOdometer> {
  return useLocalQuery({
    key: ['odometer', vehicle?.id, vehicle?.odometerUnit],
    watch: ['reading', 'record'],
    read: vehicle && ((store) => readOdometer(store, vehicle)),
  });
}

/** Empty fields until the owner has given any. Save with `editor.create('driver', null, fields, DRIVER_ROW_ID)`. */
export function useDriver(): UseQueryResult<Fields<'driver'>> {
  return useLocalQuery({
    key: ['driver'],
    watch: ['driver'],
    read: async (store) => driverEntity.schema.parse((await store.get('driver', DRIVER_ROW_ID)) ?? {}),
  });
}

export function useSyncProgress(): UseQueryResult<SyncProgress> {
  return useLocalQuery({ key: ['sync progress'], watch: ['sync'], read: readSyncProgress });
}
