import { isDeepStrictEqual } from 'node:util';
import {
  changedFields,
  partsOf,
  pathsDownTo,
  pickFields,
  readFields,
  stepsOf,
  valueAt,
  withCompanionFields,
  withEdit,
  type EntityRules,
  type FieldValues,
  type RowChange,
} from '@companion/domain';
import { readStamps } from './stamps.ts';

// A change may give a whole group or list: a create does, and so do callers that send no paths. It cannot say which
// parts its sender meant to change.

/** A create that meets its own row, as when it is sent again after a restore, has nothing to say with its defaults. */
function withoutDefaults(rules: EntityRules, fields: FieldValues): FieldValues {
  const isDefault = (name: string): boolean =>
    Object.hasOwn(rules.schema.shape, name) &&
    isDeepStrictEqual(fields[name], rules.schema.shape[name].safeParse(undefined).data);
  const given = Object.keys(fields).filter((name) => !isDefault(name));
  const kept = new Set(withCompanionFields(rules, given));
  return Object.fromEntries(Object.entries(fields).filter(([name]) => kept.has(name)));
}

/** The paths below the named fields that an edit has set one by one. */
function setApartBelow(stamps: string | undefined, names: string[]): string[] {
  const paths = Object.keys(readStamps(stamps).byPath);
  return paths.filter((path) => names.some((name) => path.startsWith(`${name}/`)));
}

/** For a row that has changed since the sender last saw it: a blank or an absence erases nothing that was set apart. */
export function sparingUnseen(
  rules: EntityRules,
  { action, fields: given }: RowChange,
  row: { fields: FieldValues; stamps?: string },
): FieldValues {
  const fields = action === 'create' ? withoutDefaults(rules, given) : given;
  const wholes = Object.keys(rules.schema.shape).filter(
    (name) => Object.hasOwn(fields, name) && rules.schema.shape[name].safeParse(fields[name]).success,
  );
  const setApart = setApartBelow(row.stamps, wholes);
  const before = setApart.length > 0 && readFields(rules, row.fields);
  if (!before) return fields;
  const wanted = withEdit(rules, before, pickFields(fields, wholes));
  const complete = readFields(rules, wanted) ?? wanted;
  const touched = new Set(setApart.flatMap(pathsDownTo));
  const erased = Object.entries(changedFields(complete, before)).filter(([path, value]) => {
    const isSetApart = touched.has(path) || pathsDownTo(path).some((above) => setApart.includes(above));
    return isSetApart && value !== null && !valueAt(complete, stepsOf(path));
  });
  const spared = withEdit(rules, complete, Object.fromEntries(erased));
  const mended = wholes.filter((name) => partsOf(before[name]) && touched.has(name));
  return { ...fields, ...pickFields(spared, mended) };
}

/** What an edit stamps: its own paths, and those set apart below them whose values it has changed. */
export function pathsSetBy(edit: FieldValues, row: { fields: unknown; stamps?: string }, after: FieldValues): string[] {
  const paths = Object.keys(edit);
  const names = paths.filter((path) => !path.includes('/') && partsOf(edit[path]));
  const textAt = (fields: unknown, path: string): string => JSON.stringify(valueAt(fields, stepsOf(path)));
  const below = names.length > 0 ? setApartBelow(row.stamps, names) : [];
  return [...paths, ...below.filter((path) => textAt(row.fields, path) !== textAt(after, path))];
}
