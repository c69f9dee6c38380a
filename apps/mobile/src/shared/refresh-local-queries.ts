import type { Query, QueryClient } from '@tanstack/react-query';

/** Reads again whatever watches one of the topics. */
export function refreshLocalQueries(queries: QueryClient, topics: ReadonlySet<string>): void {
  const predicate = ({ meta }: Query): boolean =>
    (meta?.watch as string[] | undefined)?.some((topic) => topics.has(topic)) ?? false;
  // What no screen shows is dropped, so that a form never opens on old values.
  queries.removeQueries({ predicate: (query) => predicate(query) && query.getObserversCount() === 0 });
  // A first read that is still under way may have missed the change, and invalidating alone would let it stand.
  void queries.cancelQueries({ predicate });
  void queries.invalidateQueries({ predicate });
}
