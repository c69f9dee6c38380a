import type { ServerFeature } from '../../feature.ts';

// Migration names start at 0006.
export const dealersFeature: ServerFeature = {};
