import type { ServerFeature } from '../../feature.ts';

export const vinFeature: ServerFeature = {};
