import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { scratchInstallation } from '../testing/index.ts';

const MAIN = join(import.meta.dirname, 'main.ts');

const LIST_IMPORTS = `data:text/javascript,import { registerHooks } from 'node:module';
  registerHooks({ resolve: (name, context, next) => (console.log('imports', name), next(name, context)) });`;

test.each([
  ['--help', 'commander', /^imports (zod|kysely|@companion)/m],
  ['openapi', 'zod', /^imports (kysely|fastify)/m],
  ['status', 'kysely', /^imports (fastify|better-auth|jose|csv-parse|temporal-polyfill)/m],
])('%s loads only the libraries that it needs', async (command, needed, needless) => {
  const { environment: env, remove } = await scratchInstallation();
  onTestFinished(remove);
  const args = ['--import', LIST_IMPORTS, MAIN, command];
  const { stdout, status } = spawnSync(process.execPath, args, { env, encoding: 'utf8' });
  expect(status).toBe(0);
  expect(stdout).toContain(`imports ${needed}`);
  expect(stdout).not.toMatch(needless);
});

test('a bad setting ends the command with its name and no stack', () => {
  const { status, stderr } = spawnSync(process.execPath, [MAIN, 'serve'], {
    env: { SMTP_URL: 'mail' },
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toContain('SMTP_URL: must be an smtp://');
  expect(stderr).not.toContain('    at ');
});

test('real mode refuses to serve without mail, before it touches the database', async () => {
  const { environment, remove } = await scratchInstallation();
  onTestFinished(remove);
  const env = { ...environment, MAKER_PROFILE: join(import.meta.dirname, '../../../../examples/profile.json') };
  const { status, stderr } = spawnSync(process.execPath, [MAIN, 'serve'], { env, encoding: 'utf8', timeout: 60_000 });
  expect([status, readdirSync(environment.DATA_DIR)]).toEqual([1, []]);
  expect(stderr).toMatch(/^SMTP_URL: must be set in real mode, along with MAIL_FROM and PUBLIC_URL/);
});

test('status names each kind of file, with the age of what is loaded', async () => {
  const { environment, remove } = await scratchInstallation();
  onTestFinished(remove);
  const examples = join(import.meta.dirname, '../../../../examples');
  const env = { ...environment, MAKER_PROFILE: join(examples, 'profile.json') };
  const companion = (...args) => spawnSync(process.execPath, [MAIN, ...args], { env, encoding: 'utf8' }).stdout;
  companion('import', 'recalls', join(examples, 'recalls.txt'));
  const status = companion('status');
  expect(status).toMatch(/^Mode +real$/m);
  expect(status).toMatch(
    /^recalls +4 rows from recalls.txt, imported \S+ \(today\), data as of 2024\S+ \(\S+ days ago\)$/m,
  );
  expect(status).toMatch(/^dealers +not imported$/m);
});

test('a server that is told to stop finishes the request in flight, then ends', async () => {
  const { environment, remove } = await scratchInstallation();
  onTestFinished(remove);
  const server = spawn(process.execPath, [MAIN, 'serve'], { env: { ...environment, PORT: '0' } });
  onTestFinished(() => void server.kill('SIGKILL'));
  const exit = once(server, 'exit');
  let address;
  for await (const line of createInterface(server.stdout)) if ((address = /http:\S+/.exec(line)?.[0])) break;

  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const call = request(`${address}/api/auth/session`, { method: 'POST', headers });
  await once(call, 'continue');
  server.kill('SIGTERM');
  const isListening = () =>
    fetch(`${address}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isListening, { timeout: 20_000 }).toBe(false);
  const [reply] = await once(call.end('{"guest":true}'), 'response');

  expect(await json(reply)).toHaveProperty('token');
  expect(await exit).toEqual([0, null]);
});
