import {
  endpoints,
  MAX_SYNC_BYTES,
  type EndpointReply,
  type EndpointRequest,
  type ServerStanding,
  type SyncReply,
  type SyncRequest,
} from '@companion/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { AccountRows } from './account-rows.ts';
import { writeAccount } from './account-writer.ts';
import { applyChanges } from './apply-changes.ts';
import { pullRows } from './pull-rows.ts';
import { takeOffers } from './take-offers.ts';
import { checkProtocol, readStanding } from './timeline.ts';

function askForOffers(standing: ServerStanding): SyncReply {
  return { ...standing, restored: true, cursor: 0, latest: 0, outcomes: [], rows: [], lackedFiles: [] };
}

async function sync(context: ServerContext, accountId: string, request: SyncRequest): Promise<SyncReply> {
  checkProtocol(request);
  const { cursor, changes, movedFiles } = request;
  const account = new AccountRows(context.db, accountId);
  const before = await readStanding(context.db, accountId, request);
  // The cursor is all that a caller without a mark can be judged by.
  if (before.restored || cursor > before.latest) return askForOffers(before);
  if (changes.length + movedFiles.length === 0 && cursor === before.latest) {
    return { ...before, cursor, outcomes: [], rows: [], lackedFiles: [] };
  }
  const written =
    changes.length > 0
      ? await writeAccount(context, accountId, async (writer) => {
          const standing = await readStanding(writer.db, accountId, request);
          const outcomes = standing.restored ? null : await applyChanges(writer, request, standing.epoch);
          return { outcomes, mark: await writer.seal(), latest: writer.lastVersion };
        })
      : { ...before, outcomes: [] };
  const pulled = await pullRows(account, request, written.latest);
  const lackedFiles = await account.withoutBytes(movedFiles);
  // Read last, so that the mark covers every row. Rows read across a restore would overwrite what the phone must offer.
  const after = await readStanding(context.db, accountId, { epoch: before.epoch, mark: written.mark });
  if (after.restored || !written.outcomes) return askForOffers(after);
  return { ...after, ...pulled, outcomes: written.outcomes, lackedFiles };
}

function offer(
  context: ServerContext,
  accountId: string,
  request: EndpointRequest<typeof endpoints.offerRows>['body'],
): Promise<EndpointReply<typeof endpoints.offerRows>> {
  checkProtocol(request);
  return writeAccount(context, accountId, async (writer) => {
    const standing = await readStanding(writer.db, accountId, { ...request, epoch: request.epoch ?? '' });
    const outcomes = standing.restored ? [] : await takeOffers(context, writer, request.rows);
    return { ...standing, mark: await writer.seal(), outcomes };
  });
}

export function rowRoutes(app: FastifyInstance, context: ServerContext): void {
  const options = { bodyLimit: MAX_SYNC_BYTES };
  serveEndpoint(app, endpoints.sync, ({ accountId, body }) => sync(context, accountId, body), options);
  serveEndpoint(app, endpoints.offerRows, ({ accountId, body }) => offer(context, accountId, body), options);
}
