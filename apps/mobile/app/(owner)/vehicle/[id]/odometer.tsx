export { OdometerScreen as default } from '@/features/vehicles';
