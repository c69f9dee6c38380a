export { OdometerSheet } from './components/OdometerSheet';
export { useDeleteVehicle } from './queries';
export { EditVehicleScreen } from './screens/EditVehicleScreen';
