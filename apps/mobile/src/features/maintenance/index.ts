export { openAddedVehicle } from './catch-up';
export { MaintenanceBackground } from './components/MaintenanceBackground';
export { CatchUpScreen } from './screens/CatchUpScreen';
export { IntervalScreen } from './screens/IntervalScreen';
export { MaintenanceScreen } from './screens/MaintenanceScreen';
export { RecordScreen } from './screens/RecordScreen';
export { ServiceScreen } from './screens/ServiceScreen';
export { useMaintenanceStatus } from './status';
