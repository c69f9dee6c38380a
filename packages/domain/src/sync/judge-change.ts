import { formatCount } from '../basics/distance.ts';
import type { EntityRules } from './define-entity.ts';
import type { FieldValues, Refusal, RowChange, SyncedRow } from './endpoints.ts';
import { rulesOf } from './entities.ts';

type KnownRow = Pick<SyncedRow, 'entity' | 'parentId' | 'fields'>;

export interface ChangeSurroundings {
  row: KnownRow | undefined;
  parent: KnownRow | undefined;
  /** Live rows of the same entity under the same parent. */
  siblingCount: number;
}

/** The row's fields after the change, null if it is now deleted, or why it is refused. */
export type Verdict = { fields: FieldValues | null; refusal?: undefined } | { refusal: Refusal };

function refuse(reason: Refusal['reason'], detail: string): Verdict {
  return { refusal: { reason, detail } };
}

function nounOf(rules: EntityRules | undefined): string {
  return rules?.label.toLowerCase() ?? 'item';
}

function ownerMayWrite(rules: EntityRules, field: string): boolean {
  return Object.hasOwn(rules.schema.shape, field) && !rules.serverFields?.includes(field);
}

export function pickFields(fields: FieldValues | null, names: string[]): FieldValues {
  return Object.fromEntries(names.map((name) => [name, fields?.[name]]));
}

/** The part of a row that its owner may send. */
export function writableFields({ entity, fields }: Pick<SyncedRow, 'entity' | 'fields'>): FieldValues {
  const rules = rulesOf(entity);
  const names = Object.keys(fields ?? {}).filter((name) => rules && ownerMayWrite(rules, name));
  return pickFields(fields, names);
}

/** The named fields, and those that must travel with them. */
export function withCompanionFields(rules: EntityRules, names: string[]): string[] {
  const groups = rules.together?.filter((group) => group.some((field) => names.includes(field))) ?? [];
  return [...new Set([...names, ...groups.flat()])];
}

/** Merges by field, so two phones' edits to different fields both survive. */
export function judgeFields(rules: EntityRules, changed: FieldValues, current: FieldValues | undefined): Verdict {
  const names = Object.keys(changed);
  if (!names.every((field) => ownerMayWrite(rules, field))) {
    return refuse('invalid', `Part of this ${nounOf(rules)} can't be changed from the app.`);
  }
  if (current && withCompanionFields(rules, names).length > names.length) {
    return refuse('invalid', 'This change left out a value that goes with it.');
  }
  const merged = { ...current, ...changed };
  if (current && rules.hasFile && (merged.sha256 !== current.sha256 || merged.sizeBytes !== current.sizeBytes)) {
    return refuse('invalid', "A photo can't be swapped. Add a new one instead.");
  }
  const parsed = rules.schema.safeParse(merged);
  return parsed.success ? { fields: parsed.data } : refuse('invalid', parsed.error.issues[0]?.message ?? 'Not valid.');
}

function judgeNewRow(rules: EntityRules, change: RowChange, { parent, siblingCount }: ChangeSurroundings): Verdict {
  if (rules.createdOnline) return refuse('readOnly', `A ${nounOf(rules)} can only be added while online.`);
  if (rules.parent === null) {
    if (change.parentId !== null) return refuse('invalid', `This ${nounOf(rules)} belongs to the account alone.`);
  } else {
    const parentNoun = nounOf(rulesOf(rules.parent));
    if (parent?.entity !== rules.parent) return refuse('missing', `Its ${parentNoun} was not found.`);
    if (!parent.fields) return refuse('deleted', `Its ${parentNoun} was deleted.`);
  }
  if (siblingCount >= rules.maxPerParent) return { refusal: limitRefusal(rules) };
  return judgeFields(rules, change.fields, undefined);
}

export function limitRefusal(rules: EntityRules): Refusal {
  const holder = rules.parent ? nounOf(rulesOf(rules.parent)) : 'account';
  const detail = `There is no room for this ${nounOf(rules)}: the limit is ${formatCount(rules.maxPerParent)} per ${holder}.`;
  return { reason: 'limit', detail };
}

/** Decides one change. The phone asks before it queues an edit, and the server asks again when it arrives. */
export function judgeChange(change: RowChange, surroundings: ChangeSurroundings): Verdict {
  const { row } = surroundings;
  const rules = rulesOf(change.entity);
  if (!rules || (row && row.entity !== change.entity)) return refuse('invalid', 'This kind of item is not known.');
  if (row?.fields && rules.isReadOnly?.(row.fields)) {
    return refuse('readOnly', `This ${nounOf(rules)} is kept by the dealer and can't be changed here.`);
  }
  // Deleting an unknown row keeps its id too, so a create that arrives late cannot bring it back.
  if (change.action === 'delete') return { fields: null };
  if (row && !row.fields) return refuse('deleted', `This ${nounOf(rules)} was deleted.`);
  // Creating a row that exists merges into it: two phones may give the same thing the same id.
  if (row?.fields) return judgeFields(rules, change.fields, row.fields);
  if (change.action === 'update') return refuse('missing', `This ${nounOf(rules)} was not found.`);
  return judgeNewRow(rules, change, surroundings);
}
