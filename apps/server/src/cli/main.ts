import { Command } from 'commander';
import { openContext } from '../context.ts';
import type { ServerContext } from '../feature.ts';
import { features } from '../features.ts';
import { OperatorError } from '../operator-error.ts';
import { readSettings } from '../settings.ts';

async function withContext(work: (context: ServerContext) => Promise<void>): Promise<void> {
  const context = await openContext(readSettings(process.env));
  try {
    await work(context);
  } finally {
    await context.db.destroy();
  }
}

const program = new Command('vehicle-companion').description("The server and the operator's tools.");
program
  .command('serve')
  .description("serve the API and the app's web build")
  // Only this command needs the HTTP server, which is slow to load.
  .action(async () => withContext((await import('./serve.ts')).serve));
const imports = program.command('import').description('replace reference data with the contents of a file');
for (const feature of features) feature.commands?.({ program, imports, withContext });

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
