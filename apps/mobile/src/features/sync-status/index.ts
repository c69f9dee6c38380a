export { NotSyncedNotice, SyncSign } from './components/SyncSign';
export { NotSyncedScreen } from './screens/NotSyncedScreen';
