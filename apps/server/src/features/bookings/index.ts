import type { ServerFeature } from '../../feature.ts';

// Migration names start at 0007.
export const bookingsFeature: ServerFeature = {};
