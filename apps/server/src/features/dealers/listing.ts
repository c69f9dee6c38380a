import type { Dealer } from '@companion/domain';

export const DEFAULT_SLOT_CAPACITY = 2;

export interface NetworkDealer extends Dealer {
  /** How many bookings one slot takes. */
  slotCapacity: number;
}

/** A dealer without its clock, which depends on the date. */
export type DealerListing = Omit<NetworkDealer, 'clock'>;
