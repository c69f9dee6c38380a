import { sql } from 'kysely';
import type { Db } from '../db/tables.ts';

/** Fills PostgreSQL with accounts `clone-1` to `clone-<count>`, each with a session and the rows of one real account. */
export async function cloneAccount(db: Db, accountId: string, count: number): Promise<void> {
  const clones = sql`(select 'clone-' || n as id from generate_series(1, ${sql.lit(count)}) n) clone`;
  const statements = [
    sql`insert into users (id, name, email, "createdAt", "updatedAt")
      select clone.id, name, clone.id || '@example.com', "createdAt", "updatedAt"
      from ${clones}, users where users.id = ${accountId}`,
    sql`insert into sessions (id, "userId", token, "expiresAt", "createdAt", "updatedAt")
      select gen_random_uuid(), clone.id, gen_random_uuid(), "expiresAt", "createdAt", "updatedAt"
      from ${clones}, sessions where "userId" = ${accountId}`,
    sql`insert into "syncCounters" ("accountId", counter, "rowCount", "textSize", "photoBytes")
      select clone.id, counter, "rowCount", "textSize", "photoBytes"
      from ${clones}, "syncCounters" where "accountId" = ${accountId}`,
    sql`insert into "ownerRows" ("accountId", id, entity, "parentId", version, fields, stamps)
      select clone.id, original.id, entity, "parentId", version, fields, stamps
      from ${clones}, "ownerRows" original where "accountId" = ${accountId}`,
    sql`vacuum analyze`,
  ];
  for (const statement of statements) await statement.execute(db);
}

export async function databaseBytes(db: Db): Promise<number> {
  const size = sql<number>`pg_database_size(current_database())`.as('bytes');
  return (await db.selectNoFrom(size).executeTakeFirstOrThrow()).bytes;
}
