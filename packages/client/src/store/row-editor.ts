import {
  bareSchema,
  changedFields,
  editBetween,
  fieldNameOf,
  hasFile,
  judgeChange,
  judgeFields,
  memberPathOf,
  pickFields,
  readFields,
  rowIdSchema,
  rulesOf,
  withCompanionFields,
  withEdit,
  writableFields,
  type ChangeSurroundings,
  type EntityName,
  type EntityRules,
  type FieldValues,
  type NewFields,
  type RowChange,
  type Verdict,
} from '@companion/domain';
import { z } from 'zod';
import { EditRefused } from './edit-refused.ts';
import {
  anyOf,
  eraseRows,
  findRow,
  liveFamilies,
  putRows,
  queueChanges,
  queueFiles,
  type LocalRow,
} from './local-rows.ts';
import type { LocalDb } from './tables.ts';

export interface NewRow<Name extends EntityName> {
  id?: string;
  fields: NewFields<Name>;
}

function accepted(verdict: Verdict): FieldValues | null {
  if (verdict.refusal) throw new EditRefused(verdict.refusal);
  return verdict.fields;
}

/** Each list member's part goes alone, as does a list of texts, so that a refusal takes no other edit with it. */
export function apartByMember(rules: EntityRules, edit: FieldValues): FieldValues[] {
  const parts = new Map<string | undefined, FieldValues>();
  for (const [path, value] of Object.entries(edit)) {
    const name = fieldNameOf(path);
    const list = name !== path && bareSchema(rules.schema.shape[name]) instanceof z.ZodArray ? name : undefined;
    const part = memberPathOf(rules, path) ?? list;
    parts.set(part, { ...parts.get(part), [path]: value });
  }
  return [...parts.values()];
}

/** The owner's edits within one transaction. Each writes its row and its outbox entry together. */
export class RowEditor {
  /** The entities that were written, for the screens that show them, and `erased` after a delete. */
  readonly touched = new Set<string>();
  readonly db: LocalDb;
  readonly #newId: () => string;

  constructor(db: LocalDb, newId: () => string) {
    this.db = db;
    this.#newId = newId;
  }

  /** A null parent, where the entity needs one, keeps the row on this phone until `attach`. */
  async create<Name extends EntityName>(
    entity: Name,
    parentId: string | null,
    fields: NewFields<Name>,
    id = this.#newId(),
  ): Promise<string> {
    await this.createMany(entity, parentId, [{ id, fields }]);
    return id;
  }

  /** An id that exists already is updated instead, so saving twice makes one row. */
  async createMany<Name extends EntityName>(
    entity: Name,
    parentId: string | null,
    newRows: NewRow<Name>[],
  ): Promise<void> {
    const rules = rulesOf(entity);
    const givenIds = anyOf(newRows.flatMap(({ id }) => id ?? []));
    const known = await this.db.selectFrom('rows').select('id').where('id', 'in', givenIds).execute();
    const knownIds = new Set(known.map(({ id }) => id));
    const around = await this.#surroundings(entity, parentId);
    const rows: LocalRow[] = [];
    const changes: RowChange[] = [];
    for (const { id = this.#newId(), fields: given } of newRows) {
      if (knownIds.has(id)) {
        await this.update(entity, id, given);
        continue;
      }
      // The server would refuse the whole request over a malformed id, and the queue would never move again.
      rowIdSchema.parse(id);
      const change = this.#change('create', { id, entity, parentId }, changedFields({}, given));
      const fields = accepted(
        rules.parent && !parentId
          ? judgeFields(rules, change.fields, undefined)
          : judgeChange(change, { ...around, siblingCount: around.siblingCount + rows.length }),
      );
      rows.push({ id, entity, parentId, version: null, fields });
      // Defaults are not sent, so they cannot overwrite what another phone put in the same row.
      changes.push({ ...change, fields: pickFields(fields, withCompanionFields(rules, Object.keys(change.fields))) });
    }
    await putRows(this.db, rows);
    const photoIds = rows.filter(hasFile).map(({ id }) => id);
    await queueFiles(this.db, photoIds, 'upload');
    if (await this.#reachesServer({ entity, parentId }, around.parent)) await queueChanges(this.db, changes);
    this.touched.add(entity);
  }

  /** Only what differs is queued. A form passes `changedFields(whatItLoaded, whatItHolds)`. */
  async update<Name extends EntityName>(entity: Name, id: string, given: Partial<NewFields<Name>>): Promise<void> {
    const rules = rulesOf(entity);
    const row = await findRow(this.db, id);
    const target = { id, entity, parentId: row?.parentId ?? null };
    const current = readFields(rules, row?.fields);
    const wanted = withEdit(rules, current ?? {}, given);
    const edits = current
      ? apartByMember(rules, editBetween(rules, current, { ...wanted, ...rules.schema.safeParse(wanted).data }))
      : [wanted];
    if (edits.length === 0) return;
    const changes = edits.map((edit) => this.#change('update', target, edit));
    let fields = row?.fields ?? null;
    for (const change of changes) {
      fields = accepted(judgeChange(change, { row: row && { ...row, fields }, parent: undefined, siblingCount: 0 }));
    }
    await putRows(this.db, [{ ...target, version: row?.version ?? null, fields }]);
    if (await this.#reachesServer(target)) await queueChanges(this.db, changes);
    this.touched.add(entity);
  }

  /** Deletes a row with everything below it, unsent work and "Not synced" items included. */
  async remove(id: string): Promise<void> {
    const family = await liveFamilies(this.db, [id]);
    const [row] = family;
    if (!row) return;
    const change = this.#change('delete', row, {});
    accepted(judgeChange(change, { row, parent: undefined, siblingCount: 0 }));
    const ids = family.map((member) => member.id);
    await eraseRows(this.db, ids);
    await this.db
      .deleteFrom('notSynced')
      .where((item) => item.or([item('rowId', 'in', anyOf(ids)), item('parentId', 'in', anyOf(ids))]))
      .execute();
    if (await this.#reachesServer(row)) await queueChanges(this.db, [change]);
    this.touched.add('erased');
    for (const { entity } of family) this.touched.add(entity);
  }

  /** Gives a parent to a row that was kept on this phone without one, and queues it with its children. */
  async attach(id: string, parentId: string): Promise<void> {
    const [root, ...children] = await liveFamilies(this.db, [id]);
    if (!root || root.parentId !== null) return;
    const family = [{ ...root, parentId }, ...children];
    const changes = family.map((row) => this.#change('create', row, writableFields(row)));
    const around = await this.#surroundings(root.entity, parentId);
    accepted(judgeChange(this.#change('create', { ...root, parentId }, writableFields(root)), around));
    await putRows(this.db, family);
    await queueChanges(this.db, changes);
    for (const { entity } of family) this.touched.add(entity);
  }

  #change(
    action: RowChange['action'],
    { id, entity, parentId }: Pick<LocalRow, 'id' | 'entity' | 'parentId'>,
    fields: FieldValues,
  ): RowChange {
    return { id: this.#newId(), action, entity, rowId: id, parentId, fields };
  }

  async #surroundings(
    entity: string,
    parentId: string | null,
  ): Promise<ChangeSurroundings & { parent: LocalRow | undefined }> {
    const { siblingCount } = await this.db
      .selectFrom('rows')
      .select((row) => row.fn.countAll<number>().as('siblingCount'))
      .where('parentId', 'is', parentId)
      .where('entity', '=', entity)
      .where('fields', 'is not', null)
      .executeTakeFirstOrThrow();
    return { row: undefined, parent: await findRow(this.db, parentId), siblingCount };
  }

  async #reachesServer(
    { entity, parentId }: Pick<LocalRow, 'entity' | 'parentId'>,
    knownParent?: LocalRow,
  ): Promise<boolean> {
    if (parentId === null) return !rulesOf(entity)?.parent;
    const parent = knownParent ?? (await findRow(this.db, parentId));
    return parent !== undefined && this.#reachesServer(parent);
  }
}
