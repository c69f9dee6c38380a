import type { Href } from 'expo-router';

export const addresses = {
  service: (id: string, serviceType: string): Href => ({
    pathname: '/vehicle/[id]/service',
    params: { id, serviceType },
  }),
  catchUp: (id: string): Href => ({ pathname: '/vehicle/[id]/catch-up', params: { id } }),
  /** Without a service type it adds an item. */
  interval: (id: string, serviceType?: string): Href => ({
    pathname: '/vehicle/[id]/interval',
    params: { id, ...(serviceType && { serviceType }) },
  }),
  /** A record of work done some time ago, so neither its date nor its odometer is filled in. */
  pastRecord: (id: string, serviceType: string): Href => ({
    pathname: '/vehicle/[id]/record',
    params: { id, serviceType, when: 'past' },
  }),
};
