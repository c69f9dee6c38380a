export const UNKNOWN_MODELS = 'The VIN data has no model for these names:';

/** Prints nothing for an empty list. */
export function printList(heading: string, names: string[]): void {
  if (names.length > 0) console.log([heading, ...names].join('\n  '));
}
