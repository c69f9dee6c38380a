import type { ServerFeature } from '../../feature.ts';

// Migration names start at 0004.
export const recallsFeature: ServerFeature = {};
