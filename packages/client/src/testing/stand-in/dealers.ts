import type { dealerEndpoints } from '@companion/domain';
import type { StandInCalls } from './calls.ts';

export const dealerCalls: StandInCalls<typeof dealerEndpoints> = {};
