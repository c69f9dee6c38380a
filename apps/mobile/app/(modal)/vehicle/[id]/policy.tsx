export { PolicyFormScreen as default } from '@/features/insurance';
