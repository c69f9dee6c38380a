// @ts-check
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { featureOf, isTestCode, targetOf, workspacePath } from './places.js';

// An editor keeps ESLint running, so what was read from disk must go stale.
const FRESH_FOR_MS = 10_000;

/** @type {Map<string, { readAt: number, used: Set<string> }>} */
const known = new Map();

/** @type {(root: string, folder: string) => Set<string>} */
function featuresUsedBy(root, folder) {
  const absolute = path.join(root, folder);
  const cached = known.get(absolute);
  if (cached && Date.now() - cached.readAt < FRESH_FOR_MS) return cached.used;

  const used = new Set();
  for (const name of existsSync(absolute) ? readdirSync(absolute, { recursive: true, encoding: 'utf8' }) : []) {
    const file = workspacePath(root, path.join(absolute, name));
    if (!/\.tsx?$/.test(file) || isTestCode(file)) continue;
    for (const { fileName } of ts.preProcessFile(readFileSync(path.join(root, file), 'utf8')).importedFiles) {
      const feature = featureOf(targetOf(file, fileName) ?? '');
      if (feature) used.add(feature.folder);
    }
  }
  known.set(absolute, { readAt: Date.now(), used });
  return used;
}

/**
 * The shortest chain of imports from one feature's folder to another's, as feature names.
 * @type {(root: string, from: string, to: string) => string[] | undefined}
 */
export function chainBetween(root, from, to) {
  const chains = new Map([[from, [from]]]);
  for (const [folder, chain] of chains) {
    if (folder === to) return chain.map((step) => path.posix.basename(step));
    for (const next of featuresUsedBy(root, folder)) {
      if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
  return undefined;
}
