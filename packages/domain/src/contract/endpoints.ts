import { accountEndpoints } from '../accounts/index.ts';
import { bookingEndpoints } from '../bookings/index.ts';
import { dealerEndpoints } from '../dealers/index.ts';
import { maintenanceEndpoints } from '../maintenance/index.ts';
import { manualEndpoints } from '../manuals/index.ts';
import { recallEndpoints } from '../recalls/index.ts';
import { syncEndpoints } from '../sync/index.ts';
import { vehicleEndpoints } from '../vehicles/index.ts';

/** The whole API that the app calls. */
export const endpoints = {
  ...accountEndpoints,
  ...vehicleEndpoints,
  ...recallEndpoints,
  ...maintenanceEndpoints,
  ...dealerEndpoints,
  ...bookingEndpoints,
  ...manualEndpoints,
  ...syncEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
