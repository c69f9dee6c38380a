import path from 'node:path';
import { exportPhones } from './commands/export-phones.ts';
import { servePhone } from './commands/phone.ts';
import { becomeProgram, serve } from './commands/serve.ts';
import { testOnPostgres } from './commands/test-postgres.ts';
import { testEverything } from './commands/test.ts';
import { Failure, run } from './launcher/run.js';
import { buildWebApp, bundleServer, extractReferenceData, installPackages } from './setup.ts';
import { binOf, ROOT, SERVER_COMMAND } from './workspace.ts';

interface Command {
  needs: (() => Promise<void>)[];
  action?: (args: string[]) => Promise<void>;
}

const PACKAGES = [installPackages];
const SERVER = [...PACKAGES, extractReferenceData];
const EVERYTHING = [...SERVER, buildWebApp];
const E2E = path.join(ROOT, 'e2e');

async function runNode(args: string[], cwd = ROOT): Promise<void> {
  process.exitCode = (await run(process.execPath, args, { cwd })).code;
}

const commands: Record<string, Command> = {
  start: { needs: EVERYTHING, action: serve },
  setup: { needs: EVERYTHING },
  package: { needs: [...EVERYTHING, bundleServer] },
  serve: { needs: SERVER, action: serve },
  phone: { needs: SERVER, action: servePhone },
  companion: { needs: SERVER, action: (args) => becomeProgram(SERVER_COMMAND, args) },
  'read-history': {
    needs: PACKAGES,
    action: (args) => becomeProgram(path.join(ROOT, 'packages/client/src/history-import/cli.ts'), args),
  },
  test: { needs: SERVER, action: testEverything },
  'test:postgres': { needs: SERVER, action: testOnPostgres },
  'test:browser': {
    needs: EVERYTHING,
    action: (args) => runNode([binOf('@playwright/test', E2E), 'test', ...args], E2E),
  },
  'export:phones': { needs: [...PACKAGES, buildWebApp], action: exportPhones },
  bench: { needs: EVERYTHING, action: (args) => runNode(['bench/run.ts', ...args]) },
  format: { needs: PACKAGES, action: () => runNode([binOf('prettier'), '--write', '--list-different', '.']) },
};

/** npm moves to the workspace's root, but a relative path means what it meant where the user typed it. */
function returnToCallersFolder(): void {
  if (process.env.npm_lifecycle_event && process.env.INIT_CWD) process.chdir(process.env.INIT_CWD);
  process.env.DATA_DIR = path.resolve(process.env.DATA_DIR || path.join(ROOT, 'data'));
  if (process.env.MAKER_PROFILE) process.env.MAKER_PROFILE = path.resolve(process.env.MAKER_PROFILE);
}

try {
  const [name = '', ...args] = process.argv.slice(2);
  const command = Object.hasOwn(commands, name) && commands[name];
  if (!command) throw new Failure(`"${name}" is not a command. Choose from: ${Object.keys(commands).join(', ')}.`);
  returnToCallersFolder();
  for (const step of command.needs) await step();
  await command.action?.(args);
} catch (error) {
  Failure.report(error);
}
