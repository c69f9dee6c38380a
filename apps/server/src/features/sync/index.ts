import type { ServerFeature } from '../../feature.ts';

// Migration names start at 0003.
export const syncFeature: ServerFeature = {};
