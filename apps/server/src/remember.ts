const MOST_REMEMBERED = 10_000;

/** Makes a pure function answer from memory, for the few values that a large file repeats on every row. */
export function remember<Result>(work: (text: string) => Result): (text: string) => Result {
  const known = new Map<string, Result>();
  return (text) => {
    if (known.has(text)) return known.get(text) as Result;
    if (known.size === MOST_REMEMBERED) known.clear();
    // Cloned, because a slice of a line would keep the file's whole chunk in memory.
    const key = structuredClone(text);
    const result = work(key);
    known.set(key, result);
    return result;
  };
}
