export { discardNotSynced, listNotSynced, retryNotSynced, updateOrHold, type NotSyncedItem } from './not-synced.ts';
export * from './sync-progress.ts';
