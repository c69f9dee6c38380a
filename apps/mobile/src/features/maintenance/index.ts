export { MaintenanceBackground } from './components/MaintenanceBackground';
export { IntervalScreen } from './screens/IntervalScreen';
export { MaintenanceScreen } from './screens/MaintenanceScreen';
export { RecordScreen } from './screens/RecordScreen';
export { ServiceScreen } from './screens/ServiceScreen';
export { useMaintenanceStatus } from './status';
