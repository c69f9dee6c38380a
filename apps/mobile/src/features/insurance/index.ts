export { useInsuranceStatus } from './queries';
export { InsuranceScreen } from './screens/InsuranceScreen';
export { PolicyFormScreen } from './screens/PolicyFormScreen';
