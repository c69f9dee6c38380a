export { NotSyncedScreen as default } from '@/features/sync-status';
