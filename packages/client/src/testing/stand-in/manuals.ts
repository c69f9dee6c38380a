import type { manualEndpoints } from '@companion/domain';
import type { StandInCalls } from './calls.ts';

export const manualCalls: StandInCalls<typeof manualEndpoints> = {};
