export { BookServiceScreen as default } from '@/features/bookings';
