import type { Refusal } from '@companion/domain';

/** An edit that breaks a rule, or for which the device has no room. Its message is written for the owner. */
export class EditRefused extends Error {
  readonly reason: Refusal['reason'];

  constructor({ reason, detail }: Refusal) {
    super(detail);
    this.reason = reason;
  }
}

// The words of SQLite, Android, iOS and browsers. Native errors reach JavaScript as text, with no common code.
const FULL_DISK = /disk is full|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i;

/** Throws the error again, in the owner's words if it means a full disk. */
export function explainFullDisk(error: unknown): never {
  if (!FULL_DISK.test(String(error))) throw error;
  const detail = "This phone's storage is full, so this was not saved. Free some space, then try again.";
  throw new EditRefused({ reason: 'limit', detail });
}
