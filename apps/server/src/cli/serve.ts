import { flushCompileCache } from 'node:module';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildServer } from '../app.ts';
import type { ServerContext } from '../feature.ts';
import { OperatorError } from '../operator-error.ts';

const LONGEST_DRAIN_MS = 25_000;
const ECHO_MS = 2_000;

/** One Ctrl-C arrives from the terminal, from npm and from the launcher. Only a later one cuts the shutdown short. */
function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    const stop = (): void => {
      resolve();
      setTimeout(() => process.off('SIGINT', stop).off('SIGTERM', stop), ECHO_MS).unref();
    };
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
}

async function drain(app: FastifyInstance): Promise<void> {
  // A connection whose request was in flight is kept alive after its reply, and would hold up the end for a minute.
  const closer = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), LONGEST_DRAIN_MS);
  await app.close().finally(() => {
    clearInterval(closer);
    clearTimeout(deadline);
  });
}

/** Serves until told to stop, then finishes the requests in flight. */
export async function serve(context: ServerContext): Promise<void> {
  const { HOST, PORT } = context.settings;
  const app = await buildServer(context);
  try {
    await app.listen({ host: HOST, port: PORT }).catch((error: Error) => {
      throw new OperatorError(`Cannot listen on HOST ${HOST}, PORT ${PORT}: ${error.message}`);
    });
    const stopped = stopSignal();
    const { port } = app.server.address() as AddressInfo;
    const mode = context.profile.sample ? ' in sample mode' : '';
    console.log(`${context.profile.brandName} is running${mode} at http://${HOST}:${port}`);
    // Node saves what it has compiled only at a clean end, and the start after a crash is the one that must be quick.
    flushCompileCache();
    await stopped;
  } finally {
    await drain(app);
  }
}
