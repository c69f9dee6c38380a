import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sourceFiles } from '../fingerprint.ts';
import { Failure } from '../launcher/run.js';
import { exportApp } from '../setup.ts';
import { MOBILE, ROOT, WEB_BUILD } from '../workspace.ts';

const STAND_IN_MARK = 'stand-in API';
const STAND_IN_SOURCE = path.join(ROOT, 'packages/client/src/testing');
const PHONE_BUILDS = path.join(MOBILE, '.expo/phones');

/** Hermes stores a string as UTF-16 if any of its characters is outside ASCII. */
export function holdsStandIn(content: Buffer): boolean {
  return content.includes(STAND_IN_MARK) || content.includes(Buffer.from(STAND_IN_MARK, 'utf16le'));
}

function bundlesIn(folder: string): string[] {
  const bundles = globSync('**/*.{hbc,js}', { cwd: folder }).map((file) => path.join(folder, file));
  if (bundles.length === 0) throw new Failure(`The export left no bundle in ${folder}.`);
  return bundles;
}

export async function exportPhones(): Promise<void> {
  const isMarked = (file: string): boolean => holdsStandIn(readFileSync(file));
  if (!sourceFiles(STAND_IN_SOURCE).some(isMarked)) {
    throw new Failure(`The stand-in no longer says "${STAND_IN_MARK}", so it could not be found in a bundle.`);
  }

  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await exportApp(PHONE_BUILDS, ['--platform', 'ios', '--platform', 'android', ...bytecode]);

  const phoneBundles = bundlesIn(PHONE_BUILDS);
  for (const file of phoneBundles) {
    console.log(`${(statSync(file).size / 1e6).toFixed(2)} MB  ${path.relative(ROOT, file)}`);
  }
  const leaks = [...phoneBundles, ...bundlesIn(WEB_BUILD)].filter(isMarked);
  if (leaks.length > 0) throw new Failure(`The ${STAND_IN_MARK} is in a release bundle:\n${leaks.join('\n')}`);
  console.log(`The ${STAND_IN_MARK} is in no bundle.`);
}
