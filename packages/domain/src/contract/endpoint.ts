import { z } from 'zod';
import { rowIdSchema } from '../basics/fields.ts';

/** One call of the API. The server's route, the client's method and the stand-in are all typed from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Answers without a token. */
  open?: true;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a caller gives. */
export type EndpointInput<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> };

/** What a handler gets, once the input is checked. */
export type EndpointRequest<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type EndpointReply<E extends Endpoint> = z.output<E['reply']>;

export const idParamsSchema = z.object({ id: rowIdSchema });

/** A reply with nothing to say: 204. */
export const noContentSchema = z.void();

/** A body or reply that is a file, sent as application/octet-stream. */
export const bytesSchema = z.custom<Uint8Array>((value) => value instanceof Uint8Array, 'Send the file as bytes.');

/** RFC 9457. `detail` is written for the owner to read. */
/** The `type` of a 401 whose token names no account that the server has, as after a restore from an older backup. */
export const UNKNOWN_ACCOUNT_PROBLEM = '/problems/unknown-account';

export const problemSchema = z.object({
  type: z.string().default('about:blank'),
  title: z.string(),
  status: z.int(),
  detail: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;
