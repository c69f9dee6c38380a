import type { ServerFeature } from '../../feature.ts';

export const vehiclesFeature: ServerFeature = {};
