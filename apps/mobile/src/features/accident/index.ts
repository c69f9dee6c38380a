export { UnattachedReports } from './components/ReportRows';
export { AccidentBackground, useAccidentStatus } from './queries';
export { AccidentScreen } from './screens/AccidentScreen';
export { ReportsScreen } from './screens/ReportsScreen';
