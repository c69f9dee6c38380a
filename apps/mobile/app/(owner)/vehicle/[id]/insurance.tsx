export { InsuranceScreen as default } from '@/features/insurance';
