import { randomUUID } from 'node:crypto';
import { installationValue } from '../../db/installation.ts';
import type { Db } from '../../db/tables.ts';

const HOUR_MS = 60 * 60 * 1000;

/** An epoch is a rank, a dot and a random id. Each restore starts one of a higher rank. */
export function rankOf(epoch: string): number {
  return Number.parseInt(epoch, 10);
}

/** A moment, on the scale of ranks. */
export function rankAt(now: Date): number {
  return now.getTime() / HOUR_MS;
}

export function currentEpoch(db: Db): Promise<string> {
  return installationValue(db, 'epoch', () => `0.${randomUUID()}`);
}

/** The hour outranks the epochs that neither database knows, because they were lost with a machine. */
export async function startEpoch(restored: Db, replaced: Db, now: Date): Promise<void> {
  const known = [rankOf(await currentEpoch(restored)), rankOf(await currentEpoch(replaced))];
  const rank = Math.max(...known, Math.floor(rankAt(now))) + 1;
  const value = `${rank}.${randomUUID()}`;
  await restored.updateTable('installation').set({ value }).where('key', '=', 'epoch').execute();
}
