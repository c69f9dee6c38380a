import { endpoints } from '@companion/domain';
import type { ServerFeature } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { requireVehicle } from '../vehicles/index.ts';
import { checkRecalls } from './check.ts';
import { SAMPLE_VEHICLES } from './samples.ts';

export { checkRecalls };

export const recallsFeature: ServerFeature = {
  routes(app, context) {
    serveEndpoint(app, endpoints.checkRecalls, async ({ accountId, params }) =>
      checkRecalls(context, await requireVehicle(context.db, accountId, params.id)),
    );
    serveEndpoint(app, endpoints.listSampleVins, () => ({ vins: context.profile.sample ? SAMPLE_VEHICLES : [] }));
  },
};
