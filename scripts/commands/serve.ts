import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Failure } from '../launcher/run.js';
import { SERVER_COMMAND, WEB_BUILD } from '../workspace.ts';

/** Runs a script in this process, which saves a start of Node and leaves it the signals, streams and exit code. */
export async function becomeProgram(script: string, args: string[]): Promise<void> {
  if (!existsSync(script)) throw new Failure(`${script} is missing from this checkout.`);
  process.argv = [process.execPath, script, ...args];
  await import(pathToFileURL(script).href);
}

export function serve(args: string[]): Promise<void> {
  if (!existsSync(WEB_BUILD)) console.error('Serving the API alone. `npm run setup` builds the web app.');
  return becomeProgram(SERVER_COMMAND, ['serve', ...args]);
}
