import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, it } from 'vitest';
import { createApi } from './api.ts';
import { CALL_TIMEOUT_MS, httpTransport } from './http-transport.ts';

let server;

async function apiAnsweredBy(answer, timeout) {
  server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createApi(httpTransport(`http://127.0.0.1:${server.address().port}`, timeout), { token: () => 'token' });
}

afterEach(() => server.close().closeAllConnections());

it('times out on a connection that hangs, after 15 s unless told otherwise', async () => {
  const api = await apiAnsweredBy(() => undefined, 50);
  await expect(api.checkHealth()).rejects.toMatchObject({ kind: 'timeout' });
  expect(CALL_TIMEOUT_MS).toBe(15_000);
});

it('calls a dropped connection offline', async () => {
  const api = await apiAnsweredBy((request) => request.socket.destroy());
  await expect(api.checkHealth()).rejects.toMatchObject({ kind: 'offline' });
});

it.each([200, 401, 410])("does not believe a login page's %i", async (status) => {
  const api = await apiAnsweredBy((_request, response) => response.writeHead(status).end('<html>Hotel Wi-Fi</html>'));
  await expect(api.deleteAccount()).rejects.toMatchObject({ kind: 'server' });
  await expect(api.getAccount()).rejects.toMatchObject({ kind: 'server' });
});
