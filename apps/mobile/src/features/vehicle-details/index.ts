export { DetailChoices, PowertrainChoice } from './components/DetailChoices';
export { DetailsBackground } from './components/DetailsBackground';
export { DetailsRow } from './components/DetailsRow';
export { describeDetails } from './copy';
export { DetailsScreen } from './screens/DetailsScreen';
