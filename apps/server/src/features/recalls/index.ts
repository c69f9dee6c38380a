import { endpoints } from '@companion/domain';
import type { ServerFeature } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { requireVehicle } from '../vehicles/index.ts';
import { checkRecalls } from './check.ts';
import { addRecallCommands } from './commands.ts';
import { SAMPLE_VEHICLES } from './samples.ts';
import { recallMigrations } from './tables.ts';

export { checkRecalls };

export const recallsFeature: ServerFeature = {
  migrations: recallMigrations,
  routes(app, context) {
    serveEndpoint(app, endpoints.checkRecalls, async ({ accountId, params }) =>
      checkRecalls(context, await requireVehicle(context.db, accountId, params.id)),
    );
    serveEndpoint(app, endpoints.listSampleVins, () => ({ vins: context.profile.sample ? SAMPLE_VEHICLES : [] }));
  },
  commands: addRecallCommands,
};
