export { DealerFinder } from './components/DealerFinder';
export { DealersBackground, useDealerStatus, usePreferredDealer, type PreferredDealer } from './preferred';
export { DealersTabScreen, FindDealerScreen } from './screens/LocatorScreen';
