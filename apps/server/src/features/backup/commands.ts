import { resolve } from 'node:path';
import { engineOf } from '../../db/connect.ts';
import { refuseIfInUse } from '../../db/in-use.ts';
import type { ServerContext } from '../../feature.ts';
import { moveToPostgres, restoreBackup, takeBackup } from './backups.ts';

export async function backUp(context: ServerContext, file: string): Promise<void> {
  await takeBackup(context, resolve(file));
  console.log(`Saved ${file}. It holds owners' data and the signing key, so keep it private.`);
}

export async function restore(context: ServerContext, file: string): Promise<void> {
  await refuseIfInUse(context.db, engineOf(context.settings));
  await restoreBackup(context, resolve(file));
  console.log(`Restored ${file}. As owners sign in again, their phones give back what is newer.`);
}

export async function move(context: ServerContext): Promise<void> {
  const old = await moveToPostgres(context);
  console.log(`Moved. Start the server with this DATABASE_URL, and delete ${old} once all is well.`);
}
