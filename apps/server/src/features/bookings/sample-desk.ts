import type { Booking } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { writeAccount } from '../sync/index.ts';
import { changeStatus, findEntry } from './diary.ts';

const ANSWERS_AFTER_MS = 4_000;

/**
 * Confirms what has waited a few seconds for the sample desk, and says whether anything had. It runs when the owner
 * asks for the status, so there is no timer for a restart to lose.
 */
export async function playSampleDesk(context: ServerContext, accountId: string, bookings: Booking[]): Promise<boolean> {
  const now = context.now();
  const waiting = bookings.filter(
    ({ sampleDesk, status, createdAt }) =>
      sampleDesk && status === 'requested' && now.getTime() - Date.parse(createdAt) >= ANSWERS_AFTER_MS,
  );
  if (waiting.length === 0) return false;
  await writeAccount(context, accountId, async (writer) => {
    for (const { id } of waiting) {
      const entry = await findEntry(writer, id);
      if (entry?.status === 'requested') await changeStatus(writer, entry, 'confirmed', now);
    }
  });
  return true;
}
