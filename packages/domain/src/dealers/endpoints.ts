import type { Endpoint } from '../contract/endpoint.ts';

export const dealerEndpoints = {} satisfies Record<string, Endpoint>;
