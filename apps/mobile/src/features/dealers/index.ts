export { DealerFinder } from './components/DealerFinder';
export { DealersBackground } from './components/DealersBackground';
export { dealerName } from './copy';
export { useDealerStatus, usePreferredDealer, type PreferredDealer } from './preferred';
export { DealersTabScreen, FindDealerScreen } from './screens/LocatorScreen';
