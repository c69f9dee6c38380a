export { DriverScreen as default } from '@/features/settings';
