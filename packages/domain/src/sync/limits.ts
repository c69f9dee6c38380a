import { formatCount } from '../basics/distance.ts';
import type { Refusal, SyncedRow } from './endpoints.ts';
import { hasFile } from './entities.ts';

const MB = 1024 * 1024;

export interface AccountUsage {
  /** Deleted rows count too, since their ids are kept. */
  rowCount: number;
  textSize: number;
  photoBytes: number;
}

export const ACCOUNT_LIMITS: AccountUsage = { rowCount: 500_000, textSize: 64 * MB, photoBytes: 5_120 * MB };

const NO_ROOM: Record<keyof AccountUsage, string> = {
  rowCount: `This account has reached its limit of ${formatCount(ACCOUNT_LIMITS.rowCount)} entries.`,
  textSize: `This account has used its ${ACCOUNT_LIMITS.textSize / MB} MB for text. Delete some entries to make room.`,
  photoBytes: `This account has used its ${ACCOUNT_LIMITS.photoBytes / MB / 1024} GB for photos. Delete some to make room.`,
};

type Content = Pick<SyncedRow, 'fields'>;

function usageOf(row: Content | undefined): AccountUsage {
  return {
    rowCount: row ? 1 : 0,
    textSize: row?.fields ? JSON.stringify(row.fields).length : 0,
    photoBytes: row && hasFile(row) ? Number(row.fields?.sizeBytes) : 0,
  };
}

export function usageAfter(usage: AccountUsage, before: Content | undefined, after: Content): AccountUsage {
  const [freed, taken] = [usageOf(before), usageOf(after)];
  return {
    rowCount: usage.rowCount - freed.rowCount + taken.rowCount,
    textSize: usage.textSize - freed.textSize + taken.textSize,
    photoBytes: usage.photoBytes - freed.photoBytes + taken.photoBytes,
  };
}

/** Only growth is refused, so a full account can still delete and shorten. */
export function quotaRefusal(before: AccountUsage, after: AccountUsage): Refusal | null {
  const measures = Object.keys(ACCOUNT_LIMITS) as (keyof AccountUsage)[];
  const passed = measures.find((measure) => after[measure] > Math.max(before[measure], ACCOUNT_LIMITS[measure]));
  return passed ? { reason: 'limit', detail: NO_ROOM[passed] } : null;
}
