import { connect, engineOf } from './db/connect.ts';
import { installationValue } from './db/installation.ts';
import { migrate } from './db/migrate.ts';
import { schema } from './db/schema.ts';
import type { Db } from './db/tables.ts';
import type { ServerContext } from './feature.ts';
import { OperatorError } from './operator-error.ts';
import { readMakerProfile, type Settings } from './settings.ts';

/** Guests and sample data must never meet real owners. */
async function refuseOtherMode(db: Db, sample: boolean): Promise<void> {
  const mode = sample ? 'sample' : 'real';
  const madeIn = await installationValue(db, 'mode', () => mode);
  if (madeIn === mode) return;
  throw new OperatorError(
    `This database was made in ${madeIn} mode, and the server is in ${mode} mode. ` +
      `${sample ? 'Set' : 'Unset'} MAKER_PROFILE, or use another DATA_DIR or DATABASE_URL.`,
  );
}

/** Connects and migrates. The caller ends it with `db.destroy()`. */
export async function openContext(settings: Settings, now = (): Date => new Date()): Promise<ServerContext> {
  const profile = readMakerProfile(settings);
  const db = await connect(settings);
  try {
    await migrate(db, engineOf(settings), schema);
    await refuseOtherMode(db, profile.sample);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, settings, profile, now };
}
