import { z } from 'zod';
import { EVERY_MODEL, exactModelKey, findMake, modelsOf } from './names.ts';

/** A cell of an operator's file that gives the make as `makes` spells it. */
export function makeCell(makes: readonly string[]): z.ZodType<string, string> {
  return z
    .string()
    .transform((name) => findMake(name, makes))
    .pipe(z.string(`Write one of: ${makes.join(', ')}.`));
}

const knownKeys = new Map<string, Set<string>>();

/** Whether the VIN data has the model that a file names. If not, the name may be misspelled. */
export function isKnownModel(make: string, model: string): boolean {
  const keys =
    knownKeys.get(make) ?? new Set([EVERY_MODEL, ...modelsOf(make).map((known) => exactModelKey(make, known.model))]);
  knownKeys.set(make, keys);
  return keys.has(exactModelKey(make, model));
}
