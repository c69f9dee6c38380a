export { RoadsideBackground } from './components/RoadsideBackground';
export { RoadsideScreen } from './screens/RoadsideScreen';
