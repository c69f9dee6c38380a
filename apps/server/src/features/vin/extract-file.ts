import { fileURLToPath } from 'node:url';

export const EXTRACT_PATH = fileURLToPath(new URL('../../../reference/vpic.sqlite', import.meta.url));

/** vPIC's numbers for what a pattern says. */
export const ELEMENT = { model: 28, series: 34, trim: 38 } as const;

/** The last year of a schema that is still in force. */
export const OPEN_ENDED = 9999;
