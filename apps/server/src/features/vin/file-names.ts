import { z } from 'zod';
import { remember } from '../../remember.ts';
import { EVERY_MODEL, exactModelKey, findMake, modelsOf } from './names.ts';

/** The columns of a row that is for some years of one model, or of every model of a make. */
export interface ModelRow {
  generation: number;
  /** As the maker profile spells it. */
  make: string;
  /** An `exactModelKey`. */
  model: string;
  firstYear: number;
  lastYear: number;
  /** The row's place in its file, which is the order that owners see. */
  line: number;
}

export type WithMake<Cells extends z.ZodRawShape> = z.ZodObject<{ make: z.ZodType<string, string> } & Cells>;

/** A cell of an operator's file that gives the make as `makes` spells it. */
export function makeCell(makes: readonly string[]): z.ZodType<string, string> {
  return z
    .string()
    .transform((name) => findMake(name, makes))
    .pipe(z.string(`Write one of: ${makes.join(', ')}.`));
}

const modelKeysOf = remember((make) => new Set(modelsOf(make).map(({ model }) => exactModelKey(make, model))));

/** Whether the VIN data has the model that a file names. If not, the name may be misspelled. */
export function isKnownModel(make: string, model: string): boolean {
  const key = exactModelKey(make, model);
  return key === EVERY_MODEL || modelKeysOf(make).has(key);
}
