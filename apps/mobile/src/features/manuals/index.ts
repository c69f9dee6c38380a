export { ManualScreen } from './screens/ManualScreen';
export { ManualsScreen } from './screens/ManualsScreen';
export { useManualStatus } from './use-manual-status';
