import { endpoints, type Endpoint, type EndpointName, type Endpoints } from '@companion/domain';
import type { CallInput, Transport } from '../../api/api.ts';
import { offlineFailure, timeoutFailure } from '../../api/call-failure.ts';
import { accountCalls } from './accounts.ts';
import { bookingCalls } from './bookings.ts';
import type { StandInCalls } from './calls.ts';
import { dealerCalls } from './dealers.ts';
import { maintenanceCalls } from './maintenance.ts';
import { manualCalls } from './manuals.ts';
import { recallCalls } from './recalls.ts';
import { syncCalls } from './sync.ts';
import { vehicleCalls } from './vehicles.ts';
import { refuse, StandInWorld } from './world.ts';

const calls: StandInCalls<Endpoints> = {
  ...accountCalls,
  ...vehicleCalls,
  ...recallCalls,
  ...maintenanceCalls,
  ...dealerCalls,
  ...bookingCalls,
  ...manualCalls,
  ...syncCalls,
};

export type StandInBehavior = 'answer' | 'offline' | 'timeOut' | 'refuse' | 'hang';

export interface StandIn {
  /** Takes the place of `httpTransport`, behind the same `createApi`. */
  transport: Transport;
  world: StandInWorld;
  /** For every call from now on, or only for the named one. */
  behave(behavior: StandInBehavior, only?: EndpointName): void;
}

function checkInput(endpoint: Endpoint, input: CallInput): object {
  const parts = (['params', 'query', 'body'] as const).map((part) => {
    const parsed = endpoint[part]?.safeParse(input[part]);
    return [part, parsed?.error ? refuse(400, parsed.error.issues[0]?.message ?? 'Not valid.') : parsed?.data];
  });
  return Object.fromEntries(parts);
}

/** A backend in memory, with canned reference data. */
export function createStandIn(now = (): Date => new Date()): StandIn {
  const world = new StandInWorld(now);
  const behaviors = new Map<EndpointName | undefined, StandInBehavior>();
  return {
    world,
    behave(behavior, only) {
      if (!only) behaviors.clear();
      behaviors.set(only, behavior);
    },
    async transport(name, input, token) {
      const behavior = behaviors.get(name) ?? behaviors.get(undefined);
      if (behavior === 'offline') throw offlineFailure();
      if (behavior === 'timeOut') throw timeoutFailure();
      if (behavior === 'refuse') refuse(503, 'The stand-in API was told to refuse.');
      if (behavior === 'hang') await new Promise(() => undefined);
      const endpoint: Endpoint = endpoints[name];
      const caller = endpoint.open ? { token } : { account: world.identify(token) };
      const answer = calls[name] as (call: object) => unknown;
      return endpoint.reply.parse(answer({ ...checkInput(endpoint, input), ...caller, world }));
    },
  };
}
