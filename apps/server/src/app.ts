import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerContext } from './feature.ts';
import { features } from './features.ts';
import { answerWithProblem } from './http/problem.ts';

export async function buildServer(context: ServerContext): Promise<FastifyInstance> {
  // Requests are not logged, because their addresses hold VINs and coordinates.
  const app = Fastify({ logger: { level: 'warn' }, frameworkErrors: answerWithProblem });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerWithProblem);
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  for (const feature of features) await feature.routes?.(app, context);
  return app;
}
