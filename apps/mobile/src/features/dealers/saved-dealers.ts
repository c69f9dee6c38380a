import { isFailure, type LocalStore, type OpenAccount } from '@companion/client';
import { dealerSchema, type Dealer } from '@companion/domain';
import { z } from 'zod';
import type { OwnedVehicle } from '@/shared/queries';

// A copy that cannot be read counts as missing, and is fetched again.
const savedCopySchema = z
  .object({ dealer: dealerSchema.nullable(), left: z.boolean() })
  .catch({ dealer: null, left: false });
type SavedCopy = z.infer<typeof savedCopySchema>;

/** Named by the dealer, so that a late reply about an earlier choice cannot replace the present one. */
function copyKey(dealerId: string): string {
  return `dealer:${dealerId}`;
}

export async function readCopy(store: LocalStore, vehicleId: string, dealerId: string): Promise<SavedCopy | undefined> {
  return (await store.kept(vehicleId, copyKey(dealerId), savedCopySchema))?.value;
}

/** The details are saved first, so the choice never lacks them. Null clears the choice. */
export async function savePreferred(store: LocalStore, vehicles: OwnedVehicle[], dealer: Dealer | null): Promise<void> {
  if (dealer) for (const { id } of vehicles) await store.keep(id, copyKey(dealer.id), { dealer, left: false });
  await store.edit(async (editor) => {
    for (const { id } of vehicles) await editor.update('vehicle', id, { preferredDealerId: dealer?.id ?? null });
  });
}

export async function refreshCopies(
  { api, store }: OpenAccount,
  dealerId: string,
  vehicleIds: string[],
): Promise<void> {
  const dealer = await api.getDealer({ params: { id: dealerId } }).catch((error: unknown) => {
    if (isFailure(error, 'notFound')) return null;
    throw error;
  });
  for (const id of vehicleIds) {
    const lastKnown = dealer ?? (await readCopy(store, id, dealerId))?.dealer ?? null;
    await store.keep(id, copyKey(dealerId), { dealer: lastKnown, left: !dealer });
  }
}
