import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { installationValue } from '../../db/installation.ts';
import type { Db } from '../../db/tables.ts';

const HOUR_MS = 60 * 60 * 1000;
const STAMPS_PER_EPOCH = 1e9;

/** An epoch is a rank, a dot and a random id. Each restore starts one of a higher rank. */
function rankOf(epoch: string): number {
  return Number.parseInt(epoch, 10);
}

export function currentEpoch(db: Db): Promise<string> {
  return installationValue(db, 'epoch', () => `0.${randomUUID()}`);
}

/** The hour outranks the epochs that neither database knows, because they were lost with a machine. */
export async function startEpoch(restored: Db, replaced: Db, now: Date): Promise<void> {
  const known = [rankOf(await currentEpoch(restored)), rankOf(await currentEpoch(replaced))];
  const rank = Math.max(...known, Math.floor(now.getTime() / HOUR_MS)) + 1;
  const value = `${rank}.${randomUUID()}`;
  await restored.updateTable('installation').set({ value }).where('key', '=', 'epoch').execute();
}

/** For each field, a number that grows with every edit to it, from one epoch to the next too. */
export type Stamps = Record<string, number>;

const stampsSchema = z.record(z.string(), z.int().min(0));

/** Text that a phone has spoiled counts as no stamps, so it wins nothing. */
export function readStamps(text: string | undefined): Stamps {
  try {
    return stampsSchema.parse(JSON.parse(text ?? '{}'));
  } catch {
    return {};
  }
}

/** Marks the named fields as set by the writer's next change. */
export function stampFields(
  stamps: string | undefined,
  names: string[],
  epoch: string,
  writer: { lastVersion: number },
): string {
  const stamp = rankOf(epoch) * STAMPS_PER_EPOCH + writer.lastVersion + 1;
  return JSON.stringify({ ...readStamps(stamps), ...Object.fromEntries(names.map((name) => [name, stamp])) });
}
