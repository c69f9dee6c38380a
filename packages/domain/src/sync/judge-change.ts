import { formatCount } from '../basics/distance.ts';
import type { EntityRules } from './define-entity.ts';
import type { FieldValues, Refusal, RefusalReason, RowChange, SyncedRow } from './endpoints.ts';
import { rulesOf } from './entities.ts';
import { labelOf } from './field-labels.ts';
import {
  fieldNameOf,
  missingMemberOf,
  pickFields,
  schemaBelow,
  stepsOf,
  withCompanionFields,
  withEdit,
} from './field-paths.ts';
import { filledIn, readFields } from './read-fields.ts';

const MAX_PATHS_PER_CHANGE = 200;

type KnownRow = Pick<SyncedRow, 'entity' | 'parentId' | 'fields'>;

export interface ChangeSurroundings {
  row: KnownRow | undefined;
  parent: KnownRow | undefined;
  /** Live rows of the same entity under the same parent. */
  siblingCount: number;
}

/** The row's fields after the change, null if it is now deleted, or why it is refused. */
export type Verdict = { fields: FieldValues | null; refusal?: undefined } | { refusal: Refusal };

function refuse(reason: RefusalReason, detail: string): Verdict {
  return { refusal: { reason, detail } };
}

function nounOf(rules: EntityRules | undefined): string {
  return rules?.label.toLowerCase() ?? 'item';
}

export function ownerMayWrite(rules: EntityRules, path: string): boolean {
  const isKnown = stepsOf(path).reduce(schemaBelow, rules.schema) !== undefined;
  return isKnown && !rules.serverFields?.includes(fieldNameOf(path));
}

/** The part of a row that its owner may send. */
export function writableFields({ entity, fields }: Pick<SyncedRow, 'entity' | 'fields'>): FieldValues {
  const rules = rulesOf(entity);
  return Object.fromEntries(Object.entries(fields ?? {}).filter(([name]) => rules && ownerMayWrite(rules, name)));
}

/** What is wrong with an edit, whatever values it holds. */
function faultInPaths(rules: EntityRules, paths: string[], isNewRow: boolean): string | undefined {
  if (paths.length > MAX_PATHS_PER_CHANGE) return 'This change has too many parts.';
  // Each path below a long list would cost as much as the list.
  if (paths.some((path) => path.includes('/') && paths.includes(fieldNameOf(path)))) {
    return 'This change sets a field both whole and in part.';
  }
  if (!paths.every((path) => ownerMayWrite(rules, path) && (!isNewRow || path === fieldNameOf(path)))) {
    return `Part of this ${nounOf(rules)} can't be changed from the app.`;
  }
  const isWhole = isNewRow || withCompanionFields(rules, paths).every((path) => paths.includes(path));
  return isWhole ? undefined : 'This change left out a value that goes with it.';
}

export function removedMemberRefusal(rules: EntityRules, path: string): Refusal {
  const list = labelOf(rules.schema.shape[fieldNameOf(path)]);
  return { reason: 'deleted', detail: `This ${list?.toLowerCase()} was removed on another device.` };
}

function judgeEdit(rules: EntityRules, edit: FieldValues, stored: FieldValues): Verdict {
  const before = readFields(rules, stored);
  if (!before) return refuse('invalid', `Update the app to change this ${nounOf(rules)}.`);
  const paths = Object.keys(edit);
  const edited = withEdit(rules, before, edit);
  if (edited.sha256 !== before.sha256 || edited.sizeBytes !== before.sizeBytes) {
    return refuse('invalid', "A photo can't be swapped. Add a new one instead.");
  }
  const orphan = paths.find((path) => missingMemberOf(rules, edited, path));
  if (orphan) return { refusal: removedMemberRefusal(rules, orphan) };
  const { data, error } = rules.schema.safeParse(edited);
  // A later release may allow more in a field, which is no fault of an edit to another.
  const touched = paths.map(fieldNameOf);
  const issue = error?.issues.find(({ code, path }) => code !== 'too_big' || touched.includes(String(path[0])));
  if (issue) return refuse('invalid', issue.message);
  const after = data ?? readFields(rules, edited) ?? edited;
  const fault = rules.faultInEdit?.(before, after);
  if (fault) return refuse('invalid', fault);
  const written = pickFields(after, paths);
  if (paths.some((path) => written[path] === null && edit[path] !== null)) return refuse('invalid', 'Not valid.');
  return { fields: withEdit(rules, filledIn(stored, before) as FieldValues, written) };
}

/** Merges by value and list member, so two phones' edits to different things both survive. */
export function judgeFields(rules: EntityRules, edit: FieldValues, stored: FieldValues | undefined): Verdict {
  const fault = faultInPaths(rules, Object.keys(edit), !stored);
  if (fault) return refuse('invalid', fault);
  if (stored) return judgeEdit(rules, edit, stored);
  const { data, error } = rules.schema.safeParse(edit);
  return data ? { fields: data } : refuse('invalid', error.issues[0]?.message ?? 'Not valid.');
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
