import { endpoints } from '@companion/domain';
import type { ServerFeature } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { requireVehicle } from '../vehicles/index.ts';
import { findTemplate } from './find-template.ts';

export const schedulesFeature: ServerFeature = {
  routes(app, { db }) {
    serveEndpoint(app, endpoints.getScheduleTemplate, async ({ accountId, params }) =>
      findTemplate(db, await requireVehicle(db, accountId, params.id)),
    );
  },
};
