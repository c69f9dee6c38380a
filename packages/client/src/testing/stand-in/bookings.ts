import type { bookingEndpoints } from '@companion/domain';
import type { StandInCalls } from './calls.ts';

export const bookingCalls: StandInCalls<typeof bookingEndpoints> = {};
