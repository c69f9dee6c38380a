import type { Problem } from '@companion/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

// An import would also load Node's HTTP client, which takes a tenth of the server's start.
const { STATUS_CODES } = process.getBuiltinModule('node:http');

/** Refuses a request. The message reaches the owner, so write it for them. */
export class HttpProblem extends Error {
  readonly statusCode: number;
  readonly headers: Record<string, string>;
  /** Set where the app must tell this problem from others of its status. */
  type: string | undefined;

  constructor(statusCode: number, detail: string, headers: Record<string, string> = {}) {
    super(detail);
    this.statusCode = statusCode;
    this.headers = headers;
  }
}

export function sendProblem(reply: FastifyReply, status: number, detail: string, type = 'about:blank'): FastifyReply {
  const problem: Problem = { type, title: STATUS_CODES[status] ?? 'Error', status, detail };
  return reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}

function detailOf(error: FastifyError): string {
  const issue = error.validation?.[0];
  if (!issue) return error.message;
  const field = issue.instancePath.slice(1);
  return field ? `${field}: ${issue.message}` : `${issue.message}`;
}

/** What the caller may be told of an error. A fault of the server's own is logged instead. */
export function problemOf(error: FastifyError, request: FastifyRequest): HttpProblem {
  if (error instanceof HttpProblem) return error;
  if (error.statusCode && error.statusCode < 500) return new HttpProblem(error.statusCode, detailOf(error));
  request.log.error({ req: request, err: error }, 'request failed');
  return new HttpProblem(500, 'Something went wrong on the server. Try again in a moment.');
}

export function answerWithProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, message, headers, type } = problemOf(error, request);
  sendProblem(reply.headers(headers), statusCode, message, type);
}
