// Each command loads its code when it runs, so that none waits for the libraries of another.
import { Command } from 'commander';
import type { ServerContext } from '../feature.ts';
import { OperatorError } from '../operator-error.ts';

type Work<Args extends unknown[]> = (context: ServerContext, ...args: Args) => Promise<void>;

/** An action that opens the database for its work, and closes it afterwards. */
function onDatabase<Args extends unknown[]>(load: () => Promise<Work<Args>>): (...args: Args) => Promise<void> {
  return async (...args) => {
    const [{ openContext }, { readSettings }, work] = await Promise.all([
      import('../context.ts'),
      import('../settings.ts'),
      load(),
    ]);
    const context = await openContext(readSettings(process.env));
    await work(context, ...args).finally(() => context.db.destroy());
  };
}

const program = new Command('vehicle-companion')
  .description("The server and the operator's tools.")
  .showHelpAfterError('Add --help to see how to use it.')
  .addHelpText('afterAll', '\nSettings are environment variables, listed in docs/operators.md.');
program
  .command('serve')
  .description("serve the API and the app's web build")
  // Before the database is migrated, so that the earlier release can still serve it.
  .hook('preAction', async () => {
    const { readSettings, requireMailInRealMode } = await import('../settings.ts');
    requireMailInRealMode(readSettings(process.env));
  })
  .action(onDatabase(async () => (await import('./serve.ts')).serve));

const imports = program.command('import').description('replace reference data with the contents of a file');
imports
  .command('recalls')
  .description("load NHTSA's recall campaigns, which go by make, model and year")
  .argument('<file>', "NHTSA's flat file, plain or zipped")
  .action(onDatabase(async () => (await import('../features/recalls/commands.ts')).loadCampaigns));
imports
  .command('recall-status')
  .description("load the maker's recall status for each vehicle")
  .argument('<file>', 'a CSV file with the columns vin, campaignCode, status and partsAvailable')
  .option('--complete', 'the file lists every vehicle of its campaigns, so a VIN with no row is cleared of them')
  .option('--as-of <day>', "the day of the export, as YYYY-MM-DD (default: the file's last change)")
  .action(onDatabase(async () => (await import('../features/recalls/commands.ts')).loadStatuses));
imports
  .command('schedules')
  .description("load the maker's maintenance schedules")
  .argument('<file>', 'a CSV file with make, model, years, serviceType, intervalMiles and intervalMonths')
  .action(onDatabase(async () => (await import('../features/schedules/commands.ts')).loadSchedules));
imports
  .command('dealers')
  .description('load the dealer network')
  .argument('<file>', 'a CSV file with the columns id, name, address, city, state, zip and phone, and hours by day')
  .action(onDatabase(async () => (await import('../features/dealers/commands.ts')).loadDealers));
imports
  .command('manuals')
  .description("load the maker's manuals")
  .argument('<file>', 'a CSV file with make, model, years, title and file, which is the path of a PDF')
  .action(onDatabase(async () => (await import('../features/manuals/commands.ts')).loadManuals));

const keys = program.command('desk-key').description("manage the keys to dealers' service desks");
keys
  .command('issue')
  .description('print a new key for a dealer, and end its earlier one')
  .argument('<dealer>', "the dealer's id")
  .action(onDatabase(async () => (await import('../features/bookings/commands.ts')).issueKey));
keys
  .command('revoke')
  .description("end a dealer's key at once")
  .argument('<dealer>', "the dealer's id")
  .action(onDatabase(async () => (await import('../features/bookings/commands.ts')).revokeKey));

const accounts = program.command('account').description('help an owner who cannot reset their password');
accounts
  .command('find')
  .description("show the id, name and vehicles of each account that gave an email, to check a caller's claim")
  .argument('<email>', 'as the owner typed it')
  .action(onDatabase(async () => (await import('../features/accounts/commands.ts')).findAccounts));
accounts
  .command('set-email')
  .description("set and confirm an account's email; whoever reads that mailbox can then reset the password")
  .argument('<id>', 'the id that "account find" shows')
  .argument('<email>', "the owner's address")
  .action(onDatabase(async () => (await import('../features/accounts/commands.ts')).setEmail));

program
  .command('backup')
  .description('save the whole database in one new file; the server may keep running')
  .argument('<file>', 'where to save it')
  .action(onDatabase(async () => (await import('../features/backup/commands.ts')).backUp));
program
  .command('restore')
  .description('replace the database with a backup, keeping newer accounts and passwords; stop the server first')
  .argument('<file>', 'a file made by "backup", on either kind of database')
  .action(onDatabase(async () => (await import('../features/backup/commands.ts')).restore));
program
  .command('move-to-postgres')
  .description('copy the SQLite database in DATA_DIR into the empty one at DATABASE_URL; stop the server first')
  .action(onDatabase(async () => (await import('../features/backup/commands.ts')).move));

const printStatus = onDatabase(async () => (await import('./status.ts')).printStatus);
program
  .command('status')
  .description('show the mode, the database, and what data is loaded and how old it is')
  .action(() => printStatus(imports.commands.map((kind) => kind.name())));
program
  .command('openapi')
  .description('print the API reference as OpenAPI 3.1')
  .action(async () => console.log(JSON.stringify((await import('../http/openapi.ts')).openApiDocument(), null, 2)));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
