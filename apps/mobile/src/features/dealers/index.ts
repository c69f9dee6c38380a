export { DealersTabScreen } from './screens/DealersTabScreen';
