import { toOwnerRows, type EntityName, type NewFields, type OwnerRow } from '@companion/domain';
import type { z } from 'zod';
import type { DevicePorts, FileShelf } from '../ports.ts';
import { explainFullDisk } from './edit-refused.ts';
import { anyOf, findRow, ROW_COLUMNS, toLocalRow } from './local-rows.ts';
import { openLocalDb } from './open-local-db.ts';
import { RowEditor } from './row-editor.ts';
import type { LocalDb } from './tables.ts';

/** What a screen can watch. `sync` is any change in the state of sync, and `firstPull` the end of the first one. */
export type StoreTopic = EntityName | `kept by ${string}` | 'scheduleTemplate' | 'files' | 'sync' | 'firstPull';

/** The topic of one row's device values. */
export function keptBy(ownerId: string): StoreTopic {
  return `kept by ${ownerId}`;
}

export interface StoreChange {
  topics: ReadonlySet<string>;
  byOwner: boolean;
}

export interface DeviceValue<Value> {
  value: Value;
  savedAt: string;
}

/** The owner of a device value that belongs to no row. */
export const WHOLE_ACCOUNT = '';

const closedError = (): Promise<never> => Promise.reject(new Error('This account is no longer open.'));

/** One account's data on this device: the source for every screen. */
export class LocalStore {
  /** A file is named by its row's id, or by that id, a dot and anything. It is deleted when the row is. */
  readonly files: FileShelf;
  readonly device: DevicePorts;
  readonly #accountId: string;
  readonly #listeners = new Set<(change: StoreChange) => void>();
  readonly #awaitingRow = new Set<string>();
  #fileWrites: Promise<unknown> = Promise.resolve();
  #opening: Promise<LocalDb> | undefined;
  #closed = false;

  constructor(accountId: string, device: DevicePorts) {
    this.#accountId = accountId;
    this.device = device;
    const shelf = device.files(accountId);
    this.files = {
      ...shelf,
      // A download that ends after sign-out must not leave its file on the wiped phone.
      write: (name, bytes) => {
        const writing = this.#closed ? closedError() : shelf.write(name, bytes).catch(explainFullDisk);
        this.#fileWrites = Promise.all([this.#fileWrites, writing.catch(() => undefined)]).then(() => undefined);
        return writing;
      },
    };
  }

  /** For reading. It opens on first use, and tries again on the next after a failure. */
  db(): Promise<LocalDb> {
    if (this.#closed) return closedError();
    this.#opening ??= this.device
      .openDatabase(this.#accountId)
      .then(openLocalDb)
      .catch((error: unknown) => {
        this.#opening = undefined;
        throw error;
      });
    return this.#opening;
  }

  async get<Name extends EntityName>(entity: Name, id: string): Promise<OwnerRow<Name> | null> {
    const row = await findRow(await this.db(), id);
    return toOwnerRows(entity, row ? [row] : [])[0] ?? null;
  }

  /** Every live row of an entity, or those under one parent, in no set order. */
  async list<Name extends EntityName>(entity: Name, parentId?: string | null): Promise<OwnerRow<Name>[]> {
    const db = await this.db();
    const live = db.selectFrom('rows').select(ROW_COLUMNS).where('entity', '=', entity).where('fields', 'is not', null);
    const stored = await (parentId === undefined ? live : live.where('parentId', 'is', parentId)).execute();
    return toOwnerRows(entity, stored.map(toLocalRow));
  }

  /** All of the work is saved, or none. Inside it, read only through `editor.db`: the store waits for it. */
  async edit<Result>(work: (editor: RowEditor) => Promise<Result>): Promise<Result> {
    const db = await this.db();
    const { result, touched } = await db.transaction().execute(async (trx) => {
      const editor = new RowEditor(trx, this.device.newId);
      return { result: await work(editor), touched: editor.touched };
    });
    this.announce([...touched, 'sync'], true);
    return result;
  }

  /** Writes the file before its row, so no row ever lacks its photo. */
  async addPhoto<Name extends EntityName>(
    entity: Name,
    parentId: string,
    bytes: Uint8Array,
    fields: Omit<NewFields<Name>, 'sha256' | 'sizeBytes'>,
  ): Promise<string> {
    const id = this.device.newId();
    const described = { ...fields, sha256: await this.device.sha256Hex(bytes), sizeBytes: bytes.length };
    return this.withNewFiles(new Map([[id, bytes]]), (editor) =>
      editor.create(entity, parentId, described as NewFields<Name>, id),
    );
  }

  /** Saves files, then the rows that are named like them. A function in place of bytes is read only in its turn. */
  async withNewFiles<Result>(
    files: Map<string, Uint8Array | (() => Promise<Uint8Array>)>,
    work: (editor: RowEditor) => Promise<Result>,
  ): Promise<Result> {
    for (const id of files.keys()) this.#awaitingRow.add(id);
    let isSaved = false;
    try {
      for (const [id, bytes] of files) await this.files.write(id, typeof bytes === 'function' ? await bytes() : bytes);
      const result = await this.edit(work);
      isSaved = true;
      return result;
    } finally {
      for (const id of files.keys()) this.#awaitingRow.delete(id);
      // On a full disk the room is wanted back at once.
      if (!isSaved) await this.sweepFiles().catch(() => undefined);
    }
  }

  /** Deletes the files that neither a live row nor a "Not synced" item owns. */
  async sweepFiles(): Promise<void> {
    const ownerOf = (name: string): string => name.split('.')[0] ?? name;
    const names = (await this.files.list()).filter((name) => !this.#awaitingRow.has(name));
    if (names.length === 0) return;
    const db = await this.db();
    const owners = await db.transaction().execute(async (trx) => {
      const live = trx.selectFrom('rows').select('id').where('fields', 'is not', null);
      const held = await trx.selectFrom('notSynced').select('rows').execute();
      return [
        ...(await live.where('id', 'in', anyOf(names.map(ownerOf))).execute()),
        ...held.flatMap((item) => JSON.parse(item.rows) as { id: string }[]),
      ];
    });
    const owned = new Set(owners.map(({ id }) => id));
    for (const name of names) if (!owned.has(ownerOf(name))) await this.files.remove(name);
  }

  /** Keeps a value on this device only, for as long as the row that owns it. Undefined removes it. */
  async keep(ownerId: string, key: string, value: unknown): Promise<void> {
    const db = await this.db();
    await db.transaction().execute(async (trx) => {
      await trx.deleteFrom('deviceValues').where('ownerId', '=', ownerId).where('key', '=', key).execute();
      // A reply may arrive after its vehicle was deleted.
      if (value === undefined || (ownerId !== WHOLE_ACCOUNT && !(await findRow(trx, ownerId))?.fields)) return;
      const saved = { ownerId, key, value: JSON.stringify(value), savedAt: this.device.now().toISOString() };
      await trx.insertInto('deviceValues').values(saved).execute();
    });
    this.announce([keptBy(ownerId)]);
  }

  async kept<Value>(ownerId: string, key: string, schema: z.ZodType<Value>): Promise<DeviceValue<Value> | null> {
    const db = await this.db();
    const stored = await db
      .selectFrom('deviceValues')
      .select(['value', 'savedAt'])
      .where('ownerId', '=', ownerId)
      .where('key', '=', key)
      .executeTakeFirst();
    return stored ? { value: schema.parse(JSON.parse(stored.value)), savedAt: stored.savedAt } : null;
  }

  onChange(listener: (change: StoreChange) => void): () => void {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  }

  announce(topics: Iterable<string>, byOwner = false): void {
    const change = { topics: new Set(topics), byOwner };
    for (const listener of this.#listeners) listener(change);
  }

  async close(): Promise<void> {
    if (this.#closed) return;
    this.#closed = true;
    this.#listeners.clear();
    await this.#fileWrites;
    const db = await this.#opening?.catch(() => undefined);
    // Asking for the connection waits for work that is already queued.
    await db?.connection().execute(async () => undefined);
    await db?.destroy();
  }
}
