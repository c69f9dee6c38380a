import { toOwnerRow, type EntityName, type OwnerRow, type SyncedRow } from '@companion/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/tables.ts';

type RowQuery<Selected> = SelectQueryBuilder<Tables, 'ownerRows', Selected>;

/** Reads rows. Every query starts from one account, so none can reach another's. */
export class AccountRows {
  readonly db: Db;
  readonly accountId: string;

  constructor(db: Db, accountId: string) {
    this.db = db;
    this.accountId = accountId;
  }

  async get<Name extends EntityName>(entity: Name, id: string): Promise<OwnerRow<Name> | null> {
    const [row] = await this.byIds([id]);
    return row?.fields && row.entity === entity ? toOwnerRow(entity, row) : null;
  }

  async list<Name extends EntityName>(entity: Name, parentId: string | null): Promise<OwnerRow<Name>[]> {
    const rows = await this.#read(this.#liveUnder(entity, parentId));
    return rows.map((row) => toOwnerRow(entity, row));
  }

  async count(entity: string, parentId: string | null): Promise<number> {
    const counted = this.#liveUnder(entity, parentId).select((row) => row.fn.countAll<number>().as('count'));
    return (await counted.executeTakeFirstOrThrow()).count;
  }

  /** Deleted rows too. */
  async byIds(ids: string[]): Promise<SyncedRow[]> {
    return ids.length > 0 ? this.#read(this.all().where('id', 'in', ids)) : [];
  }

  inVersionOrder(after: number, upTo: number, limit: number): Promise<SyncedRow[]> {
    return this.#read(
      this.all().where('version', '>', after).where('version', '<=', upTo).orderBy('version').limit(limit),
    );
  }

  protected all(): RowQuery<object> {
    return this.db.selectFrom('ownerRows').where('accountId', '=', this.accountId);
  }

  #liveUnder(entity: string, parentId: string | null): RowQuery<object> {
    return this.all()
      .where('parentId', parentId === null ? 'is' : '=', parentId)
      .where('entity', '=', entity)
      .where('fields', 'is not', null);
  }

  async #read(query: RowQuery<object>): Promise<SyncedRow[]> {
    const stored = await query.select(['id', 'entity', 'parentId', 'version', 'fields']).execute();
    return stored.map((row) => ({ ...row, fields: row.fields === null ? null : JSON.parse(row.fields) }));
  }
}
