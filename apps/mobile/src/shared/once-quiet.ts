import type { QueryClient } from '@tanstack/react-query';

const QUIET_MS = 50;
const LONGEST_WAIT_MS = 2_000;

/** Calls back once the screen has read its data and no further read has followed. Returns the way to cancel. */
export function onceQuiet(queries: QueryClient, then: () => void): () => void {
  let pause: ReturnType<typeof setTimeout> | undefined;
  const limit = setTimeout(finish, LONGEST_WAIT_MS);
  const stopListening = queries.getQueryCache().subscribe(waitAgain);

  function waitAgain(): void {
    clearTimeout(pause);
    if (queries.isFetching() === 0) pause = setTimeout(finish, QUIET_MS);
  }

  function cancel(): void {
    clearTimeout(pause);
    clearTimeout(limit);
    stopListening();
  }

  function finish(): void {
    cancel();
    then();
  }

  waitAgain();
  return cancel;
}
