import { endpoints, MAX_SYNC_BYTES, type SyncReply, type SyncRequest } from '@companion/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { AccountRows } from './account-rows.ts';
import { writeAccount } from './account-writer.ts';
import { applyChanges } from './apply-changes.ts';
import { currentEpoch } from './epochs.ts';
import { pullRows } from './pull-rows.ts';
import { takeOffers } from './take-offers.ts';

function askForOffers(epoch: string): SyncReply {
  return { epoch, restored: true, cursor: 0, latest: 0, outcomes: [], rows: [] };
}

async function sync(context: ServerContext, accountId: string, request: SyncRequest): Promise<SyncReply> {
  const { cursor, changes } = request;
  const account = new AccountRows(context.db, accountId);
  const [epoch, latest] = [await currentEpoch(context.db), await account.latest()];
  // A cursor past the counter means that the database was put back by some other tool, which starts no epoch.
  if ((request.epoch ?? epoch) !== epoch || cursor > latest) return askForOffers(epoch);
  if (changes.length === 0 && cursor === latest) {
    return { epoch, restored: false, cursor, latest, outcomes: [], rows: [] };
  }
  const outcomes =
    changes.length > 0 ? await writeAccount(context, accountId, (writer) => applyChanges(writer, changes, epoch)) : [];
  const pulled = await pullRows(account, request);
  // Rows read across a restore would overwrite the newer ones that the phone must offer.
  const epochNow = await currentEpoch(context.db);
  return epochNow === epoch ? { epoch, restored: false, outcomes, ...pulled } : askForOffers(epochNow);
}

export function rowRoutes(app: FastifyInstance, context: ServerContext): void {
  const options = { bodyLimit: MAX_SYNC_BYTES };
  serveEndpoint(app, endpoints.sync, ({ accountId, body }) => sync(context, accountId, body), options);
  serveEndpoint(
    app,
    endpoints.offerRows,
    ({ accountId, body }) =>
      writeAccount(context, accountId, async (writer) => {
        const epoch = await currentEpoch(writer.db);
        return { epoch, outcomes: epoch === body.epoch ? await takeOffers(context, writer, body.rows) : [] };
      }),
    options,
  );
}
