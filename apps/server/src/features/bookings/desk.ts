import { randomUUID } from 'node:crypto';
import { BOOKING_NOT_FOUND, dayInZone, limitRefusal, recordEntity, type BookingStatus } from '@companion/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { writeAccount, type AccountWriter } from '../sync/index.ts';
import { deskEndpoints, type DeskBooking, type WorkDone } from './desk-endpoints.ts';
import { identifyDesk } from './desk-keys.ts';
import { describeEntries, diaryOf, listForDesk } from './desk-list.ts';
import { changeStatus } from './diary.ts';
import type { DiaryEntry } from './tables.ts';

const notFound = (): HttpProblem => new HttpProblem(404, BOOKING_NOT_FOUND);

async function addRecord(writer: AccountWriter, entry: DiaryEntry, work: WorkDone, now: Date): Promise<void> {
  const booking = await writer.get('booking', entry.bookingId);
  // The vehicle was deleted, so there is no history to add to.
  if (!booking) return;
  const { name, clock } = booking.dealer;
  const date = work.date ?? dayInZone(clock, new Date(booking.slotStart));
  if (date > dayInZone(clock, now)) throw new HttpProblem(422, "The record's date is in the future.");
  if ((await writer.count('record', entry.vehicleId)) >= recordEntity.maxPerParent) {
    throw new HttpProblem(409, limitRefusal(recordEntity).detail);
  }
  const fields = recordEntity.schema.parse({
    ...work,
    date,
    serviceTypes: work.serviceTypes ?? booking.serviceTypes,
    performedBy: name.slice(0, recordEntity.schema.shape.performedBy.unwrap().maxLength ?? undefined),
    source: 'dealer',
  });
  const noRoom = await writer.stageIfRoom({ id: randomUUID(), entity: 'record', parentId: entry.vehicleId, fields });
  if (noRoom) throw new HttpProblem(409, noRoom.detail);
}

async function answer(
  context: ServerContext,
  { dealerId, id }: Pick<DiaryEntry, 'dealerId' | 'id'>,
  status: BookingStatus,
  work?: WorkDone,
): Promise<DeskBooking> {
  const named = diaryOf(context.db, dealerId).where('diary.id', '=', id);
  const { accountId } = await named.select('accountId').executeTakeFirstOrThrow(notFound);
  await writeAccount(context, accountId, async (writer) => {
    // Read again under the lock, since the owner may be cancelling it.
    const locked = diaryOf(writer.db, dealerId).where('diary.id', '=', id);
    const entry = await locked.selectAll().executeTakeFirstOrThrow(notFound);
    await changeStatus(writer, entry, status, context.now());
    if (work && entry.status !== status) await addRecord(writer, entry, work, context.now());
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
    answer(context, { ...params, dealerId: dealerOf(request) }, 'confirmed'),
  );
  serveEndpoint(desk, deskEndpoints.decline, ({ request, params }) =>
    answer(context, { ...params, dealerId: dealerOf(request) }, 'declined'),
  );
  serveEndpoint(desk, deskEndpoints.complete, ({ request, params, body }) =>
    answer(context, { ...params, dealerId: dealerOf(request) }, 'completed', body?.record),
  );
}
