import type { OwnerRow } from '@companion/domain';
import type { LocalStore } from '../store/local-store.ts';

/** A vehicle has one insurance policy at most. */
export async function readPolicy(store: LocalStore, vehicleId: string): Promise<OwnerRow<'insurancePolicy'> | null> {
  return (await store.list('insurancePolicy', vehicleId))[0] ?? null;
}
