export { discardNotSynced, listNotSynced, retryNotSynced, type NotSyncedItem } from './not-synced.ts';
export * from './sync-progress.ts';
