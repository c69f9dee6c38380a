import { Command } from 'commander';
import { openContext } from '../context.ts';
import type { ServerContext } from '../feature.ts';
import { features } from '../features.ts';
import { openApiDocument } from '../http/openapi.ts';
import { OperatorError } from '../operator-error.ts';
import { readSettings } from '../settings.ts';
import { describeStatus } from './status.ts';

async function withContext(work: (context: ServerContext) => Promise<void>): Promise<void> {
  const context = await openContext(readSettings(process.env));
  try {
    await work(context);
  } finally {
    await context.db.destroy();
  }
}

const program = new Command('vehicle-companion')
  .description("The server and the operator's tools.")
  .showHelpAfterError('Add --help to see how to use it.')
  .addHelpText('afterAll', '\nSettings are environment variables, listed in docs/operators.md.');
program
  .command('serve')
  .description("serve the API and the app's web build")
  // Only this command needs the HTTP server, which is slow to load.
  .action(async () => withContext((await import('./serve.ts')).serve));
const imports = program.command('import').description('replace reference data with the contents of a file');
for (const feature of features) feature.commands?.({ program, imports, withContext });
program
  .command('status')
  .description('show the mode, the database, and what data is loaded and how old it is')
  .action(() => {
    const kinds = imports.commands.map((command) => command.name());
    return withContext(async (context) => console.log(await describeStatus(context, kinds)));
  });
program
  .command('openapi')
  .description('print the API reference as OpenAPI 3.1')
  .action(() => console.log(JSON.stringify(openApiDocument(), null, 2)));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
