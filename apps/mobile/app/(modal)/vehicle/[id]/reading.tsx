export { ReadingScreen as default } from '@/features/vehicles';
