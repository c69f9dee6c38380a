import { sql } from 'kysely';
import type { Engine } from '../../db/connect.ts';
import type { Db } from '../../db/tables.ts';

type StoredRow = Record<string, unknown>;

export interface TablePlan {
  name: string;
  /** How many rows travel at once: few where they hold files, and within both engines' limit on parameters. */
  batchRows: number;
}

/** Every table of a SQLite database, each after those that it refers to. Both engines have the same tables. */
export async function planTables(sqlite: Db): Promise<TablePlan[]> {
  const tables = await sqlite.introspection.getTables();
  const { rows: links } = await sql<{ child: string; parent: string }>`
    select t.name as child, k."table" as parent from sqlite_schema t, pragma_foreign_key_list(t.name) k
    where t.type = 'table' and t.name <> k."table"`.execute(sqlite);
  const depthOf = (name: string): number =>
    Math.max(0, ...links.filter(({ child }) => child === name).map(({ parent }) => depthOf(parent) + 1));
  return tables
    .filter(({ isView }) => !isView)
    .map(({ name, columns }) => ({
      name,
      batchRows: columns.some(({ dataType }) => /blob/i.test(dataType)) ? 8 : Math.floor(5_000 / columns.length),
    }))
    .toSorted((a, b) => depthOf(a.name) - depthOf(b.name));
}

async function* readSqlite(db: Db, { name, batchRows }: TablePlan): AsyncGenerator<StoredRow[]> {
  let batch: StoredRow[] = [];
  const everything = db.selectFrom(sql.table(name).as('source')).selectAll();
  for await (const row of everything.stream()) {
    if (batch.push(row as StoredRow) < batchRows) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function* readPostgres(trx: Db, { name, batchRows }: TablePlan): AsyncGenerator<StoredRow[]> {
  await sql`declare copied no scroll cursor for select * from ${sql.table(name)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<StoredRow>`fetch ${sql.lit(batchRows)} from copied`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(trx);
}

/** Replaces all of the target's rows with the source's, at once or not at all. A PostgreSQL source is a transaction. */
export function copyTables(tables: TablePlan[], source: Db, sourceEngine: Engine, target: Db): Promise<void> {
  const read = sourceEngine === 'sqlite' ? readSqlite : readPostgres;
  return target.transaction().execute(async (trx) => {
    const anyTables = trx.withTables<Record<string, StoredRow>>();
    for (const { name } of tables.toReversed()) await anyTables.deleteFrom(name).execute();
    for (const table of tables) {
      for await (const rows of read(source, table)) await anyTables.insertInto(table.name).values(rows).execute();
    }
  });
}
