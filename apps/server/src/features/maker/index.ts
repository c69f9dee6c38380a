import { endpoints } from '@companion/domain';
import type { ServerFeature } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';

export const makerFeature: ServerFeature = {
  routes(app, { profile }): void {
    serveEndpoint(app, endpoints.checkHealth, () => ({ status: 'ok' as const }));
    serveEndpoint(app, endpoints.getProfile, () => profile);
  },
};
