import type { ServerFeature } from '../../feature.ts';

// Migration names start at 0005.
export const schedulesFeature: ServerFeature = {};
