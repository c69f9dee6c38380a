import { z } from 'zod';
import type { EntityRules } from './define-entity.ts';
import type { FieldValues } from './endpoints.ts';
import { isGroup, schemaBelow, stepsOf, valueAt } from './field-paths.ts';

type Format<Value> = (value: Value, row: FieldValues) => string;

const wordings = new WeakMap<z.ZodType, { label: string | null; format?: Format<never> }>();

/** Says what the owner calls a field, and how its value reads where the text itself would not do. */
export function labelled<Schema extends z.ZodType>(
  label: string | null,
  schema: Schema,
  format?: Format<NonNullable<z.output<Schema>>>,
): Schema {
  const field = schema.clone();
  wordings.set(field, { label, format });
  return field;
}

/** For what the app fills in for its own use, or shows as part of another field. */
export function unshown<Schema extends z.ZodType>(schema: Schema): Schema {
  return labelled(null, schema);
}

/** The format of a value that is a plain word, such as a status. */
export function capitalized(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Null for an unshown field, and undefined for one that says nothing. */
export function labelOf(field: z.ZodType): string | null | undefined {
  return wordings.get(field)?.label;
}

export interface FieldInWords {
  label: string;
  value: string;
}

interface Place {
  schema: z.ZodType | undefined;
  labels: string[];
  format?: Format<never>;
  isMember?: boolean;
}

function placeBelow(place: Place, step: string): Place {
  const schema = schemaBelow(place.schema, step);
  const wording = schema && wordings.get(schema);
  // A list's label stands for each of its members.
  if (!wording) return { schema, labels: place.labels, isMember: true };
  const { label, format } = wording;
  return label === null ? { schema: undefined, labels: [] } : { schema, labels: [...place.labels, label], format };
}

function inWords(place: Place, value: unknown, row: FieldValues): FieldInWords[] {
  if (!place.schema || value === undefined) return [];
  const line = (text: string): FieldInWords[] => [{ label: place.labels.join(': '), value: text }];
  if (value === null || value === '') return line('');
  if (place.format) return line(place.format(value as never, row));
  if (Array.isArray(value)) return value.flatMap((member) => inWords(placeBelow(place, ''), member, row));
  if (isGroup(value)) return Object.entries(value).flatMap(([key, part]) => inWords(placeBelow(place, key), part, row));
  return line(typeof value === 'boolean' ? (value ? 'Yes' : 'No') : String(value));
}

/** A row's filled fields in the owner's words, so that whatever was typed can be read and copied. */
export function rowInWords(rules: EntityRules, fields: FieldValues): FieldInWords[] {
  return inWords({ schema: rules.schema, labels: [] }, fields, fields).filter(({ value }) => value);
}

/** The same for an edit, in which emptying a field counts too. `row` names the person that a value is about. */
export function editInWords(rules: EntityRules, edit: FieldValues, row?: FieldValues): FieldInWords[] {
  return Object.entries(edit).flatMap(([path, value]) => {
    const steps = stepsOf(path);
    const list = steps.slice(0, -1).reduce(placeBelow, { schema: rules.schema, labels: [] });
    const place = placeBelow(list, steps.at(-1) ?? '');
    if (!place.schema) return [];
    const label = place.labels.join(': ');
    if (place.isMember && list.format) {
      return [
        { label, value: `${value === null ? 'Removed' : 'Added'} ${list.format(steps.slice(-1) as never, edit)}` },
      ];
    }
    if (value === null || value === '') return [{ label, value: place.isMember ? 'Removed' : 'Cleared' }];
    const member = list.isMember ? valueAt(row, steps.slice(0, -1)) : undefined;
    const whose = isGroup(member) && member.name && member.name !== value ? ` (${member.name})` : '';
    const filled = inWords(place, value, edit).filter((field) => field.value);
    return filled.map((field) => ({ ...field, label: field.label + whose }));
  });
}
