export { AddVehicleScreen } from './screens/AddVehicleScreen';
