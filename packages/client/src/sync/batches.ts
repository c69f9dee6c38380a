import { MAX_CHANGES_PER_SYNC, type Refusal } from '@companion/domain';
import { CallFailure } from '../api/call-failure.ts';

// Small enough to get through a weak signal before the call times out.
const BATCH_CHARACTERS = 64 * 1024;
// A 413 for less than this is a broken proxy, and no reason to take an edit out of the queue.
const NEVER_TOO_LARGE = 4 * 1024;

export const TOO_LARGE: Refusal = { reason: 'limit', detail: 'This is too large for the server to take.' };

/** The size of the next batch, which shrinks whenever the server or a proxy answers 413. */
export class BatchSize {
  most = MAX_CHANGES_PER_SYNC;

  /** Never empty, unless `queued` is. */
  fit<Item extends { fields: string | null }>(queued: Item[]): Item[] {
    let size = 0;
    return queued.filter(({ fields }, index) => (size += fields?.length ?? 0) <= BATCH_CHARACTERS || index === 0);
  }

  /** Sends the batch, or as much of its start as is taken. The reply is undefined if one item alone is too large. */
  async send<Item, Reply>(
    batch: Item[],
    call: (items: Item[]) => Promise<Reply>,
  ): Promise<{ sent: Item[]; reply: Reply | undefined }> {
    try {
      return { sent: batch, reply: await call(batch) };
    } catch (error) {
      if (!(error instanceof CallFailure && error.status === 413)) throw error;
      if (batch.length > 1) {
        this.most = Math.ceil(batch.length / 2);
        return this.send(batch.slice(0, this.most), call);
      }
      if (JSON.stringify(batch).length < NEVER_TOO_LARGE) throw error;
      this.most = MAX_CHANGES_PER_SYNC;
      return { sent: batch, reply: undefined };
    }
  }
}
