export { OdometerLine, ReadingsLink } from './components/OdometerLine';
export { OdometerSheet } from './components/OdometerSheet';
export { useSetAside } from './odometer-queries';
export { saveVehicleEdit, useDeleteVehicle } from './queries';
export { EditVehicleScreen } from './screens/EditVehicleScreen';
export { OdometerScreen } from './screens/OdometerScreen';
export { ReadingScreen } from './screens/ReadingScreen';
