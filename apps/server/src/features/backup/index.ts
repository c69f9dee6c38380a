import { resolve } from 'node:path';
import { engineOf } from '../../db/connect.ts';
import { refuseIfInUse } from '../../db/in-use.ts';
import type { ServerFeature } from '../../feature.ts';
import { moveToPostgres, restoreBackup, takeBackup } from './backups.ts';

export { restoreBackup, takeBackup };

export const backupFeature: ServerFeature = {
  commands({ program, withContext }): void {
    program
      .command('backup')
      .description('save the whole database in one new file; the server may keep running')
      .argument('<file>', 'where to save it')
      .action((file: string) =>
        withContext(async (context) => {
          await takeBackup(context, resolve(file));
          console.log(`Saved ${file}. It holds owners' data and the signing key, so keep it private.`);
        }),
      );
    program
      .command('restore')
      .description('replace the whole database with a backup and sign everyone out; stop the server first')
      .argument('<file>', 'a file made by "backup", on either kind of database')
      .action((file: string) =>
        withContext(async (context) => {
          await refuseIfInUse(context.db, engineOf(context.settings));
          await restoreBackup(context, resolve(file));
          console.log(`Restored ${file}. As owners sign in again, their phones give back what is newer.`);
        }),
      );
    program
      .command('move-to-postgres')
      .description('copy the SQLite database in DATA_DIR into the empty one at DATABASE_URL; stop the server first')
      .action(() =>
        withContext(async (context) => {
          const old = await moveToPostgres(context);
          console.log(`Moved. Start the server with this DATABASE_URL, and delete ${old} once all is well.`);
        }),
      );
  },
};
