import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { zipOf } from '../apps/server/src/imports/testing/zip.ts';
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

test(
  'the installed package serves, and loads each library that waits for its first use',
  { timeout: 240_000 },
  async () => {
    const folder = mkdtempSync(path.join(tmpdir(), 'companion-package-'));
    onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
    const env = { PATH: process.env.PATH, HOME: folder, PORT: '0', npm_config_update_notifier: 'false' };
    const installed = await install(folder, env);
    const command = path.join(installed, 'scripts/installed.js');
    const dealers = readFileSync(path.join(installed, 'examples/dealers.csv'), 'utf8');
    writeFileSync(path.join(folder, 'dealers.zip'), zipOf({ 'dealers.csv': dealers }));
    const importing = `"${process.execPath}" "${command}" import dealers dealers.zip`;
    expect(execSync(importing, { cwd: folder, env, encoding: 'utf8' })).toContain('Imported dealers: 6.');

    const mailServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void mailServer.close());
    await once(mailServer, 'listening');
    const SMTP_URL = `smtp://127.0.0.1:${mailServer.address().port}`;
    const mail = { SMTP_URL, MAIL_FROM: 'help@example.com', PUBLIC_URL: 'https://owners.example.com' };
    const server = spawn(process.execPath, [command, 'serve'], { cwd: folder, env: { ...env, ...mail } });
    onTestFinished(() => new Promise((ended) => (server.kill('SIGKILL') ? server.on('close', ended) : ended())));
    let url;
    for await (const line of createInterface(server.stdout)) if ((url = /http:\S+/.exec(line)?.[0])) break;
    expect(await (await fetch(url)).text()).toContain('The web build');

    const query = new URLSearchParams({
      redirect_uri: `${mail.PUBLIC_URL}/signed-in`,
      code_challenge: 'c'.repeat(43),
      state: 's',
    });
    const form = new URLSearchParams({ name: 'Owner', email: 'owner@example.com', password: 'long enough' });
    const signedUp = await fetch(`${url}/auth/create-account?${query}`, {
      method: 'POST',
      body: form,
      redirect: 'manual',
    });
    expect(signedUp.status).toBe(303);
    await Promise.all([
      once(mailServer, 'connection'),
      fetch(`${url}/auth/forgot-password`, { method: 'POST', body: form }),
    ]);

    const headers = { 'content-type': 'application/json' };
    const call = async (route, body) =>
      (
        await fetch(`${url}/api${route}`, { headers, method: body ? 'POST' : 'GET', body: JSON.stringify(body) })
      ).json();
    headers.authorization = `Bearer ${(await call('/auth/session', { guest: true })).token}`;
    const jeep = {
      id: crypto.randomUUID(),
      vin: '1C4RJFBGXGC300123',
      nickname: 'Car',
      odometer: 1,
      odometerUnit: 'mi',
    };
    expect(await call('/vehicles', jeep)).toMatchObject({ model: 'Grand Cherokee' });
    expect((await call(`/vehicles/${jeep.id}/manuals`)).manuals).toHaveLength(2);
    expect((await call('/dealers?zip=02134')).dealers[0].id).toBe('D1001');
  },
);
