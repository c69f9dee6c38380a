import { describeVehicle } from '@companion/domain';
import type { LocalStore } from '../store/local-store.ts';

/** By id, the name that the server has for each vehicle whose model was typed. Null while an edit to it is unsent. */
export async function readSentModels(store: LocalStore): Promise<Record<string, string | null>> {
  const typed = (await store.list('vehicle')).filter(({ modelFromOwner }) => modelFromOwner);
  const outbox = (await store.db()).selectFrom('outbox').select('id').limit(1);
  const names: Record<string, string | null> = {};
  for (const vehicle of typed) {
    const unsent = await outbox.where('rowId', '=', vehicle.id).executeTakeFirst();
    names[vehicle.id] = unsent ? null : describeVehicle(vehicle);
  }
  return names;
}
