import type { Endpoint } from '../contract/endpoint.ts';

export const manualEndpoints = {} satisfies Record<string, Endpoint>;
