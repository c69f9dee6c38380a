import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Failure, STOP_SIGNALS } from '../launcher/run.js';
import { SERVER_COMMAND, WEB_BUILD } from '../workspace.ts';

const ECHO_MS = 2000;

/** Runs a script in this process, which saves a start of Node and leaves it the signals, streams and exit code. */
export async function becomeProgram(script: string, args: string[]): Promise<void> {
  if (!existsSync(script)) throw new Failure(`${script} is missing from this checkout.`);
  process.argv = [process.execPath, script, ...args];
  await import(pathToFileURL(script).href);
}

/** One Ctrl-C arrives from the terminal, from npm and from the launcher. Its echoes must not cut the shutdown short. */
function ignoreSignalEchoes(): void {
  const ignore = (): void => {};
  for (const signal of STOP_SIGNALS) {
    process.prependOnceListener(signal, () => {
      const serverIsListening = process.listenerCount(signal) > 0;
      if (!serverIsListening) return void process.kill(process.pid, signal);
      process.on(signal, ignore);
      setTimeout(() => process.off(signal, ignore), ECHO_MS).unref();
    });
  }
}

export function serve(args: string[]): Promise<void> {
  if (!existsSync(WEB_BUILD)) console.error('Serving the API alone. `npm run setup` builds the web app.');
  ignoreSignalEchoes();
  return becomeProgram(SERVER_COMMAND, ['serve', ...args]);
}
