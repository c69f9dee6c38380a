import { accountEndpoints } from '../accounts/index.ts';
import { maintenanceEndpoints } from '../maintenance/index.ts';
import { recallEndpoints } from '../recalls/index.ts';
import { syncEndpoints } from '../sync/index.ts';
import { vehicleEndpoints } from '../vehicles/index.ts';

/** The whole API that the app calls. */
export const endpoints = {
  ...accountEndpoints,
  ...vehicleEndpoints,
  ...recallEndpoints,
  ...maintenanceEndpoints,
  ...syncEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
