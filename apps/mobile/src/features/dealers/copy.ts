import type { Dealer, OpeningStatus } from '@companion/domain';
import type { OwnedVehicle } from '@/shared/queries';
import { listed } from '@/shared/wording';

/** For wherever a dealer stands alone, with nothing else to say that it is made up. */
export function dealerName({ name, sample }: Pick<Dealer, 'name' | 'sample'>): string {
  return sample ? `${name} (sample)` : name;
}

export function nicknames(vehicles: OwnedVehicle[]): string {
  return vehicles.length > 3 ? `${vehicles.length} vehicles` : listed(vehicles.map(({ nickname }) => nickname));
}

export function openingWords({ state, text }: OpeningStatus): string {
  return state === 'closed' ? `Closed · ${text}` : text;
}
