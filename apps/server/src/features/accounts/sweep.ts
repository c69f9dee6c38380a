import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../feature.ts';
import { emptyWriteAheadLog } from './deletion.ts';
import { deleteDepartedGuests, selectGuests } from './guests.ts';

const SWEEP_INTERVAL_MS = 5 * 60 * 1000;

async function sweep(context: ServerContext): Promise<void> {
  const { db, now } = context;
  for (const table of ['sessions', 'signInCodes', 'resetLinks', 'emailProofs', 'rateCounts'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now().toISOString()).execute();
  }
  // A guest with no session can never return. The id is not kept as deleted, since a 410 would wipe the phone's copy.
  const stranded = selectGuests(db)
    .select('id')
    .where((eb) => eb.not(eb.exists(eb.selectFrom('sessions').select('id').whereRef('userId', '=', 'users.id'))));
  const noted = db.insertInto('departedGuests').columns(['id']).expression(stranded);
  await noted.onConflict((conflict) => conflict.doNothing()).execute();
  await deleteDepartedGuests(db);
  await emptyWriteAheadLog(context);
}

/** Clears what has expired, for as long as the server runs. */
export function sweepRegularly(app: FastifyInstance, context: ServerContext): void {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running.then(() => sweep(context)).catch((err: unknown) => app.log.error({ err }, 'sweep failed'));
  }, SWEEP_INTERVAL_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
