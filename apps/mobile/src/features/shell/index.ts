export { CrashScreen } from './screens/CrashScreen';
export { AccountGroupLayout, OpenGroupLayout } from './screens/group-layouts';
export { RootLayout } from './screens/RootLayout';
export { TabBarLayout } from './screens/TabBarLayout';
export { UnknownAddressScreen } from './screens/UnknownAddressScreen';
