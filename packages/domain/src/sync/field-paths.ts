import { z } from 'zod';
import type { EntityRules } from './define-entity.ts';
import type { FieldValues } from './endpoints.ts';

// An edit is a map from paths to values. A path is a field's name, then a key or a list member for each level below
// it: `notes`, `police/badge`, `witnesses/3fa2c81d/phone`, `serviceTypes/oil_change`. Null at a member removes it.

/** Escaped as in a JSON Pointer, since an owner's own service name may hold a slash. */
export function pathOf(steps: string[]): string {
  return steps.map((step) => step.replaceAll('~', '~0').replaceAll('/', '~1')).join('/');
}

export function stepsOf(path: string): string[] {
  return path.split('/').map((step) => step.replaceAll('~1', '/').replaceAll('~0', '~'));
}

export function fieldNameOf(path: string): string {
  return path.split('/', 1)[0] ?? path;
}

export function isGroup(value: unknown): value is FieldValues {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A text is its own key in a list. */
function keyOf(member: unknown): unknown {
  return isGroup(member) ? member.id : member;
}

/** A group's values or a list's members, by key. Null for anything that only changes as a whole. */
export function partsOf(value: unknown): Map<string, unknown> | null {
  if (isGroup(value)) return new Map(Object.entries(value));
  if (!Array.isArray(value)) return null;
  const members = new Map(value.map((member) => [keyOf(member), member]));
  const areKeyed = [...members.keys()].every((key) => key && typeof key === 'string');
  return areKeyed ? (members as Map<string, unknown>) : null;
}

export function valueAt(fields: unknown, steps: string[]): unknown {
  return steps.reduce((value, step) => partsOf(value)?.get(step), fields);
}

function differences(before: unknown, after: unknown, steps: string[]): [string, unknown][] {
  if (after === undefined || JSON.stringify(before) === JSON.stringify(after)) return [];
  const [was, is] = [partsOf(before), partsOf(after)];
  if (!was || !is) return [[pathOf(steps), after]];
  const removed = Array.isArray(after) ? [...was.keys()].filter((key) => !is.has(key)) : [];
  return [
    ...removed.map((key): [string, unknown] => [pathOf([...steps, key]), null]),
    ...[...is].flatMap(([key, value]) => differences(was.get(key), value, [...steps, key])),
  ];
}

/**
 * The edit that turns `before` into `after`, down to each value and list member, so some of its keys may be paths.
 * A form saves only this, and so cannot undo another phone's edit.
 */
export function changedFields<Values extends object>(before: object, after: Values): Partial<Values> {
  return Object.fromEntries(differences(before, after, [])) as Partial<Values>;
}

function groupOf(rules: EntityRules, path: string): string[] | undefined {
  return rules.together?.find((group) => group.includes(fieldNameOf(path)));
}

/** The paths, with each that lies in a `together` group replaced by all of that group's fields. */
export function withCompanionFields(rules: EntityRules, paths: string[]): string[] {
  return [...new Set(paths.flatMap((path) => groupOf(rules, path) ?? path))];
}

export function pickFields(fields: FieldValues | null, paths: string[]): FieldValues {
  return Object.fromEntries(paths.map((path) => [path, valueAt(fields, stepsOf(path)) ?? null]));
}

/** Like `changedFields`, but as sync carries it: whatever belongs together comes whole. */
export function editBetween(rules: EntityRules, before: FieldValues, after: FieldValues): FieldValues {
  return pickFields(after, withCompanionFields(rules, Object.keys(changedFields(before, after))));
}

/** One edit with the effect of both. */
export function joinEdits<Value>(earlier: Record<string, Value>, later: Record<string, Value>): Record<string, Value> {
  const standing = Object.entries(earlier).filter(
    ([path]) => !pathsDownTo(path).some((it) => Object.hasOwn(later, it)),
  );
  return { ...Object.fromEntries(standing), ...later };
}

/** `a/b` gives `a` and `a/b`. */
export function pathsDownTo(path: string): string[] {
  return path.split('/').map((_, at, steps) => steps.slice(0, at + 1).join('/'));
}

/** Equal values count most. One that begins the other was caught while it was typed, and any other pair counts against. */
function likeness(one: FieldValues, other: FieldValues): number {
  const scores = Object.entries(one).map(([key, text]): number => {
    const known = Object.hasOwn(other, key) && other[key];
    if (!text || !known || typeof text !== 'string' || typeof known !== 'string') return 0;
    return text === known ? 3 : text.startsWith(known) || known.startsWith(text) ? 1 : -2;
  });
  return scores.reduce((sum, score) => sum + score, 0);
}

/** Gives each member that has no id that of the stored member which it most resembles, if any. */
export function withIdsOfAlike(stored: unknown, given: unknown): unknown {
  if (!Array.isArray(stored) || !Array.isArray(given)) return given;
  const free = new Set<FieldValues>(stored.filter(isGroup));
  for (const member of free) if (given.some((other) => keyOf(other) === member.id)) free.delete(member);
  const pairs = given.flatMap((member, at) =>
    isGroup(member) && !member.id ? [...free].map((known) => ({ at, known, score: likeness(member, known) })) : [],
  );
  const named = [...given];
  for (const { at, known } of pairs.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)) {
    if (!named[at].id && free.delete(known)) named[at] = { ...named[at], id: known.id };
  }
  return named;
}

/** A group or a member is set key by key, which keeps the keys that a later release added to it. */
function mergedInto(current: unknown, value: unknown): unknown {
  if (Array.isArray(current) && Array.isArray(value)) {
    const members = partsOf(current);
    const named = withIdsOfAlike(current, value) as unknown[];
    return named.map((member) => mergedInto(members?.get(keyOf(member) as string), member));
  }
  if (!isGroup(current) || !isGroup(value)) return value;
  const earlier = new Map(Object.entries(current));
  const given = Object.entries(value).map(([key, part]) => [key, mergedInto(earlier.get(key), part)]);
  return { ...current, ...Object.fromEntries(given) };
}

function setAt(current: unknown, [step, ...below]: string[], value: unknown): unknown {
  if (step === undefined) return mergedInto(current, value);
  const parts = partsOf(current);
  if (!parts || (below.length > 0 && !parts.has(step))) return current;
  const isList = Array.isArray(current);
  if (isList && below.length === 0 && value === null) parts.delete(step);
  else parts.set(step, setAt(parts.get(step), below, value));
  return isList ? [...parts.values()] : Object.fromEntries(parts);
}

/** What lies in a member that is no longer there is passed over. */
export function withEdit<Values extends object>(rules: EntityRules, fields: Values, edit: FieldValues): Values {
  let edited: unknown = fields;
  for (const [path, value] of Object.entries(edit)) {
    if (value === undefined) continue;
    const isSwapped = path === fieldNameOf(path) && groupOf(rules, path) !== undefined;
    edited = isSwapped ? { ...(edited as object), [path]: value } : setAt(edited, stepsOf(path), value);
  }
  return edited as Values;
}

/** Without the wrappers that give it a default or allow null. */
export function bareSchema(schema: z.ZodType): z.ZodType {
  return 'innerType' in schema.def ? bareSchema(schema.def.innerType as z.ZodType) : schema;
}

/** The schema one step below another, if there is one. */
export function schemaBelow(schema: z.ZodType | undefined, step: string): z.ZodType | undefined {
  const bare = schema && bareSchema(schema);
  if (bare instanceof z.ZodArray) return bare.element as z.ZodType;
  return bare instanceof z.ZodObject && Object.hasOwn(bare.shape, step) ? bare.shape[step] : undefined;
}

/** The path of the list member, with values of its own, that a path lies in or names. */
export function memberPathOf(rules: EntityRules, path: string): string | undefined {
  const steps = stepsOf(path);
  let schema: z.ZodType | undefined = rules.schema;
  for (const [at, step] of steps.entries()) {
    const isList = schema !== undefined && bareSchema(schema) instanceof z.ZodArray;
    schema = schemaBelow(schema, step);
    if (isList && schema instanceof z.ZodObject) return pathOf(steps.slice(0, at + 1));
  }
  return undefined;
}

/** The member that a path lies in, if the fields do not have it. */
export function missingMemberOf(rules: EntityRules, fields: unknown, path: string): string | undefined {
  const member = memberPathOf(rules, path);
  return member && member !== path && valueAt(fields, stepsOf(member)) === undefined ? member : undefined;
}
