import type { FastifyLoggerOptions } from 'fastify';

/** An error's message may quote a value or a request's address. */
const PRIVATE_VALUE = new RegExp(
  Object.values({
    queryString: /\?[\w%-]{1,40}=[^\s"\\]*/,
    token: /eyJ[\w-]+\.[\w.-]+/,
    email: /[\w.+'-]{1,64}@(?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,}/,
    vin: /\b(?=[a-z]{0,16}\d)[a-z\d]{17}\b/,
    coordinate: /-?\b\d{1,3}\.\d{3,}\b/,
  })
    .map((pattern) => pattern.source)
    .join('|'),
  'gi',
);

/** Faults only, as JSON lines on standard error. Requests are left out, since their addresses hold VINs and places. */
export const privateLog: FastifyLoggerOptions = {
  level: 'warn',
  serializers: {
    req: (request) => ({ method: request.method, url: request.routeOptions?.url }),
    // A database error's other properties hold the values of the row.
    err: (error) => ({ type: error.name, message: error.message, stack: error.stack ?? '' }),
  },
  stream: {
    write(line): void {
      const entry = JSON.parse(line, (_key, value: unknown) =>
        typeof value === 'string' ? value.replace(PRIVATE_VALUE, '[removed]') : value,
      );
      console.error(JSON.stringify(entry));
    },
  },
};
