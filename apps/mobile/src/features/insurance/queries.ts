import { readPolicy, subjectRowId, type LocalStore } from '@companion/client';
import { daysBetween, formatDay, type Fields, type OwnerRow } from '@companion/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/app-state';
import type { OwnedVehicle } from '@/shared/queries';
import type { StatusLine } from '@/shared/status-line';
import { useLocalQuery } from '@/shared/use-local-query';
import { useToday } from '@/shared/use-today';

const ENDS_SOON_DAYS = 30;

export interface Insurance {
  policy: OwnerRow<'insurancePolicy'> | null;
  cards: OwnerRow<'insuranceCard'>[];
}

export function useInsurance(vehicleId: string): UseQueryResult<Insurance> {
  return useLocalQuery({
    key: ['insurance', vehicleId],
    watch: ['insurancePolicy', 'insuranceCard'],
    async read(store) {
      const policy = await readPolicy(store, vehicleId);
      const cards = policy ? await store.list('insuranceCard', policy.id) : [];
      return { policy, cards: cards.sort((a, b) => a.takenAt.localeCompare(b.takenAt)) };
    },
  });
}

/** Makes the vehicle's one policy if it has none yet, and gives its id. */
export async function savePolicy(
  store: LocalStore,
  vehicleId: string,
  changed: Partial<Fields<'insurancePolicy'>>,
): Promise<string> {
  const existing = await readPolicy(store, vehicleId);
  const id = existing?.id ?? (await subjectRowId(store.device, 'insurancePolicy', vehicleId, changed));
  return store.edit((editor) => editor.create('insurancePolicy', vehicleId, changed, id));
}

export function useSavePolicy(vehicleId: string): UseMutationResult<string, Error, Partial<Fields<'insurancePolicy'>>> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (changed) => savePolicy(store, vehicleId, changed) });
}

export function useInsuranceStatus(vehicle: OwnedVehicle): StatusLine | undefined {
  const insurance = useInsurance(vehicle.id).data;
  const today = useToday();
  if (!insurance) return undefined;
  const { policy } = insurance;
  if (!policy?.endDate) return { text: policy ? policy.insurer || 'Saved' : 'Add your policy' };
  const daysLeft = daysBetween(today, policy.endDate);
  if (daysLeft < 0) return { text: `Ended ${formatDay(policy.endDate)}`, tone: 'danger' };
  return { text: `Until ${formatDay(policy.endDate)}`, tone: daysLeft <= ENDS_SOON_DAYS ? 'caution' : undefined };
}
