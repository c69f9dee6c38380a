import { z } from 'zod';

/** A cell that gives null when it is blank. Add `.default(null)` if its column may be absent too. */
export function optionalCell<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export const yesNoCell = z.stringbool({
  truthy: ['true', 'yes', 'y', 't', '1'],
  falsy: ['false', 'no', 'n', 'f', '0'],
  error: 'Write true or false.',
});
