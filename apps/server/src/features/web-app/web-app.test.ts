import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import { PROFILE_ELEMENT_ID } from '@companion/domain';
import { expect, onTestFinished, test } from 'vitest';
import type { TestServerOptions } from '../../testing/index.ts';
import { realProfile, serverForTest } from '../../testing/server-for-test.ts';

const HASH = '0123456789abcdef'.repeat(2);
const SCRIPT = `/_expo/static/js/web/entry-${HASH}.js`;
const WASM = `/assets/__node_modules/.pnpm/sqlite@1/sqlite.${HASH}.wasm`;
const BUILD = {
  '/index.html': '<html><head></head><body>the app</body></html>',
  '/page.css': 'body {}',
  [SCRIPT]: 'start();'.repeat(1000),
  [WASM]: '\0asm',
  '/../beside.txt': 'not for the web',
};

async function serve(files: Record<string, string>, options: TestServerOptions = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'web-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const WEB_DIR = join(folder, 'dist');
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(WEB_DIR + path), { recursive: true });
    await writeFile(WEB_DIR + path, content);
  }
  return (await serverForTest({ ...options, environment: { WEB_DIR, ...options.environment } })).app;
}

test('every screen address gets the page, with the profile as inert data', async () => {
  const profile = { ...realProfile, brandName: "</script><!-- $& $' Motors" };
  const app = await serve(BUILD, { profile });
  for (const url of ['/', '/index.html', '/vehicle/42/', '/signed-in?code=1', '/authors']) {
    const { body, headers } = await app.inject(url);
    const json = new RegExp(`<script type="application/json" id="${PROFILE_ELEMENT_ID}">([^<]*)</script></head>`).exec(
      body,
    );
    expect([url, json && JSON.parse(json[1]!), headers['cache-control']]).toEqual([url, profile, 'no-cache']);
  }
});

test('hashed files are compressed and cached for good, and other files are checked each time', async () => {
  const app = await serve(BUILD);
  const script = await app.inject({ url: SCRIPT, headers: { 'accept-encoding': 'gzip' } });
  expect(gunzipSync(script.rawPayload).toString()).toBe(BUILD[SCRIPT]);
  expect(script.headers['cache-control']).toContain('immutable');
  expect((await app.inject(WASM)).headers['content-type']).toBe('application/wasm');
  const { headers } = await app.inject('/page.css');
  expect(headers['cache-control']).toBe('no-cache');
  expect((await app.inject({ url: '/page.css', headers: { 'if-none-match': headers.etag } })).statusCode).toBe(304);
});

test('a script that the build compressed is sent as it is', async () => {
  const packed = brotliCompressSync(BUILD[SCRIPT]);
  const app = await serve({ ...BUILD, [`${SCRIPT}.br`]: packed });
  const { rawPayload, headers } = await app.inject({ url: SCRIPT, headers: { 'accept-encoding': 'gzip, br' } });
  expect(rawPayload).toEqual(packed);
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
});

test('an unknown call, account page or build file is a problem document', async () => {
  const app = await serve(BUILD);
  const requests = [
    '/api',
    '/api/nothing',
    '/auth/nothing',
    '/_expo/old.js',
    { method: 'POST' as const, url: '/garage' },
  ];
  for (const request of requests) {
    const reply = await app.inject(request);
    expect([request, reply.statusCode, reply.json().status]).toEqual([request, 404, 404]);
  }
});

test('an odd address causes no fault and reaches nothing outside the build', async () => {
  const app = await serve(BUILD);
  for (const url of ['/..%2fbeside.txt', '/%00', '/%zz', '//', '/page.css/more', '/assets', `/${'x'.repeat(5000)}`]) {
    const { statusCode, body } = await app.inject(url);
    expect([url, statusCode < 500, body.includes('not for the web')]).toEqual([url, true, false]);
  }
});

test('with no build the page says what to run, and the API works', async () => {
  const app = await serve({});
  expect(await app.inject('/')).toMatchObject({ statusCode: 503, body: expect.stringContaining('npm run setup') });
  expect((await app.inject('/api/health')).statusCode).toBe(200);
});

test("the policy allows the build's own scripts only, plain HTTP, and the crash report host", async () => {
  const app = await serve(BUILD, { environment: { EXPO_PUBLIC_SENTRY_DSN: 'https://key@crashes.example/1' } });
  const policy = String((await app.inject('/garage')).headers['content-security-policy']).split(';');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(policy).toContain("connect-src 'self' blob: data: https://crashes.example");
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test('a JSON reply is compressed when it is large', async () => {
  const app = await serve({}, { profile: { ...realProfile, makes: Array(500).fill('Example') } });
  const encodingOf = async (url: string) =>
    (await app.inject({ url, headers: { 'accept-encoding': 'gzip' } })).headers['content-encoding'];
  expect([await encodingOf('/api/profile'), await encodingOf('/api/health')]).toEqual(['gzip', undefined]);
});
