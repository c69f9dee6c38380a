import { join } from 'node:path';
import { REFERENCE_DIR } from '../../folders.ts';

export const EXTRACT_PATH = join(REFERENCE_DIR, 'vpic.sqlite');

/** vPIC's numbers for what a pattern says. */
export const ELEMENT = {
  model: 28,
  series: 34,
  trim: 38,
  body: 5,
  cylinders: 9,
  liters: 13,
  fuel: 24,
  secondFuel: 66,
} as const;

/** The last year of a schema that is still in force. */
export const OPEN_ENDED = 9999;
