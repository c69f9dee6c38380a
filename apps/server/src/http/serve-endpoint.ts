import {
  bytesSchema,
  noContentSchema,
  type Endpoint,
  type EndpointReply,
  type EndpointRequest,
} from '@companion/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { HttpProblem } from './problem.ts';

export interface Owner {
  accountId: string;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyInstance {
    /** Throws a 401 for a bad token and a 410 for a deleted account. The accounts feature provides it. */
    identifyOwner(request: FastifyRequest): Promise<Owner>;
  }
}

type Call<E extends Endpoint> = EndpointRequest<E> &
  (E extends { open: true } ? unknown : Owner) & { request: FastifyRequest; reply: FastifyReply };

function hasBody({ headers }: FastifyRequest): boolean {
  return Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
}

/** Serves one call of the contract. Unless it is open, the token is checked before the body is read. */
export function serveEndpoint<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handle: (call: Call<E>) => EndpointReply<E> | Promise<EndpointReply<E>>,
  options: Pick<RouteShorthandOptions, 'bodyLimit'> = {},
): void {
  const owners = new WeakMap<FastifyRequest, Owner>();
  const isJsonReply = endpoint.reply !== noContentSchema && endpoint.reply !== bytesSchema;
  app.route({
    ...options,
    method: endpoint.method,
    url: `/api${endpoint.path}`,
    // Photos and PDFs are compressed already.
    ...(!isJsonReply && { compress: false }),
    schema: {
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && { body: endpoint.body }),
      ...(isJsonReply && { response: { '2xx': endpoint.reply } }),
    },
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      // HTTP clients label even an empty body with a type, which its parser would then refuse.
      if (!hasBody(request)) delete request.headers['content-type'];
      if (!endpoint.open) owners.set(request, await app.identifyOwner(request));
    },
    async preValidation({ body }) {
      // Bytes would pass for an object whose fields all have defaults.
      if (body instanceof Uint8Array && endpoint.body !== bytesSchema) throw new HttpProblem(415, 'Send JSON.');
    },
    async handler(request, reply) {
      const { params, query, body } = request;
      const result = await handle({ params, query, body, request, reply, ...owners.get(request) } as Call<E>);
      return endpoint.reply === noContentSchema ? reply.code(204).send() : reply.send(result);
    },
  });
}
