export { GarageScreen } from './screens/GarageScreen';
export { HubScreen } from './screens/HubScreen';
