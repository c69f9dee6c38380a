/** A browser has no such gesture. There, the owner taps the sync sign. */
export const pullToRefresh = undefined;
