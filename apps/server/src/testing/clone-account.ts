import { sql } from 'kysely';
import { engineOf } from '../db/connect.ts';
import type { Db } from '../db/tables.ts';
import type { ServerContext } from '../feature.ts';

/** Adds accounts `clone-1` to `clone-<count>`, each with a session and the rows of one real account. */
export async function cloneAccount({ db, settings }: ServerContext, accountId: string, count: number): Promise<void> {
  const clones = sql`(
    with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < ${sql.lit(count)})
    select 'clone-' || n as id, n from numbers) clone`;
  const statements = [
    sql`insert into users (id, name, email, "createdAt", "updatedAt")
      select clone.id, name, clone.id || '@example.com', "createdAt", "updatedAt"
      from ${clones}, users where users.id = ${accountId}`,
    sql`insert into sessions (id, "userId", token, "expiresAt", "createdAt", "updatedAt")
      select sessions.id || n, clone.id, token || n, "expiresAt", "createdAt", "updatedAt"
      from ${clones}, sessions where "userId" = ${accountId}`,
    sql`insert into "syncCounters" ("accountId", counter, "rowCount", "textSize", "photoBytes")
      select clone.id, counter, "rowCount", "textSize", "photoBytes"
      from ${clones}, "syncCounters" where "accountId" = ${accountId}`,
    sql`insert into "ownerRows" ("accountId", id, entity, "parentId", version, fields, stamps)
      select clone.id, original.id, entity, "parentId", version, fields, stamps
      from ${clones}, "ownerRows" original where "accountId" = ${accountId}`,
    sql`insert into diary (id, "accountId", "bookingId", "vehicleId", "dealerId", "slotStart", status)
      select diary.id || n, clone.id, "bookingId", "vehicleId", "dealerId", "slotStart", status
      from ${clones}, diary where "accountId" = ${accountId}`,
  ];
  for (const statement of statements) await statement.execute(db);
  if (engineOf(settings) === 'postgres') await sql`vacuum analyze`.execute(db);
}

export async function databaseBytes(db: Db): Promise<number> {
  const size = sql<number>`pg_database_size(current_database())`.as('bytes');
  return (await db.selectNoFrom(size).executeTakeFirstOrThrow()).bytes;
}
