import { ownerAccountSchema, type OwnerAccount } from '@companion/domain';
import { WHOLE_ACCOUNT, type LocalStore } from '../store/local-store.ts';
import type { OpenAccount } from './open-account.ts';

const DETAILS_KEY = 'account';

/** Null until the server has answered once. */
export async function readAccountDetails(store: LocalStore): Promise<OwnerAccount | null> {
  return (await store.kept(WHOLE_ACCOUNT, DETAILS_KEY, ownerAccountSchema))?.value ?? null;
}

export async function fetchAccountDetails({ api, store }: OpenAccount): Promise<OwnerAccount> {
  const details = await api.getAccount();
  await store.keep(WHOLE_ACCOUNT, DETAILS_KEY, details);
  return details;
}
