import {
  SYNC_PAGE_BYTES,
  SYNC_PAGE_ROWS,
  toOwnerRows,
  type EntityName,
  type OwnerRow,
  type SyncedRow,
} from '@companion/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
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
    return (await this.getMany(entity, [id]))[0] ?? null;
  }

  async getMany<Name extends EntityName>(entity: Name, ids: string[]): Promise<OwnerRow<Name>[]> {
    return toOwnerRows(entity, await this.byIds(ids));
  }

  async list<Name extends EntityName>(entity: Name, parentId: string | null): Promise<OwnerRow<Name>[]> {
    return toOwnerRows(entity, await this.#read(this.#liveUnder(entity, parentId)));
  }

  async count(entity: string, parentId: string | null): Promise<number> {
    const counted = this.#liveUnder(entity, parentId).select((row) => row.fn.countAll<number>().as('count'));
    return (await counted.executeTakeFirstOrThrow()).count;
  }

  /** Deleted rows too. */
  async byIds(ids: string[]): Promise<SyncedRow[]> {
    return ids.length > 0 ? this.#read(this.#all().where('id', 'in', ids)) : [];
  }

  /** Those of the photos whose bytes the server does not have. */
  async withoutBytes(photoIds: string[]): Promise<string[]> {
    if (photoIds.length === 0) return [];
    const files = this.db.selectFrom('ownerFiles').select('rowId').where('accountId', '=', this.accountId);
    const stored = new Set((await files.where('rowId', 'in', photoIds).execute()).map(({ rowId }) => rowId));
    return photoIds.filter((id) => !stored.has(id));
  }

  /** The first rows numbered in a range, and the number that they reach. */
  async page(after: number, upTo: number): Promise<{ rows: SyncedRow[]; reached: number }> {
    const newer = this.#all().where('version', '>', after).orderBy('version');
    const sizes = await newer
      .select(['version', sql<number>`coalesce(octet_length(fields), 0)`.as('bytes')])
      .where('version', '<=', upTo)
      .limit(SYNC_PAGE_ROWS)
      .execute();
    let total = 0;
    const last = sizes.find(({ bytes }, at) => (total += bytes) > SYNC_PAGE_BYTES || at === SYNC_PAGE_ROWS - 1);
    const reached = last?.version ?? upTo;
    return { rows: await this.#read(newer.where('version', '<=', reached)), reached };
  }

  protected liveChildren(parentIds: string[]): Promise<SyncedRow[]> {
    return this.#read(this.#all().where('parentId', 'in', parentIds).where('fields', 'is not', null));
  }

  #all(): RowQuery<object> {
    return this.db.selectFrom('ownerRows').where('accountId', '=', this.accountId);
  }

  #liveUnder(entity: string, parentId: string | null): RowQuery<object> {
    return this.#all()
      .where('parentId', parentId === null ? 'is' : '=', parentId)
      .where('entity', '=', entity)
      .where('fields', 'is not', null);
  }

  async #read(query: RowQuery<object>): Promise<SyncedRow[]> {
    const stored = await query.select(['id', 'entity', 'parentId', 'version', 'fields', 'stamps']).execute();
    return stored.map((row) => ({ ...row, fields: row.fields === null ? null : JSON.parse(row.fields) }));
  }
}
