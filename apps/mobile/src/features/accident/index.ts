export { AccidentBackground } from './components/AccidentBackground';
export { UnattachedReports } from './components/ReportRows';
export { useAccidentStatus } from './queries';
export { AccidentScreen } from './screens/AccidentScreen';
export { ReportsScreen } from './screens/ReportsScreen';
