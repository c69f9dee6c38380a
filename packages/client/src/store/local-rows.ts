import { inBatches, type EntityName, type Fields, type FieldValues, type RowChange } from '@companion/domain';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { LocalDb, LocalTables } from './tables.ts';

type StoredRow = Omit<LocalTables['rows'], 'stamps' | 'neededProtocol'>;

export const ROW_COLUMNS = ['id', 'entity', 'parentId', 'version', 'fields'] as const;

export interface LocalRow extends Omit<StoredRow, 'fields'> {
  fields: FieldValues | null;
}

export type LiveRow = LocalRow & { fields: FieldValues };

/** A list of any length as one parameter, for `in`. */
export function anyOf(values: Iterable<string>): RawBuilder<string> {
  return sql`(select value from json_each(${JSON.stringify([...values])}))`;
}

/** A field of an entity's JSON in SQL, spelled as the indexes have it. The name is checked against the schema. */
export function fieldOf<Name extends EntityName, Field extends keyof Fields<Name> & string>(
  _entity: Name,
  field: Field,
  table = 'rows',
): RawBuilder<Fields<Name>[Field]> {
  return sql`${sql.ref(`${table}.fields`)} ->> ${sql.lit(field)}`;
}

export function toLocalRow(stored: StoredRow): LocalRow {
  return { ...stored, fields: stored.fields === null ? null : JSON.parse(stored.fields) };
}

export function toChange({ position: _position, ...stored }: Selectable<LocalTables['outbox']>): RowChange {
  return { ...stored, fields: JSON.parse(stored.fields) };
}

export async function findRow(db: LocalDb, id: string | null): Promise<LocalRow | undefined> {
  if (id === null) return undefined;
  const stored = await db.selectFrom('rows').select(ROW_COLUMNS).where('id', '=', id).executeTakeFirst();
  return stored && toLocalRow(stored);
}

/** The live rows among `rootIds` and everything live below them, parents first. */
export async function liveFamilies(db: LocalDb, rootIds: string[]): Promise<LiveRow[]> {
  const { rows } = await sql<StoredRow>`
    with recursive family(id, depth) as (
      select id, 0 from rows where id in ${anyOf(rootIds)} and fields is not null
      union select rows.id, depth + 1 from family join rows on rows.parentId = family.id where rows.fields is not null
    ) select id, entity, parentId, version, fields from family cross join rows using (id)
    group by id order by max(depth)`.execute(db);
  return rows.map(toLocalRow) as LiveRow[];
}

/** What only a pull knows about a row stays as it is, unless it is given. */
export async function putRows(
  db: LocalDb,
  rows: (LocalRow & { stamps?: string; neededProtocol?: number })[],
): Promise<void> {
  for (const batch of inBatches(rows)) {
    await db
      .insertInto('rows')
      .values(batch.map((row) => ({ ...row, fields: row.fields && JSON.stringify(row.fields) })))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((row) => ({
          parentId: row.ref('excluded.parentId'),
          version: row.ref('excluded.version'),
          fields: row.ref('excluded.fields'),
          stamps: row.fn.coalesce('excluded.stamps', 'rows.stamps'),
          neededProtocol: row.fn.coalesce('excluded.neededProtocol', 'rows.neededProtocol'),
        })),
      )
      .execute();
  }
}

export async function queueChanges(db: LocalDb, changes: RowChange[]): Promise<void> {
  for (const batch of inBatches(changes)) {
    const stored = batch.map((change) => ({ ...change, fields: JSON.stringify(change.fields) }));
    await db.insertInto('outbox').values(stored).execute();
  }
}

export async function queueFiles(db: LocalDb, rowIds: string[], direction: 'upload' | 'download'): Promise<void> {
  for (const batch of inBatches(rowIds)) {
    const entries = batch.map((rowId) => ({ rowId, direction }));
    await db.insertInto('fileQueue').orIgnore().values(entries).execute();
  }
}

/** Erases rows' content with all that waits on it, and keeps their ids. */
export async function eraseRows(db: LocalDb, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const erased = anyOf(ids);
  await db.updateTable('rows').set({ fields: null, stamps: null }).where('id', 'in', erased).execute();
  await db.deleteFrom('outbox').where('rowId', 'in', erased).execute();
  await db.deleteFrom('fileQueue').where('rowId', 'in', erased).execute();
  await db.deleteFrom('deviceValues').where('ownerId', 'in', erased).execute();
}

/** Erases rows that the server does not have, ids included, since another phone or a retry may still make them. */
export async function forgetRows(db: LocalDb, ids: string[]): Promise<void> {
  await eraseRows(db, ids);
  await db.deleteFrom('rows').where('id', 'in', anyOf(ids)).execute();
  await db.deleteFrom('offerQueue').where('rowId', 'in', anyOf(ids)).execute();
}
