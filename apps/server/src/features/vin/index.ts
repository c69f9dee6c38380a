import { endpoints } from '@companion/domain';
import type { ServerFeature } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { decodeVin } from './decode.ts';
import { vpic } from './vpic.ts';

export { decodeVin };
export { isKnownModel, makeCell, type ModelRow, type WithMake } from './file-names.ts';
export { EVERY_MODEL, exactModelKey, findMake, makeAsSold, modelsOf } from './names.ts';

export const vinFeature: ServerFeature = {
  routes(app, { profile, now }) {
    // A missing extract should stop the start, not the first owner.
    vpic();
    serveEndpoint(app, endpoints.decodeVin, ({ params }) => decodeVin(params.vin, profile, now()));
  },
};
