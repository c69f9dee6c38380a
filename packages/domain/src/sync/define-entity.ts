import { z } from 'zod';
import { unshown } from './field-labels.ts';

/** All that sync knows about one kind of row. */
export interface EntityRules<Schema extends z.ZodObject = z.ZodObject, Field extends string = string> {
  /** What the owner calls such a row. */
  label: string;
  parent: string | null;
  /**
   * Each field is `labelled` or `unshown`. One added after a release needs a default, which is how rows stored before
   * it gain the field.
   */
  schema: Schema;
  /** The fields that only the server sets. The owner may write all the others. */
  serverFields?: Field[];
  /** Fields that only make sense whole and together: a change to any part of one carries all. */
  together?: Field[][];
  /** Only an online call makes such a row. */
  createdOnline?: true;
  /** The owner can neither edit nor delete such a row, except by deleting its parent. */
  isReadOnly?(fields: z.output<Schema>): boolean;
  /** Why the owner may not turn one sound row into the other. */
  faultInEdit?(before: z.output<Schema>, after: z.output<Schema>): string | undefined;
  /** What tells such a row from its siblings. Its id is derived from this, so two phones that make it end with one. */
  subjectOf?(fields: z.output<Schema>): string;
  maxPerParent: number;
}

export function defineEntity<Schema extends z.ZodObject>(
  rules: EntityRules<Schema, keyof Schema['shape'] & string>,
): EntityRules<Schema> {
  return rules;
}

const memberIdSchema = unshown(
  z
    .string()
    .regex(/^\w{0,16}$/)
    .default(''),
);

type Member<Shape extends z.ZodRawShape> = z.ZodObject<{ id: typeof memberIdSchema } & Shape>;

function hashOf(text: string): string {
  return [...text].reduce((hash, letter) => (Math.imul(hash, 31) + letter.charCodeAt(0)) >>> 0, 0).toString(36);
}

/** From its content and not its position, so that an edit can never land on another member. */
function withIds<Item extends object>(members: Item[]): Item[] {
  const taken = new Map<unknown, number>();
  return members.map((member) => {
    const given = 'id' in member && !taken.has(member.id) && member.id;
    const wanted = given || hashOf(Object.values(member).filter(Boolean).join());
    const earlier = taken.get(wanted) ?? 0;
    taken.set(wanted, earlier + 1);
    return { ...member, id: earlier > 0 ? `${wanted}_${earlier}` : wanted };
  });
}

/** A list whose members are added, edited and removed one by one. A member that has no id gets one alike everywhere. */
export function memberList<Shape extends z.ZodRawShape>(
  member: z.ZodObject<Shape>,
  most: number,
): z.ZodDefault<z.ZodArray<Member<Shape>>> {
  const listed = z.object({ id: memberIdSchema, ...member.shape }) as Member<Shape>;
  return z.array(listed).max(most, `There is room for ${most} at most.`).overwrite(withIds).default([]);
}
