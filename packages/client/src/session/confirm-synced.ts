import type { OpenAccount } from './open-account.ts';

const PATIENCE_MS = 5_000;
const LOOK_AGAIN_MS = 200;

/** Photos that the server has a row for, and that it has not yet said that it holds. */
async function photosInDoubt({ store }: OpenAccount): Promise<string[]> {
  const db = await store.db();
  const queued = db
    .selectFrom('fileQueue')
    .innerJoin('rows', 'rows.id', 'fileQueue.rowId')
    .select('direction')
    .distinct();
  const found = await queued.where('version', 'is not', null).where('direction', '!=', 'download').execute();
  return found.map(({ direction }) => direction);
}

/**
 * Whether a sync succeeded just now, so that the store's count of unsent work can be believed. It waits a short while
 * for that and for photos on their way, and never fails.
 */
export async function confirmSynced(account: OpenAccount, patienceMs = PATIENCE_MS): Promise<boolean> {
  let isConfirmed = false;
  let isOver = false;
  async function syncWithPhotos(): Promise<void> {
    await account.pullNow();
    while (!isOver) {
      const inDoubt = await photosInDoubt(account);
      // One that has yet to go up counts as unsent. One that went up is in no count, and needs the next sync's word.
      isConfirmed = !inDoubt.includes('confirm');
      if (inDoubt.length === 0) return;
      await new Promise((resume) => setTimeout(resume, LOOK_AGAIN_MS));
      if (!isConfirmed && !isOver) await account.pullNow();
    }
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const patience = new Promise((giveUp) => (timer = setTimeout(giveUp, patienceMs)));
  await Promise.race([syncWithPhotos().catch(() => undefined), patience]);
  clearTimeout(timer);
  isOver = true;
  return isConfirmed;
}
