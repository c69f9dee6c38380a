import { entities, type SyncedRow } from '@companion/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { AccountRows } from './account-rows.ts';

type RowKey = Pick<SyncedRow, 'id' | 'entity' | 'parentId'>;
type ErasureListener = (writer: AccountWriter, row: RowKey) => Promise<void>;

const erasureListeners = new WeakMap<ServerContext, ErasureListener[]>();

/** Runs in the delete's own transaction, while the row and its children can still be read. */
export function beforeErasing(context: ServerContext, listener: ErasureListener): void {
  erasureListeners.set(context, [...(erasureListeners.get(context) ?? []), listener]);
}

const PARENT_ENTITIES = [...new Set(Object.values(entities).flatMap(({ parent }) => parent ?? []))];

/** Writes one account's rows while its lock is held, giving each changed row its own number. */
export class AccountWriter extends AccountRows {
  lastVersion: number;
  readonly #listeners: ErasureListener[];

  constructor(trx: Db, accountId: string, lastVersion: number, listeners: ErasureListener[]) {
    super(trx, accountId);
    this.lastVersion = lastVersion;
    this.#listeners = listeners;
  }

  async put({ id, entity, parentId, fields }: Omit<SyncedRow, 'version'>): Promise<void> {
    const changed = { version: ++this.lastVersion, fields: fields && JSON.stringify(fields) };
    await this.db
      .insertInto('ownerRows')
      .values({ accountId: this.accountId, id, entity, parentId, ...changed })
      .onConflict((conflict) => conflict.columns(['accountId', 'id']).doUpdateSet(changed))
      .execute();
  }

  /** Erases a row's content, its children's and their files, and keeps the ids. */
  async erase(row: RowKey): Promise<void> {
    for (const listener of this.#listeners) await listener(this, row);
    await this.put({ ...row, fields: null });
    const files = this.db.deleteFrom('ownerFiles').where('accountId', '=', this.accountId);
    if (!PARENT_ENTITIES.includes(row.entity)) return void (await files.where('rowId', '=', row.id).execute());

    const below = sql<string>`(
      with recursive family(id) as (
        select cast(${row.id} as text)
        union select child.id from family join "ownerRows" child
          on child."accountId" = ${this.accountId} and child."parentId" = family.id and child.fields is not null
      ) select id from family where id <> ${row.id})`;
    await files.where('rowId', 'in', below).execute();
    const { numAffectedRows = 0n } = await sql`
      update "ownerRows" set fields = null, version = ${this.lastVersion} + numbered.place
      from (select id, row_number() over (order by id) as place from ${below} as below) as numbered
      where "ownerRows"."accountId" = ${this.accountId} and "ownerRows".id = numbered.id`.execute(this.db);
    this.lastVersion += Number(numAffectedRows);
  }
}

/**
 * One transaction for one account. Raising the counter first is also the lock, so writers commit in the order of
 * their numbers and no cursor can skip one. Inside it, use only `writer.db`.
 */
export function writeAccount<Result>(
  context: ServerContext,
  accountId: string,
  work: (writer: AccountWriter) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (trx) => {
    const { counter } = await trx
      .insertInto('syncCounters')
      .values({ accountId, counter: 1 })
      .onConflict((conflict) =>
        conflict.column('accountId').doUpdateSet((row) => ({ counter: row('syncCounters.counter', '+', 1) })),
      )
      .returning('counter')
      .executeTakeFirstOrThrow();
    const writer = new AccountWriter(trx, accountId, counter - 1, erasureListeners.get(context) ?? []);
    const result = await work(writer);
    if (writer.lastVersion > counter) {
      await trx
        .updateTable('syncCounters')
        .set({ counter: writer.lastVersion })
        .where('accountId', '=', accountId)
        .execute();
    }
    return result;
  });
}
