export { DealerFinder } from './components/DealerFinder';
export { dealerName } from './copy';
export { DealersBackground, useDealerStatus, usePreferredDealer, type PreferredDealer } from './preferred';
export { DealersTabScreen, FindDealerScreen } from './screens/LocatorScreen';
