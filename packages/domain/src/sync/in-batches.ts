const ROWS_PER_STATEMENT = 500;

/** Splits a list so that each part fits in one SQL statement. */
export function inBatches<Item>(items: Item[]): Item[][] {
  const count = Math.ceil(items.length / ROWS_PER_STATEMENT);
  return Array.from({ length: count }, (_, at) => items.slice(at * ROWS_PER_STATEMENT, (at + 1) * ROWS_PER_STATEMENT));
}
