export { ServiceScreen as default } from '@/features/maintenance';
