import { endpoints } from '@companion/domain';
import type { ServerFeature } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { beforeErasing } from '../sync/index.ts';
import { serveDesk } from './desk.ts';
import { cancelWhereAllowed } from './diary.ts';
import { cancelBooking, listBookings, listSlots, requestBooking } from './owner-bookings.ts';
import { playSampleDesk } from './sample-desk.ts';

export const bookingsFeature: ServerFeature = {
  async routes(app, context): Promise<void> {
    beforeErasing(context, async (writer, { entity, id }) => {
      if (entity === 'vehicle') await cancelWhereAllowed(writer, id, context.now());
    });
    serveEndpoint(app, endpoints.listSlots, ({ params }) => listSlots(context, params.id));
    serveEndpoint(app, endpoints.requestBooking, async ({ accountId, body, reply }) => {
      const { booking, isNew } = await requestBooking(context, accountId, body);
      reply.code(isNew ? 201 : 200);
      return booking;
    });
    serveEndpoint(app, endpoints.listBookings, async ({ accountId }) => {
      const bookings = await listBookings(context.db, accountId);
      const hasAnswered = await playSampleDesk(context, accountId, bookings);
      return { bookings: hasAnswered ? await listBookings(context.db, accountId) : bookings };
    });
    serveEndpoint(app, endpoints.cancelBooking, ({ accountId, params }) =>
      cancelBooking(context, accountId, params.id),
    );
    await app.register(async (desk) => serveDesk(desk, context));
  },
};
