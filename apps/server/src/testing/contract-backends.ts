import { httpTransport, type Transport } from '@companion/client';
import { createStandIn } from '@companion/client/testing';
import { startTestServer } from './test-server.ts';

interface Backend {
  transport: Transport;
  close?: () => Promise<void>;
}

/** For `describe.each`: the two backends that must give the app the same answers. */
export function contractBackends(now?: () => Date): [name: string, start: () => Promise<Backend>][] {
  async function realBackend(): Promise<Backend> {
    const { app, close } = await startTestServer({ now });
    return { transport: httpTransport(await app.listen({ host: '127.0.0.1', port: 0 })), close };
  }
  return [
    ['the server, through axios', realBackend],
    ['the stand-in', async () => createStandIn(now)],
  ];
}
