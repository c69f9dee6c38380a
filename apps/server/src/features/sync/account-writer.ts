import {
  hasFile,
  inBatches,
  quotaRefusal,
  rulesOf,
  usageAfter,
  type AccountUsage,
  type ChangeSurroundings,
  type FieldValues,
  type Refusal,
  type SyncedRow,
} from '@companion/domain';
import { engineOf } from '../../db/connect.ts';
import type { Db } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { AccountRows } from './account-rows.ts';
import { readStamps, stampEdit, writeStamps } from './stamps.ts';
import { leaveMark } from './timeline.ts';

type RowKey = Pick<SyncedRow, 'id' | 'entity' | 'parentId'>;
type RowContent = Omit<SyncedRow, 'version'>;
type ErasureListener = (writer: AccountWriter, row: RowKey) => Promise<void>;

const erasureListeners = new WeakMap<ServerContext, ErasureListener[]>();

/** Runs in the delete's own transaction, while the row and its children can still be read. */
export function beforeErasing(context: ServerContext, listener: ErasureListener): void {
  erasureListeners.set(context, [...(erasureListeners.get(context) ?? []), listener]);
}

const NO_STAMPS = writeStamps(readStamps(undefined), {});

const siblingKey = ({ entity, parentId }: Omit<RowKey, 'id'>): string => `${entity} ${parentId}`;

/**
 * Writes one account's rows while its lock is held, giving each changed row its own number.
 * It remembers the rows that it has met and saves staged ones together, so a batch costs a few queries in all.
 */
export class AccountWriter extends AccountRows {
  lastVersion: number;
  usage: AccountUsage;
  readonly #context: ServerContext;
  readonly #lockedAt: number;
  #sealing: Promise<string> | undefined;
  readonly #met = new Map<string | null, SyncedRow | undefined>([[null, undefined]]);
  readonly #staged = new Map<string, SyncedRow>();
  readonly #siblingCounts = new Map<string, number>();

  constructor(trx: Db, accountId: string, lastVersion: number, usage: AccountUsage, context: ServerContext) {
    super(trx, accountId);
    this.lastVersion = lastVersion;
    this.usage = usage;
    this.#lockedAt = lastVersion + 1;
    this.#context = context;
  }

  /** Reads, in one query, the rows that a batch will ask for. */
  async preload(ids: (string | null)[]): Promise<void> {
    const unmet = [...new Set(ids)].filter((id): id is string => !this.#met.has(id));
    for (const id of unmet) this.#met.set(id, undefined);
    for (const row of await this.byIds(unmet)) this.#met.set(row.id, row);
  }

  /** Unlike the other reads, it sees staged rows. */
  async find(id: string | null): Promise<SyncedRow | undefined> {
    if (!this.#met.has(id)) await this.preload([id]);
    return this.#met.get(id);
  }

  async surroundings(key: RowKey): Promise<ChangeSurroundings & { row: SyncedRow | undefined }> {
    const [row, parent] = [await this.find(key.id), await this.find(key.parentId)];
    // An account with fewer rows than the limit cannot have reached it.
    const mayBeFull = !row && this.usage.rowCount >= (rulesOf(key.entity)?.maxPerParent ?? Infinity);
    if (mayBeFull && !this.#siblingCounts.has(siblingKey(key))) {
      await this.saveStaged();
      this.#siblingCounts.set(siblingKey(key), await this.count(key.entity, key.parentId));
    }
    return { row, parent, siblingCount: this.#siblingCounts.get(siblingKey(key)) ?? 0 };
  }

  /** A row's stamps, once the writer's next change has set `paths` and so given it `fields`. */
  stamped(stamps: string | undefined, paths: string[], fields: FieldValues, epoch: string): string {
    return stampEdit(stamps, paths, fields, { epoch, version: this.lastVersion + 1, now: this.#context.now() });
  }

  async put(row: RowContent): Promise<void> {
    this.#stage(await this.find(row.id), row);
    await this.saveStaged();
  }

  /** Like `put`, but within the account's limits, and saved with the next `put` or at the transaction's end. */
  async stageIfRoom(row: RowContent): Promise<Refusal | null> {
    const before = await this.find(row.id);
    const refusal = quotaRefusal(this.usage, usageAfter(this.usage, before, row));
    if (!refusal) this.#stage(before, row);
    return refusal;
  }

  /** Erases a row's content, its children's and their files, and keeps the ids. */
  async erase(key: RowKey): Promise<void> {
    const row = await this.find(key.id);
    // An unknown id is kept too, so that a late create finds it. A full account would refuse that create anyway.
    if (!row) await this.stageIfRoom({ ...key, fields: null });
    if (!row?.fields) return;
    await this.saveStaged();
    for (const listener of erasureListeners.get(this.#context) ?? []) await listener(this, row);
    await this.#eraseWithChildren([this.#met.get(row.id) ?? row]);
    await this.saveStaged();
  }

  async saveStaged(): Promise<void> {
    const { accountId } = this;
    const rows = [...this.#staged.values()];
    this.#staged.clear();
    for (const batch of inBatches(rows)) {
      await this.db
        .insertInto('ownerRows')
        .values(
          batch.map(({ fields, stamps = '{}', ...row }) => ({
            ...row,
            accountId,
            stamps,
            fields: fields && JSON.stringify(fields),
          })),
        )
        .onConflict((conflict) =>
          conflict.columns(['accountId', 'id']).doUpdateSet((row) => ({
            version: row.ref('excluded.version'),
            fields: row.ref('excluded.fields'),
            stamps: row.ref('excluded.stamps'),
          })),
        )
        .execute();
    }
  }

  /** Saves all, and gives this write's mark. Nothing may be staged after it. */
  seal(): Promise<string> {
    return (this.#sealing ??= this.#seal());
  }

  async #seal(): Promise<string> {
    const { db, accountId, usage } = this;
    await this.saveStaged();
    const counter = Math.max(this.lastVersion, this.#lockedAt);
    if (this.lastVersion === counter) {
      await db
        .updateTable('syncCounters')
        .set({ ...usage, counter })
        .where('accountId', '=', accountId)
        .execute();
    }
    this.lastVersion = counter;
    return leaveMark(db, accountId, counter);
  }

  /** It goes by what is stored and not by the entities, since a later release may have added children. */
  async #eraseWithChildren(rows: SyncedRow[]): Promise<void> {
    for (const batch of inBatches(rows)) {
      for (const row of batch) this.#stage(row, { ...row, fields: null });
      const photoIds = batch.filter(hasFile).map(({ id }) => id);
      const files = this.db.deleteFrom('ownerFiles').where('accountId', '=', this.accountId);
      if (photoIds.length > 0) await files.where('rowId', 'in', photoIds).execute();
      await this.#eraseWithChildren(await this.liveChildren(batch.map(({ id }) => id)));
    }
  }

  /** A row keeps the entity and the parent that it was made with. */
  #stage(before: SyncedRow | undefined, content: RowContent): void {
    const { id, entity, parentId } = before ?? content;
    const { fields, stamps = before?.stamps ?? NO_STAMPS } = content;
    const row = { id, entity, parentId, fields, stamps: fields ? stamps : undefined, version: ++this.lastVersion };
    this.usage = usageAfter(this.usage, before, row);
    const siblings = this.#siblingCounts.get(siblingKey(row));
    const added = Number(Boolean(fields)) - Number(Boolean(before?.fields));
    if (siblings !== undefined) this.#siblingCounts.set(siblingKey(row), siblings + added);
    this.#met.set(id, row);
    this.#staged.set(id, row);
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
    // Taken before the counter, as a deletion takes them, so that the two cannot deadlock.
    const user = trx.selectFrom('users').select('id').where('id', '=', accountId);
    const found = await (engineOf(context.settings) === 'postgres' ? user.forKeyShare() : user).executeTakeFirst();
    if (!found) throw new HttpProblem(401, 'You are signed out. Sign in again.');
    const { counter, ...usage } = await trx
      .insertInto('syncCounters')
      .values({ accountId, counter: 1, rowCount: 0, textSize: 0, photoBytes: 0 })
      .onConflict((conflict) =>
        conflict.column('accountId').doUpdateSet((row) => ({ counter: row('syncCounters.counter', '+', 1) })),
      )
      .returning(['counter', 'rowCount', 'textSize', 'photoBytes'])
      .executeTakeFirstOrThrow();
    const writer = new AccountWriter(trx, accountId, counter - 1, usage, context);
    const result = await work(writer);
    await writer.seal();
    return result;
  });
}
