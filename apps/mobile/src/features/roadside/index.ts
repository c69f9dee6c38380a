export { RoadsideBackground } from './queries';
export { RoadsideScreen } from './screens/RoadsideScreen';
