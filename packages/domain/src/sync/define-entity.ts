import type { z } from 'zod';

/** All that sync knows about one kind of row. */
export interface EntityRules<Schema extends z.ZodObject = z.ZodObject, Field extends string = string> {
  /** What the owner calls such a row. */
  label: string;
  parent: string | null;
  /** A field added after a release needs a default, which is how rows stored before it gain the field. */
  schema: Schema;
  /** The fields that only the server sets. The owner may write all the others. */
  serverFields?: Field[];
  /** Fields that only make sense together: a change to one carries all. */
  together?: Field[][];
  /** Only an online call makes such a row. */
  createdOnline?: true;
  /** The owner can neither edit nor delete such a row, except by deleting its parent. */
  isReadOnly?(fields: z.output<Schema>): boolean;
  /** The row describes a photo, whose bytes travel through the file queue. */
  hasFile?: true;
  maxPerParent: number;
}

export function defineEntity<Schema extends z.ZodObject>(
  rules: EntityRules<Schema, keyof Schema['shape'] & string>,
): EntityRules<Schema> {
  return rules;
}
