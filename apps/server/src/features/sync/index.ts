import type { ServerFeature } from '../../feature.ts';
import { fileRoutes } from './file-routes.ts';
import { rowRoutes } from './row-routes.ts';

export { AccountRows } from './account-rows.ts';
export { beforeErasing, writeAccount, type AccountWriter } from './account-writer.ts';
export { currentEpoch, startEpoch } from './epochs.ts';
export { undecidedDetails } from './take-offers.ts';

export const syncFeature: ServerFeature = {
  routes(app, context): void {
    rowRoutes(app, context);
    fileRoutes(app, context);
  },
};
