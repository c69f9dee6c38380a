import type { Db } from './tables.ts';

/** A value that the installation keeps. Of several instances that start together, the first to offer one sets it. */
export async function installationValue(db: Db, key: string, first: () => string): Promise<string> {
  const stored = db.selectFrom('installation').select('value').where('key', '=', key);
  const found = await stored.executeTakeFirst();
  if (found) return found.value;
  await db
    .insertInto('installation')
    .values({ key, value: first() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await stored.executeTakeFirstOrThrow()).value;
}
