import { endpoints, LEFT_NETWORK_MESSAGE } from '@companion/domain';
import type { ServerFeature } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { findDealer, searchDealers } from './network.ts';
import { zips } from './zips.ts';

export type { NetworkDealer } from './listing.ts';
export { findDealer };

export const dealersFeature: ServerFeature = {
  routes(app, context): void {
    // A missing extract should stop the start, not the first owner.
    zips();
    serveEndpoint(app, endpoints.searchDealers, ({ query }) => searchDealers(context, query));
    serveEndpoint(app, endpoints.getDealer, async ({ params }) => {
      const dealer = await findDealer(context, params.id);
      if (!dealer) throw new HttpProblem(404, LEFT_NETWORK_MESSAGE);
      return dealer;
    });
  },
};
