export { MoveOffer } from './components/MoveOffer';
export { DriverScreen } from './screens/DriverScreen';
export { SettingsScreen } from './screens/SettingsScreen';
