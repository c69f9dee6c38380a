export { RecallsBackground } from './components/RecallsBackground';
export { SafetyWarning } from './components/SafetyWarning';
export { bookingCaution, partsOf } from './copy';
export { useSavedRecalls } from './queries';
export { RecallsScreen } from './screens/RecallsScreen';
export { useRecallStatus } from './use-recall-status';
