import { existsSync, mkdirSync, readFileSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * @typedef {object} Step
 * @property {string} name
 * @property {string} title What the user reads while it runs.
 * @property {string} folder Where its result goes. Its stamp is kept there too, so deleting one deletes both.
 * @property {string} fingerprint Changes whenever the result would.
 * @property {() => Promise<unknown>} build
 */

const HEARTBEAT_MS = 500;
const ABANDONED_AFTER_MS = 15_000;

/** @type {(lock: string) => boolean} */
function tryLock(lock) {
  const touched = statSync(lock, { throwIfNoEntry: false })?.mtimeMs;
  if (touched && Date.now() - touched > ABANDONED_AFTER_MS) rmSync(lock, { force: true });
  try {
    writeFileSync(lock, '', { flag: 'wx' });
    return true;
  } catch (error) {
    if (/** @type {NodeJS.ErrnoException} */ (error).code === 'EEXIST') return false;
    throw error;
  }
}

/**
 * The holder keeps touching the lock, so one left by a killed process frees itself.
 * @type {(lock: string, work: () => Promise<void>) => Promise<void>}
 */
async function withLock(lock, work) {
  mkdirSync(path.dirname(lock), { recursive: true });
  if (!tryLock(lock)) {
    console.error('▸ Waiting for another set-up in this folder');
    while (!tryLock(lock)) await sleep(HEARTBEAT_MS);
  }
  const heartbeat = setInterval(() => utimesSync(lock, new Date(), new Date()), HEARTBEAT_MS);
  try {
    await work();
  } finally {
    clearInterval(heartbeat);
    rmSync(lock, { force: true });
  }
}

/**
 * Builds a step unless it is up to date. The stamp is written last, so an interrupted step runs again.
 * Progress goes to stderr, which leaves stdout to the command.
 * @type {(cache: string, step: Step) => Promise<void>}
 */
export async function ensure(cache, { name, title, folder, fingerprint, build }) {
  const stamp = path.join(folder, `.${name}.stamp`);
  const isFresh = () => existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint;
  if (isFresh()) return;

  await withLock(path.join(cache, `${name}.lock`), async () => {
    if (isFresh()) return;
    console.error(`▸ ${title}`);
    const started = Date.now();
    rmSync(stamp, { force: true });
    await build();
    mkdirSync(folder, { recursive: true });
    writeFileSync(stamp, fingerprint);
    console.error(`  done in ${((Date.now() - started) / 1000).toFixed(1)} s`);
  });
}
