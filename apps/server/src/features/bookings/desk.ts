import { BOOKING_NOT_FOUND } from '@companion/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { writeAccount, type AccountWriter } from '../sync/index.ts';
import { deskEndpoints, type DeskBooking } from './desk-endpoints.ts';
import { identifyDesk } from './desk-keys.ts';
import { describeEntries, diaryOf, listForDesk } from './desk-list.ts';
import { addRecord, correctRecord } from './desk-records.ts';
import { changeStatus } from './diary.ts';
import type { DiaryEntry } from './tables.ts';

const notFound = (): HttpProblem => new HttpProblem(404, BOOKING_NOT_FOUND);

async function answer(
  context: ServerContext,
  { dealerId, id }: Pick<DiaryEntry, 'dealerId' | 'id'>,
  change: (writer: AccountWriter, entry: DiaryEntry) => Promise<unknown>,
): Promise<DeskBooking> {
  const named = diaryOf(context.db, dealerId).where('diary.id', '=', id);
  const { accountId } = await named.select('accountId').executeTakeFirstOrThrow(notFound);
  await writeAccount(context, accountId, async (writer) => {
    // Read again under the lock, since the owner may be cancelling it.
    const locked = diaryOf(writer.db, dealerId).where('diary.id', '=', id);
    await change(writer, await locked.selectAll().executeTakeFirstOrThrow(notFound));
  }).catch((error: unknown) => {
    // That 401 means that the owner's account has just gone, and says nothing of the desk's key.
    throw error instanceof HttpProblem && error.statusCode === 401 ? notFound() : error;
  });
  const [described] = await describeEntries(named);
  if (!described) throw notFound();
  return described;
}

/** Register it as a plugin, so that its hook guards these routes and no others. */
export function serveDesk(desk: FastifyInstance, context: ServerContext): void {
  desk.decorateRequest('dealerId', '');
  desk.addHook('onRequest', async (request) => {
    request.setDecorator('dealerId', await identifyDesk(context, request.headers.authorization));
  });
  const dealerOf = (request: FastifyRequest): string => request.getDecorator<string>('dealerId');

  serveEndpoint(desk, deskEndpoints.list, ({ request, query }) => listForDesk(context.db, dealerOf(request), query));
  serveEndpoint(desk, deskEndpoints.confirm, ({ request, params }) =>
    answer(context, { ...params, dealerId: dealerOf(request) }, (writer, entry) =>
      changeStatus(writer, entry, 'confirmed', context.now()),
    ),
  );
  serveEndpoint(desk, deskEndpoints.decline, ({ request, params }) =>
    answer(context, { ...params, dealerId: dealerOf(request) }, (writer, entry) =>
      changeStatus(writer, entry, 'declined', context.now()),
    ),
  );
  serveEndpoint(desk, deskEndpoints.complete, ({ request, params, body }) =>
    answer(context, { ...params, dealerId: dealerOf(request) }, async (writer, entry) => {
      await changeStatus(writer, entry, 'completed', context.now());
      if (!body?.record || entry.status === 'completed') return;
      await addRecord(writer, entry, { ...body, record: body.record }, context.now());
    }),
  );
  serveEndpoint(desk, deskEndpoints.correctRecord, ({ request, params, body }) =>
    answer(context, { ...params, dealerId: dealerOf(request) }, (writer, entry) =>
      correctRecord(writer, entry, body, context.now()),
    ),
  );
}
