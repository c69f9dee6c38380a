import { z } from 'zod';
import type { EntityRules } from './define-entity.ts';
import type { FieldValues } from './endpoints.ts';
import { bareSchema, isGroup, withEdit } from './field-paths.ts';

const MOST_MEMBERS_MENDED = 60;

/** Undefined when nothing can be made of the value. */
function readTolerantly(schema: z.ZodType, value: unknown): unknown {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  const bare = bareSchema(schema);
  if (bare instanceof z.ZodObject && isGroup(value)) {
    const parts = Object.entries<z.ZodType>(bare.shape).map(([key, part]) => [key, readTolerantly(part, value[key])]);
    if (parts.every(([, part]) => part !== undefined)) return Object.fromEntries(parts);
  } else if (bare instanceof z.ZodArray && Array.isArray(value) && value.length <= MOST_MEMBERS_MENDED) {
    const members = value.map((member) => readTolerantly(bare.element as z.ZodType, member));
    return members.filter((member) => member !== undefined);
  } else if (!Array.isArray(value) && error.issues.every(({ code }) => code === 'too_big')) {
    return value;
  }
  return schema.safeParse(undefined).data;
}

/**
 * A stored row as this release understands it, though a later one may have written it. A value past today's limit
 * stands, and any other unknown value reads as its field's default. Null when such a field has no default.
 */
export function readFields<Schema extends z.ZodObject>(
  { schema }: EntityRules<Schema>,
  stored: unknown,
): z.output<Schema> | null {
  return (readTolerantly(schema, stored) ?? null) as z.output<Schema> | null;
}

/** All that is stored, and whatever reading adds to it: defaults, and ids for list members. */
export function filledIn(stored: unknown, read: unknown): unknown {
  if (isGroup(stored) && isGroup(read)) {
    const parts = Object.entries(read).map(([key, part]) => [key, filledIn(stored[key], part)]);
    return { ...stored, ...Object.fromEntries(parts) };
  }
  if (Array.isArray(stored) && Array.isArray(read) && stored.length === read.length) {
    return stored.map((member, at) => filledIn(member, read[at]));
  }
  return stored === undefined ? read : stored;
}

/** Edits a stored row, and keeps at every depth what this release does not understand. */
export function editStored(rules: EntityRules, stored: FieldValues, edit: FieldValues): FieldValues {
  return withEdit(rules, filledIn(stored, readFields(rules, stored)) as FieldValues, edit);
}

function holdsMore(stored: unknown, read: unknown): boolean {
  if (typeof stored !== 'object' || stored === null) return Boolean(stored) && read === undefined;
  return Object.entries(stored).some(([key, part]) => holdsMore(part, (read as FieldValues | undefined)?.[key]));
}

/** Whether a copy made by this release would have all that the row holds. */
export function isKnownInFull(rules: EntityRules | undefined, stored: FieldValues): boolean {
  const read = rules?.schema.safeParse(stored).data;
  return read !== undefined && !holdsMore(stored, read);
}
