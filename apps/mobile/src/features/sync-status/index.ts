export { NotSyncedNotice, SyncSign } from './components/SyncSign';
export { UpdateNotice } from './components/UpdateNotice';
export { NotSyncedScreen } from './screens/NotSyncedScreen';
