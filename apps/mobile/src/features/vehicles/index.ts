export { OdometerSheet } from './components/OdometerSheet';
export { saveVehicleEdit, useDeleteVehicle } from './queries';
export { EditVehicleScreen } from './screens/EditVehicleScreen';
