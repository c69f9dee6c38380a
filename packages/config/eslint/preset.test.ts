import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { afterAll, expect, test } from 'vitest';

import { workspaceRules } from './index.js';

const root = mkdtempSync(path.join(tmpdir(), 'lint-'));
afterAll(() => rmSync(root, { recursive: true }));

const eslint = new ESLint({
  cwd: root,
  overrideConfigFile: true,
  overrideConfig: [...workspaceRules(root), tseslint.configs.disableTypeChecked],
});

async function complaints(file, code) {
  const [result] = await eslint.lintText(code, { filePath: path.join(root, file) });
  return result.messages.map(({ message }) => message);
}

const SCREEN = 'apps/mobile/src/features/garage/screens/Garage.tsx';
const ROUTES = 'apps/server/src/features/recalls/routes.ts';

test.each([
  [SCREEN, '@/features/dealers/queries', 'through its index.ts'],
  [SCREEN, '../../dealers/queries', 'through its index.ts'],
  [SCREEN, '../../../../app/_layout', 'features must not import routes'],
  [SCREEN, 'expo-camera', 'Only src/device'],
  [SCREEN, 'expo-file-system/legacy', 'Only src/device'],
  [SCREEN, '@companion/client/testing', 'Only tests'],
  [SCREEN, '@/testing/render', 'Only tests'],
  [SCREEN, 'lucide-react-native', 'barrel'],
  [SCREEN, '@expo-google-fonts/inter', 'one weight'],
  ['apps/mobile/app/index.tsx', '@/features/garage/screens/Garage', 'through its index.ts'],
  ['apps/mobile/src/shared/Odometer.tsx', '@/features/garage', 'shared must not import features'],
  ['apps/mobile/src/device/dialer.ts', '@/wiring', 'device must not import wiring'],
  ['packages/ui/src/Button.tsx', '@companion/domain', 'ui must not import domain'],
  ['packages/client/src/sync.ts', 'react', 'no React'],
  ['packages/client/src/sync.ts', 'node:fs', 'A phone has no'],
  ['packages/client/src/index.ts', './testing/index.ts', 'Only tests'],
  ['packages/domain/src/vin.ts', 'axios', 'no I/O'],
  ['packages/domain/src/vin.ts', 'dayjs/plugin/timezone.js', 'Hermes'],
  [ROUTES, '@companion/client', 'server must not import client'],
  [ROUTES, '../vehicles/store.ts', 'through its index.ts'],
])('%s may not import %s', async (file, specifier, reason) => {
  for (const code of [`import '${specifier}';`, `export * from '${specifier}';`]) {
    expect(await complaints(file, code)).toEqual([expect.stringContaining(reason)]);
  }
});

test.each([
  [SCREEN, '@/features/dealers'],
  [SCREEN, '../queries'],
  [SCREEN, '@/wiring'],
  [SCREEN, '@/shared/Odometer'],
  [SCREEN, '@/device/dialer'],
  [SCREEN, 'lucide-react-native/icons/car'],
  ['apps/mobile/src/device/camera.tsx', 'expo-camera'],
  ['apps/mobile/src/testing/render.tsx', '@companion/client/testing'],
  ['packages/client/src/sync.test.ts', '@companion/server/testing'],
  ['packages/client/src/history-import/cli.ts', 'node:fs'],
  [ROUTES, '../vehicles/index.ts'],
])('%s may import %s', async (file, specifier) => {
  expect(await complaints(file, `import '${specifier}';`)).toEqual([]);
});

test.each([
  ["export const load = (): unknown => import('expo-print');", 'Only src/device'],
  ["export { Alert } from 'react-native';", 'Ask with a sheet'],
  ["export { Linking } from 'react-native';", 'Only src/device'],
  ['export const sorted = [2, 1].toSorted();', 'Hermes'],
  ['export const id = crypto.randomUUID();', 'Hermes'],
  ["export const tint = '#0af';", 'by its role'],
  ["export const classes = 'p-4 bg-red-500';", 'by its role'],
  ['export function one() { return 1; }', 'Missing return type'],
])('a screen may not say %s', async (code, reason) => {
  expect(await complaints(SCREEN, code)).toEqual([expect.stringContaining(reason)]);
});

test('a circle of features is named in full', async () => {
  for (const [feature, uses] of Object.entries({ bookings: 'slots', slots: 'recalls' })) {
    const folder = path.join(root, 'apps/server/src/features', feature);
    mkdirSync(folder, { recursive: true });
    writeFileSync(path.join(folder, 'service.ts'), `import '../${uses}/index.ts';`);
  }
  expect(await complaints(ROUTES, "import '../bookings/index.ts';")).toEqual([
    'Features must not form a circle: recalls → bookings → slots → recalls.',
  ]);
});
