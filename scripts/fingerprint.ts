import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const NO_INPUT = /^(\.(?!env).*|node_modules|dist|android|ios|.*\.test\.\w+|.*\.tsbuildinfo|expo-env\.d\.ts)$/;

/** Every source file at or below a path, in a fixed order. */
export function sourceFiles(start: string): string[] {
  const found = statSync(start, { throwIfNoEntry: false });
  if (!found?.isDirectory()) return found ? [start] : [];
  return readdirSync(start)
    .filter((name) => !NO_INPUT.test(name))
    .sort()
    .flatMap((name) => sourceFiles(path.join(start, name)));
}

/** A digest of names and contents. Times are left out, since a checkout changes them. */
export function fingerprint(paths: string[], settings: unknown = null): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of paths.flatMap(sourceFiles)) hash.update(`\0${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}
