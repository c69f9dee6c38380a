import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerContext } from './feature.ts';
import { features } from './features.ts';
import { privateLog } from './http/log.ts';
import { openApiDocument } from './http/openapi.ts';
import { answerWithProblem } from './http/problem.ts';
import { securityHeaders } from './http/security-headers.ts';

export async function buildServer(context: ServerContext): Promise<FastifyInstance> {
  const app = Fastify({
    logger: privateLog,
    frameworkErrors: answerWithProblem,
    trustProxy: context.settings.TRUST_PROXY,
    // Long enough for a photo on a weak signal, and an end to a request that is never finished.
    requestTimeout: 10 * 60 * 1000,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerWithProblem);
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  await app.register(helmet, securityHeaders(context.settings));
  await app.register(compress, { encodings: ['br', 'gzip'], threshold: 1400, globalDecompression: false });
  let reference: string | undefined;
  app.get('/api/openapi.json', (_request, reply) =>
    reply.type('application/json').send((reference ??= JSON.stringify(openApiDocument()))),
  );
  for (const feature of features) await feature.routes(app, context);
  return app;
}
