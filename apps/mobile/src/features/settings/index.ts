export { DriverScreen } from './screens/DriverScreen';
export { SettingsScreen } from './screens/SettingsScreen';
