import { useFreshPreferredDealers } from '../preferred';

/** Renders nothing. Mount it while an account is open. */
export function DealersBackground(): null {
  useFreshPreferredDealers();
  return null;
}
