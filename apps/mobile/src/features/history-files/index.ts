export { ExportScreen } from './screens/ExportScreen';
export { ImportScreen } from './screens/ImportScreen';
