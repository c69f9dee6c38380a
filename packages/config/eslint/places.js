// @ts-check
import path from 'node:path';

/** @typedef {{ app: string, name: string, folder: string }} Feature */

const PACKAGE_FOLDERS = /** @type {Record<string, string>} */ ({ mobile: 'apps/mobile', server: 'apps/server' });

/** The first match wins. Paths are relative to the workspace, and an import may leave out the ending. */
const LAYERS = Object.entries({
  routes: /^apps\/mobile\/app(\/|$)/,
  features: /^apps\/mobile\/src\/features\//,
  shared: /^apps\/mobile\/src\/shared(\/|$)/,
  wiring: /^apps\/mobile\/src\/wiring(\.|\/|$)/,
  device: /^apps\/mobile\/src\/device(\/|$)/,
  app: /^apps\/mobile\//,
  server: /^apps\/server\//,
  ui: /^packages\/ui\//,
  client: /^packages\/client\//,
  domain: /^packages\/domain\//,
});

/** @type {(root: string, file: string) => string} */
export const workspacePath = (root, file) => path.relative(root, file).replaceAll(path.sep, '/');

/** @type {(file: string) => string | undefined} */
export const layerOf = (file) => LAYERS.find(([, pattern]) => pattern.test(file))?.[0];

/** @type {(file: string) => boolean} */
export const isTestCode = (file) => /(^|\/)(testing|__mocks__)(\/|\.|$)|\.(test|spec)(\.|$)/.test(file);

/** @type {(file: string) => Feature | undefined} */
export function featureOf(file) {
  const [folder, app, name] = /^apps\/(\w+)\/src\/features\/([^/.]+)(?=\/|$)/.exec(file) ?? [];
  return folder && app && name ? { app, name, folder } : undefined;
}

/**
 * Where an import leads inside the workspace, from its spelling alone, so that no resolver slows the lint down.
 * @type {(importer: string, specifier: string) => string | undefined}
 */
export function targetOf(importer, specifier) {
  if (specifier.startsWith('.')) return path.posix.join(path.posix.dirname(importer), specifier);
  if (specifier.startsWith('@/')) return path.posix.join('apps/mobile/src', specifier.slice(2));
  const [, name, inside = 'index.ts'] = /^@companion\/(\w+)(?:\/(.+))?$/.exec(specifier) ?? [];
  return name && `${PACKAGE_FOLDERS[name] ?? `packages/${name}`}/src/${inside}`;
}
