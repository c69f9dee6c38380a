import { STATUS_CODES } from 'node:http';
import type { Problem } from '@companion/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Refuses a request. The message reaches the owner, so write it for them. */
export class HttpProblem extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, detail: string) {
    super(detail);
    this.statusCode = statusCode;
  }
}

export function sendProblem(reply: FastifyReply, status: number, detail: string): FastifyReply {
  const problem: Problem = { type: 'about:blank', title: STATUS_CODES[status] ?? 'Error', status, detail };
  return reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}

function detailOf(error: FastifyError): string {
  const issue = error.validation?.[0];
  if (!issue) return error.message;
  const field = issue.instancePath.slice(1);
  return field ? `${field}: ${issue.message}` : `${issue.message}`;
}

export function answerWithProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const status = error.statusCode ?? 500;
  if (status < 500 || error instanceof HttpProblem) return sendProblem(reply, status, detailOf(error));
  // Only the stack is logged: a database error's other properties hold the values of the row.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'request failed');
  return sendProblem(reply, 500, 'Something went wrong on the server. Try again in a moment.');
}
