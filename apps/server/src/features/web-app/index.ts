import type { ServerFeature } from '../../feature.ts';

export const webAppFeature: ServerFeature = {};
