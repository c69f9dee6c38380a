import { existsSync, globSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { fingerprint } from './fingerprint.ts';
import { installFromNpm } from './launcher/downloads.js';
import { runOrFail } from './launcher/run.js';
import { ensure } from './launcher/step.js';
import { binOf, CACHE, EXPO_SETTINGS, MOBILE, readJson, ROOT, WEB_BUILD } from './workspace.ts';

const LOCKFILE = path.join(ROOT, 'pnpm-lock.yaml');
// No dependency needs its scripts, and our own `prepare` would start this set-up again.
const PNPM_OPTIONS =
  '--frozen-lockfile --ignore-scripts --prod=false --loglevel=info --config.confirmModulesPurge=false';
const BUILT_INTO_THE_APP = /^(EXPO_PUBLIC_.*|APP_VARIANT|GOOGLE_MAPS_API_KEY)$/;

function inWorkspace(...patterns: string[]): string[] {
  return globSync(patterns, { cwd: ROOT })
    .sort()
    .map((file) => path.join(ROOT, file));
}

async function installPnpm(): Promise<string> {
  const { packageManager } = readJson<{ packageManager: string }>(path.join(ROOT, 'package.json'));
  const folder = path.join(CACHE, 'pnpm');
  await ensure(CACHE, {
    name: 'pnpm',
    title: `Downloading ${packageManager}`,
    folder,
    fingerprint: packageManager,
    build: () => installFromNpm(packageManager, folder, 'Could not download pnpm. Check the connection and try again.'),
  });
  return binOf('pnpm', folder);
}

export async function installPackages(): Promise<void> {
  const folder = path.join(ROOT, 'node_modules');
  // `npm install` knows nothing of this workspace, and leaves a tree that pnpm cannot repair.
  if (existsSync(path.join(folder, '.package-lock.json'))) rmSync(folder, { recursive: true });

  const pnpm = await installPnpm();
  await ensure(CACHE, {
    name: 'packages',
    title: 'Installing packages',
    folder,
    fingerprint: fingerprint(inWorkspace('pnpm-*.yaml', '{.,apps/*,packages/*,bench,e2e}/package.json')),
    build: () =>
      runOrFail(
        'Could not install the packages. Check the connection and try again. After a change to a package.json, ' +
          'run `npx pnpm install` to update the lockfile.',
        process.execPath,
        [pnpm, 'install', ...PNPM_OPTIONS.split(' ')],
        { cwd: ROOT, output: 'stderr', env: { npm_config_update_notifier: 'false', npm_config_global: 'false' } },
      ),
  });
}

export async function extractReferenceData(): Promise<void> {
  const folder = path.join(ROOT, 'apps/server/reference');
  for (const script of inWorkspace('apps/server/src/features/*/extract.ts')) {
    const feature = path.basename(path.dirname(script));
    await ensure(CACHE, {
      name: `extract-${feature}`,
      title: `Extracting reference data for ${feature}`,
      folder,
      fingerprint: fingerprint([LOCKFILE, ...inWorkspace(`apps/server/src/features/${feature}/extract*`)]),
      build() {
        mkdirSync(folder, { recursive: true });
        const advice = `Could not extract the reference data for ${feature}. The cause is above.`;
        return runOrFail(advice, process.execPath, [script], { cwd: ROOT, output: 'stderr' });
      },
    });
  }
}

export async function exportApp(folder: string, options: string[]): Promise<void> {
  const args = [binOf('expo', MOBILE), 'export', '--output-dir', folder, ...options];
  await runOrFail('Could not build the app. The cause is above.', process.execPath, args, {
    cwd: MOBILE,
    env: EXPO_SETTINGS,
    output: 'stderr',
  });
}

/** What the first screen waits for is compressed once here, and not for each browser that asks. */
function compressStartUpFiles(): void {
  for (const file of inWorkspace('apps/mobile/dist/_expo/**/{entry,worker}-*.js')) {
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(readFileSync(file), { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

export async function buildWebApp(): Promise<void> {
  const settings = Object.entries(process.env).filter(([name]) => BUILT_INTO_THE_APP.test(name));
  const profile = process.env.MAKER_PROFILE ? [process.env.MAKER_PROFILE] : [];
  await ensure(CACHE, {
    name: 'web',
    title: 'Building the web app',
    folder: WEB_BUILD,
    fingerprint: fingerprint([LOCKFILE, MOBILE, path.join(ROOT, 'packages'), ...profile], settings.sort()),
    build: () => exportApp(WEB_BUILD, ['--platform', 'web']).then(compressStartUpFiles),
  });
}

export async function bundleServer(): Promise<void> {
  const script = path.join(ROOT, 'apps/server/bundle.ts');
  await runOrFail('Could not bundle the server. The cause is above.', process.execPath, [script], { output: 'stderr' });
}
