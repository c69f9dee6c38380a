import { spawn } from 'node:child_process';
import { constants } from 'node:os';

/**
 * @typedef {Omit<import('node:child_process').SpawnOptions, 'stdio'> & { output?: keyof typeof STDIO }} RunOptions
 * `env` adds to this process's environment, and `signal` asks the program to stop.
 */

/** @satisfies {Record<string, import('node:child_process').StdioOptions>} */
const STDIO = { shown: 'inherit', stderr: ['ignore', 2, 2], captured: ['ignore', 'pipe', 'pipe'] };

const STOP_SIGNALS = /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']);

/** A fault that the user can act on, shown without a stack. */
export class Failure extends Error {
  exitCode = 1;

  /** @type {(error: unknown) => void} */
  static report(error) {
    if (!(error instanceof Failure)) throw error;
    if (error.message) console.error(error.message);
    process.exitCode = error.exitCode;
  }
}

export class Interrupted extends Failure {
  /** @param {NodeJS.Signals} signal */
  constructor(signal) {
    super();
    this.exitCode = 128 + constants.signals[signal];
  }
}

/**
 * Runs a program to its end. A signal is passed on and waited out, then thrown, so that `finally` blocks clean up.
 * @type {(program: string, args: string[], options?: RunOptions) => Promise<{ code: number, text: string }>}
 */
export function run(program, args, { output = 'shown', env, signal: cancel, ...options } = {}) {
  const child = spawn(program, args, { ...options, env: { ...process.env, ...env }, stdio: STDIO[output] });
  let text = '';
  for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', (part) => (text += part));

  /** @type {NodeJS.Signals | undefined} */
  let received;
  /** @type {(signal: NodeJS.Signals) => void} */
  const passOn = (signal) => {
    received = signal;
    // On Windows `kill` is abrupt, and the console has already told the child.
    if (process.platform !== 'win32') child.kill(signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  cancel?.addEventListener('abort', () => child.kill());

  return new Promise((resolve, reject) => {
    child.on('error', (error) => reject(new Failure(`Cannot run ${program}: ${error.message}`)));
    child.on('close', (code, killedBy) => {
      for (const signal of STOP_SIGNALS) process.off(signal, passOn);
      if (received) reject(new Interrupted(received));
      else resolve({ code: killedBy ? 128 + constants.signals[killedBy] : Number(code), text });
    });
  });
}

/**
 * As `run`, for a program that has to succeed. `advice` is what the user reads if it does not.
 * @type {(advice: string, ...command: Parameters<typeof run>) => Promise<string>}
 */
export async function runOrFail(advice, program, args, options) {
  const { code, text } = await run(program, args, options);
  if (code !== 0) throw new Failure(`${text}\n${advice}`);
  return text;
}
