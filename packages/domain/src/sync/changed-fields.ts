/** The fields of `after` that differ from `before`. A form saves only these, so it cannot undo another phone's edit. */
export function changedFields<Values extends object>(before: object, after: Values): Partial<Values> {
  const earlier = new Map(Object.entries(before));
  const changed = Object.entries(after).filter(
    ([name, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(earlier.get(name)),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
