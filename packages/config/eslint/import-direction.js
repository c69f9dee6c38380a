// @ts-check
import { isBuiltin } from 'node:module';

import { chainBetween } from './feature-circles.js';
import { featureOf, isTestCode, layerOf, targetOf, workspacePath } from './places.js';

const PHONE_BASE = ['app', 'device', 'ui', 'client', 'domain'];

/** The layers that each layer may import besides itself. `app` is the rest of `apps/mobile`. */
const MAY_IMPORT = /** @type {Record<string, string[]>} */ ({
  routes: ['features', 'shared', 'wiring', ...PHONE_BASE],
  app: ['features', 'shared', 'wiring', ...PHONE_BASE],
  features: ['shared', 'wiring', ...PHONE_BASE],
  shared: ['wiring', ...PHONE_BASE],
  wiring: ['shared', ...PHONE_BASE],
  device: PHONE_BASE,
  ui: [],
  client: ['domain'],
  server: ['domain'],
  domain: [],
});

const NATIVE_CAPABILITY = new RegExp(
  `^(${[
    'expo-(auth-session|calendar|camera|clipboard|crypto|document-picker|file-system|haptics|image-[\\w-]+)',
    'expo-(linking|location|notifications|print|secure-store|sharing|sqlite|web-browser)',
    'react-native-(maps|webview)',
    '@react-native-community/(datetimepicker|netinfo)',
    '@react-native-async-storage/async-storage',
    '@sentry/[\\w-]+',
  ].join('|')})(/|$)`,
);
const REACT = /^(@?react|@?expo|nativewind|zustand|@tanstack\/react)([-/]|$)/;
const PURE_LIBRARY = /^(zod|dayjs)(\/|$)/;

/** @type {(importer: string, layer: string, name: string) => string | undefined} */
function libraryProblem(importer, layer, name) {
  if (layer === 'domain' && !PURE_LIBRARY.test(name)) return `domain has no I/O and no React, so no '${name}'.`;
  if (layer === 'client' && REACT.test(name)) return 'client has no React, so that it runs in Node.';
  if (layer !== 'device' && NATIVE_CAPABILITY.test(name)) return `Only src/device may import '${name}'.`;
  const runsOnNode = layer === 'server' || importer.endsWith('/cli.ts');
  if (!runsOnNode && isBuiltin(name)) return `A phone has no '${name}'.`;
  return undefined;
}

/** @type {(root: string, importer: string, target: string) => string | undefined} */
function featureProblem(root, importer, target) {
  const [from, to] = [featureOf(importer), featureOf(target)];
  // The server's command line loads single files of a feature, to start quickly.
  if (!to || from?.folder === to.folder || (!from && to.app === 'server')) return undefined;
  if (!/^(\/|\/index(\.ts)?)?$/.test(target.slice(to.folder.length))) {
    return `Reach the ${to.name} feature through its index.ts.`;
  }
  const wayBack = from && chainBetween(root, to.folder, from.folder);
  return wayBack && `Features must not form a circle: ${[from.name, ...wayBack].join(' → ')}.`;
}

/** @type {(root: string, importer: string, specifier: string) => string | undefined} */
function importProblem(root, importer, specifier) {
  const layer = layerOf(importer);
  if (!layer || isTestCode(importer)) return undefined;
  const target = targetOf(importer, specifier);
  if (!target) return libraryProblem(importer, layer, specifier);

  if (isTestCode(target)) return 'Only tests may import test code, which must stay out of a release.';
  const targetLayer = layerOf(target);
  if (targetLayer && targetLayer !== layer && !MAY_IMPORT[layer]?.includes(targetLayer)) {
    return `Imports point one way: ${layer} must not import ${targetLayer}.`;
  }
  return featureProblem(root, importer, target);
}

/** @type {(root: string) => import('eslint').Rule.RuleModule} */
export const importDirection = (root) => ({
  meta: { type: 'problem', schema: [] },
  create(context) {
    const importer = workspacePath(root, context.filename);
    /** @type {(node: import('eslint').Rule.Node) => void} */
    const check = (node) => {
      if (node.type !== 'Literal' || typeof node.value !== 'string') return;
      const message = importProblem(root, importer, node.value);
      if (message) context.report({ node, message });
    };
    return {
      ':matches(ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration) > .source': check,
      'CallExpression[callee.name="require"] > Literal': check,
    };
  },
});
