import { readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.dirname(import.meta.dirname);
export const CACHE = path.join(ROOT, '.cache');
export const MOBILE = path.join(ROOT, 'apps/mobile');
export const WEB_BUILD = path.join(MOBILE, 'dist');
export const SERVER_COMMAND = path.join(ROOT, 'apps/server/src/cli/main.ts');

export const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // As under `pnpm exec`: Babel looks here for the plugins that a preset names without depending on them.
  NODE_PATH: path.join(ROOT, 'node_modules/.pnpm/node_modules'),
};

export function readJson<Shape>(file: string): Shape {
  return JSON.parse(readFileSync(file, 'utf8'));
}

/** The script behind a package's command. Giving it to Node works on every system, unlike the shims in `.bin`. */
export function binOf(packageName: string, usedBy = ROOT): string {
  const folder = realpathSync(path.join(usedBy, 'node_modules', packageName));
  const { bin } = readJson<{ bin: string | Record<string, string> }>(path.join(folder, 'package.json'));
  return path.join(folder, typeof bin === 'string' ? bin : Object.values(bin)[0]!);
}
