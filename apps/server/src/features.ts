import type { ServerFeature } from './feature.ts';
import { accountsFeature } from './features/accounts/index.ts';
import { bookingsFeature } from './features/bookings/index.ts';
import { dealersFeature } from './features/dealers/index.ts';
import { makerFeature } from './features/maker/index.ts';
import { manualsFeature } from './features/manuals/index.ts';
import { recallsFeature } from './features/recalls/index.ts';
import { schedulesFeature } from './features/schedules/index.ts';
import { syncFeature } from './features/sync/index.ts';
import { vehiclesFeature } from './features/vehicles/index.ts';
import { vinFeature } from './features/vin/index.ts';
import { webAppFeature } from './features/web-app/index.ts';

export const features: ServerFeature[] = [
  makerFeature,
  accountsFeature,
  syncFeature,
  vinFeature,
  vehiclesFeature,
  recallsFeature,
  schedulesFeature,
  dealersFeature,
  bookingsFeature,
  manualsFeature,
  webAppFeature,
];
