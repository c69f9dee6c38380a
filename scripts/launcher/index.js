import modules from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { installNode, NODE_MAJOR } from './downloads.js';
import { Failure, run } from './run.js';

const PARENT_CHECK_MS = 500;

/** npm passes a signal only to the shell that it started, and some shells end without passing it on. */
function stopWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_MS).unref();
}

/**
 * Runs `entry` with this process's arguments on a Node that is new enough, which is kept in `cache` if it must be fetched.
 * @type {(entry: URL, cache: string) => Promise<void>}
 */
export async function launch(entry, cache) {
  stopWithNpm();
  // Compiling takes most of a command's start. Node goes without the cache if it cannot write there.
  const NODE_COMPILE_CACHE = path.join(cache, 'compiled');
  try {
    if (parseInt(process.versions.node) >= NODE_MAJOR) {
      modules.enableCompileCache(NODE_COMPILE_CACHE);
      return void (await import(entry.href));
    }
    const node = await installNode(cache);
    const env = { PATH: path.dirname(node) + path.delimiter + process.env.PATH, NODE_COMPILE_CACHE };
    process.exitCode = (await run(node, [fileURLToPath(entry), ...process.argv.slice(2)], { env })).code;
  } catch (error) {
    Failure.report(error);
  }
}
