import type { ServerFeature } from '../../feature.ts';

// Migration names start at 0002.
export const accountsFeature: ServerFeature = {};
