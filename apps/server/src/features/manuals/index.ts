import type { ServerFeature } from '../../feature.ts';

// Migration names start at 0008.
export const manualsFeature: ServerFeature = {};
