import type { Endpoint } from '../contract/endpoint.ts';

export const bookingEndpoints = {} satisfies Record<string, Endpoint>;
