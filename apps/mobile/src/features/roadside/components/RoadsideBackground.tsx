import { useEffect } from 'react';
import { useAccount } from '@/shared/app-state';
import { useOwnedVehicles } from '@/shared/queries';

/** Renders nothing. A call made before any vehicle was added joins the first one, and so gets synced. */
export function RoadsideBackground(): null {
  const { store } = useAccount();
  const vehicleId = useOwnedVehicles().data?.[0]?.id;
  useEffect(() => {
    async function attachAll(parentId: string): Promise<void> {
      for (const { id } of await store.list('roadsideRequest', null))
        await store.edit((editor) => editor.attach(id, parentId));
    }
    // On failure they stay on this phone until the next start.
    if (vehicleId) attachAll(vehicleId).catch(() => undefined);
  }, [store, vehicleId]);
  return null;
}
