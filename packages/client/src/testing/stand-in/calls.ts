import type { Endpoint, EndpointReply, EndpointRequest } from '@companion/domain';
import type { StandInAccount, StandInWorld } from './world.ts';

type Caller<E extends Endpoint> = E extends { open: true } ? { token: string | null } : { account: StandInAccount };

/** The stand-in's answers to one subject's calls. */
export type StandInCalls<Calls extends Record<string, Endpoint>> = {
  [Name in keyof Calls]: (
    call: EndpointRequest<Calls[Name]> & Caller<Calls[Name]> & { world: StandInWorld },
  ) => EndpointReply<Calls[Name]>;
};
