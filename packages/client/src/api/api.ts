import {
  endpoints,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
  type Endpoints,
} from '@companion/domain';

/** One method for each call of the contract. Each fails with a `CallFailure`. */
export type Api = {
  [Name in EndpointName]: (
    ...input: keyof EndpointInput<Endpoints[Name]> extends never ? [] : [EndpointInput<Endpoints[Name]>]
  ) => Promise<EndpointReply<Endpoints[Name]>>;
};

export interface CallInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Carries one call to a server, real or stand-in. */
export type Transport = (name: EndpointName, input: CallInput, token: string | null) => Promise<unknown>;

export interface TokenHolder {
  token(): string | null;
  /** Hears of every failure, with the token that the call carried. */
  onFailure?(error: unknown, token: string): void;
}

export function createApi(transport: Transport, holder: TokenHolder): Api {
  async function call(name: EndpointName, input: CallInput = {}): Promise<unknown> {
    const token = holder.token();
    try {
      return await transport(name, input, token);
    } catch (error) {
      if (token) holder.onFailure?.(error, token);
      throw error;
    }
  }
  const names = Object.keys(endpoints) as EndpointName[];
  return Object.fromEntries(names.map((name) => [name, (input?: CallInput) => call(name, input)])) as unknown as Api;
}
