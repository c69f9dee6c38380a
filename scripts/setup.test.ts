import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { holdsStandIn } from './commands/export-phones.ts';
import { tallyOf } from './commands/test-runners.ts';
import { fingerprint } from './fingerprint.ts';
import { run, runOrFail } from './launcher/run.js';
import { ensure } from './launcher/step.js';

let folder;
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'setup-'));
  vi.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => rmSync(folder, { recursive: true }));

function write(name, content = '') {
  const file = path.join(folder, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
  return file;
}

describe('a step', () => {
  const step = (version, build) =>
    ensure(folder, { name: 'web', title: 'Building', folder: path.join(folder, 'out'), fingerprint: version, build });

  test('runs again only when its inputs change or its result is gone', async () => {
    const build = vi.fn(async () => {});
    await step('a', build);
    await step('a', build);
    expect(build).toHaveBeenCalledTimes(1);
    await step('b', build);
    rmSync(path.join(folder, 'out'), { recursive: true });
    await step('b', build);
    expect(build).toHaveBeenCalledTimes(3);
  });

  test('that broke off is not taken for done, even with the earlier inputs back', async () => {
    const build = vi.fn(async () => {});
    await step('a', build);
    await expect(step('b', () => Promise.reject(new Error('cut short')))).rejects.toThrow('cut short');
    await step('a', build);
    expect(build).toHaveBeenCalledTimes(2);
  });

  test('is built once for two commands that start together', async () => {
    const build = vi.fn(async () => {});
    await Promise.all([step('a', build), step('a', build)]);
    expect(build).toHaveBeenCalledTimes(1);
  });

  test('takes over the lock of a killed process', async () => {
    utimesSync(write('web.lock'), 1, 1);
    const build = vi.fn(async () => {});
    await step('a', build);
    expect(build).toHaveBeenCalledTimes(1);
  });
});

test('a fingerprint follows content, names and settings, and nothing else', () => {
  const source = write('src/screen.tsx', 'one');
  const original = fingerprint([folder]);
  utimesSync(source, 1, 1);
  for (const name of ['src/screen.test.tsx', 'dist/app.js', 'node_modules/x/index.js', '.expo/state']) write(name);
  expect(fingerprint([folder])).toBe(original);

  const seen = new Set([original, fingerprint([folder], ['EXPO_PUBLIC_API_URL'])]);
  for (const change of [
    () => write('src/screen.tsx', 'two'),
    () => renameSync(source, path.join(folder, 'src/screen.web.tsx')),
    () => write('.env', 'EXPO_PUBLIC_API_URL='),
  ]) {
    change();
    seen.add(fingerprint([folder]));
  }
  expect(seen.size).toBe(5);
});

describe('a program', () => {
  test('that fails or is missing gives its output and the advice', async () => {
    const failing = ['-e', 'console.error("no space"); process.exit(3)'];
    await expect(runOrFail('Try again.', process.execPath, failing, { output: 'captured' })).rejects.toThrow(
      /no space\s+Try again\./,
    );
    await expect(run(path.join(folder, 'absent'), [])).rejects.toThrow('Cannot run');
  });

  test.runIf(process.platform !== 'win32')('gets the signal and finishes before the launcher ends', async () => {
    const server = write(
      'server.js',
      `const busy = setInterval(() => {}, 1000);
       process.on('SIGTERM', () => { console.log('finished'); clearInterval(busy); });
       console.log('listening');`,
    );
    const launcher = write(
      'launcher.mjs',
      `import { Failure, run } from '${new URL('launcher/run.js', import.meta.url)}';
       await run(process.execPath, [process.argv[2]]).catch(Failure.report);
       console.log('ended');`,
    );
    const child = spawn(process.execPath, [launcher, server]);
    let output = '';
    child.stdout.on('data', (text) => (output += text));
    await once(child.stdout, 'data');
    child.kill('SIGTERM');
    expect([...(await once(child, 'close')), output]).toEqual([143, null, 'listening\nfinished\nended\n']);
  });
});

test('a test runner that breaks outside its tests counts as failed', () => {
  const report = (numFailedTests) => ({ numPassedTests: 5, numFailedTests });
  expect([tallyOf(0, report(0)), tallyOf(1, report(2)), tallyOf(1, report(0)), tallyOf(0)]).toEqual([
    { passed: 5, failed: 0 },
    { passed: 5, failed: 2 },
    { passed: 5, failed: 1 },
    { passed: 0, failed: 1 },
  ]);
});

test('the stand-in is found in either of the encodings of Hermes', () => {
  const bundles = [
    Buffer.from('The stand-in API refused'),
    Buffer.from('The stand-in API…', 'utf16le'),
    Buffer.from('API'),
  ];
  expect(bundles.map(holdsStandIn)).toEqual([true, true, false]);
});
