import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';
import { sampleProfile, type MakerProfile } from '@companion/domain';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server.ts';

export const realProfile: MakerProfile = { ...sampleProfile, brandName: 'Example Motors', sample: false };

/** A server that ends with the running test, and whose clock the test can move. */
export async function serverForTest(
  options: TestServerOptions = {},
): Promise<TestServer & { skipMinutes(minutes: number): void }> {
  let time = Date.now();
  const server = await startTestServer({ now: () => new Date(time), ...options });
  onTestFinished(() => server.close());
  return { ...server, skipMinutes: (minutes) => void (time += minutes * 60_000) };
}

type Route = { method: string; url: string };

export async function serverWithRouteTable(): Promise<{
  server: Awaited<ReturnType<typeof serverForTest>>;
  routes: Route[];
}> {
  const routes: Route[] = [];
  const watch = (message: unknown): unknown =>
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      routes.push(...[method].flat().map((one) => ({ method: one, url })));
    });
  subscribe('fastify.initialization', watch);
  const server = await serverForTest().finally(() => unsubscribe('fastify.initialization', watch));
  await server.app.ready();
  return { server, routes };
}
