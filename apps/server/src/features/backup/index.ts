import type { ServerFeature } from '../../feature.ts';

export const backupFeature: ServerFeature = {};
