import { execSync, spawn } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { bundleServer } from './setup.ts';
import { readJson, ROOT } from './workspace.ts';

const WEB_BUILD = 'apps/mobile/dist';

/** Packs a copy of the package's files, with one page in place of the web build, which takes minutes to make. */
async function install(folder, env) {
  await bundleServer();
  const manifest = readJson(path.join(ROOT, 'package.json'));
  const source = path.join(folder, 'source');
  for (const file of [...manifest.files, ...Object.values(manifest.bin)].filter((file) => file !== WEB_BUILD)) {
    cpSync(path.join(ROOT, file), path.join(source, file), { recursive: true });
  }
  mkdirSync(path.join(source, WEB_BUILD), { recursive: true });
  writeFileSync(path.join(source, WEB_BUILD, 'index.html'), '<head></head>The web build');
  writeFileSync(path.join(source, 'package.json'), JSON.stringify({ ...manifest, scripts: {} }));
  const packed = execSync('npm pack --silent', { cwd: source, env, encoding: 'utf8' }).trim();
  execSync(`npm install --offline --no-audit --prefix . ./source/${packed}`, { cwd: folder, env });
  rmSync(source, { recursive: true });
  return path.join(folder, 'node_modules', manifest.name);
}

test('the installed package imports, signs up, decodes and serves by itself', { timeout: 240_000 }, async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'companion-package-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  const env = { PATH: process.env.PATH, HOME: folder, PORT: '0', npm_config_update_notifier: 'false' };
  const installed = await install(folder, env);
  const command = path.join(installed, 'scripts/installed.js');
  const importing = `"${process.execPath}" "${command}" import dealers "${installed}/examples/dealers.csv"`;
  expect(execSync(importing, { cwd: folder, env, encoding: 'utf8' })).toContain('Imported dealers: 6.');

  const server = spawn(process.execPath, [command, 'serve'], { cwd: folder, env });
  onTestFinished(() => new Promise((ended) => (server.kill('SIGKILL') ? server.on('close', ended) : ended())));
  let url;
  for await (const line of createInterface(server.stdout)) if ((url = /http:\S+/.exec(line)?.[0])) break;
  expect(await (await fetch(url)).text()).toContain('The web build');

  const query = new URLSearchParams({ redirect_uri: `${url}/signed-in`, code_challenge: 'c'.repeat(43), state: 's' });
  const form = new URLSearchParams({ name: 'Owner', email: 'owner@example.com', password: 'long enough' });
  const signedUp = await fetch(`${url}/auth/create-account?${query}`, {
    method: 'POST',
    body: form,
    redirect: 'manual',
  });
  expect(signedUp.status).toBe(303);

  const headers = { 'content-type': 'application/json' };
  const call = async (route, body) =>
    (await fetch(`${url}/api${route}`, { headers, method: body ? 'POST' : 'GET', body: JSON.stringify(body) })).json();
  headers.authorization = `Bearer ${(await call('/auth/session', { guest: true })).token}`;
  const jeep = { id: crypto.randomUUID(), vin: '1C4RJFBGXGC300123', nickname: 'Car', odometer: 1, odometerUnit: 'mi' };
  expect(await call('/vehicles', jeep)).toMatchObject({ model: 'Grand Cherokee' });
  expect((await call(`/vehicles/${jeep.id}/manuals`)).manuals).toHaveLength(2);
  expect((await call('/dealers?zip=02134')).dealers[0].id).toBe('D1001');
});
