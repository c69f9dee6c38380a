export { RoadsideScreen } from './screens/RoadsideScreen';
