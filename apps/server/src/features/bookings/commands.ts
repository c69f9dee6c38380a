import type { ServerContext } from '../../feature.ts';
import { issueDeskKey, revokeDeskKey } from './desk-keys.ts';

export async function issueKey(context: ServerContext, dealerId: string): Promise<void> {
  console.log(await issueDeskKey(context, dealerId));
  console.error(`Give this key to ${dealerId}. It is not stored, and cannot be shown again.`);
}

export async function revokeKey({ db }: ServerContext, dealerId: string): Promise<void> {
  await revokeDeskKey(db, dealerId);
  console.log(`Revoked the key of ${dealerId}.`);
}
