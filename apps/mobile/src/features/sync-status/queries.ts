import {
  discardNotSynced,
  entriesAbove,
  listNotSynced,
  retryNotSynced,
  type LocalStore,
  type NotSyncedItem,
} from '@companion/client';
import { odometerIn, overridesFor, rulesOf, toOwnerRows } from '@companion/domain';
import { askToConfirm, showToast } from '@companion/ui';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/app-state';
import { askForVehicle } from '@/shared/choose-vehicle';
import { confirmReading, confirmRecord } from '@/shared/confirm-odometer';
import type { OwnedVehicle } from '@/shared/queries';
import { useLocalQuery } from '@/shared/use-local-query';

export function useNotSynced(): UseQueryResult<NotSyncedItem[]> {
  return useLocalQuery({ key: ['not synced'], watch: ['sync'], read: listNotSynced });
}

/** The odometer's usual questions, as if the figure were typed for this vehicle now. Null if the owner backs out. */
async function checkedFor(
  store: LocalStore,
  vehicle: OwnedVehicle,
  item: NotSyncedItem,
): Promise<NotSyncedItem | null> {
  const [reading] = toOwnerRows('reading', item.rows);
  const entry = reading ?? toOwnerRows('record', item.rows)[0];
  if (!entry) return item;
  if (!(await (reading ? confirmReading : confirmRecord)(store, vehicle, entry))) return null;
  if (!reading) return item;
  const figure = odometerIn(vehicle.odometerUnit, entry);
  const overrides = overridesFor(figure, vehicle.odometerUnit, await entriesAbove(await store.db(), vehicle, figure));
  return { ...item, rows: item.rows.map((row) => ({ ...row, fields: { ...row.fields, overrides } })) };
}

/** Work whose vehicle is gone is offered to another, and never moved unasked. */
export function useRetry(item: NotSyncedItem): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn() {
      const vehicles = await store.list('vehicle');
      const needsVehicle = item.action === 'create' && rulesOf(item.rows[0]?.entity ?? '')?.parent === 'vehicle';
      if (!needsVehicle || vehicles.some(({ id }) => id === item.parentId)) return retryNotSynced(store, item);
      const origin = `It was entered for ${item.vehicleName ?? 'a vehicle'}, which is no longer in your garage.`;
      if (vehicles.length === 0) throw new Error(`${origin} Add a vehicle, and it can be saved there.`);
      const vehicle = await askForVehicle(vehicles, 'Save it to another vehicle?', origin);
      const checked = vehicle && (await checkedFor(store, vehicle, item));
      if (!checked) return;
      await retryNotSynced(store, checked, vehicle.id);
      showToast(`Saved to ${vehicle.nickname}`);
    },
  });
}

export function useDiscard(item: NotSyncedItem): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn() {
      const question = { title: 'Discard this change?', text: "It is only on this phone, and can't be brought back." };
      if (await askToConfirm({ ...question, confirmLabel: 'Discard', destructive: true }))
        await discardNotSynced(store, item);
    },
  });
}
