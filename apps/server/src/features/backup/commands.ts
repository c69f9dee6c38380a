import { resolve } from 'node:path';
import { formatCount } from '@companion/domain';
import { engineOf } from '../../db/connect.ts';
import { refuseIfInUse } from '../../db/in-use.ts';
import type { ServerContext } from '../../feature.ts';
import type { Carried } from '../accounts/index.ts';
import { moveToPostgres, restoreBackup, takeBackup } from './backups.ts';

export async function backUp(context: ServerContext, file: string): Promise<void> {
  await takeBackup(context, resolve(file));
  console.log(`Saved ${file}. It holds owners' data and the signing key, so keep it private.`);
}

const CARRIED_LABELS: Record<keyof Carried['counts'], string> = {
  accounts: 'Accounts made since the backup',
  guests: 'Guests made since the backup',
  passwords: 'Changed passwords',
  emails: 'Changed or confirmed emails',
  lostEmails: 'Accounts whose email now belongs to another',
  deletions: 'Accounts deleted again',
};

function describeCarried({ hadAccounts, counts }: Carried): string {
  const line = (kind: keyof typeof counts): string => `  ${CARRIED_LABELS[kind]}: ${formatCount(counts[kind])}`;
  if (hadAccounts) {
    return [
      'Carried over from the replaced database:',
      ...(Object.keys(counts) as (keyof typeof counts)[]).map(line),
    ].join('\n');
  }
  return (
    'The replaced database had no accounts to carry over. Any made since the backup are unknown, and passwords and ' +
    `emails are as they were then.\n${line('deletions')}`
  );
}

export async function restore(context: ServerContext, file: string): Promise<void> {
  await refuseIfInUse(context.db, engineOf(context.settings));
  const carried = await restoreBackup(context, resolve(file));
  console.log(`Restored ${file}. As owners sign in again, their phones give back what is newer.`);
  console.log(describeCarried(carried));
}

export async function move(context: ServerContext): Promise<void> {
  const old = await moveToPostgres(context);
  console.log(`Moved. Start the server with this DATABASE_URL, and delete ${old} once all is well.`);
}
