export { IntervalScreen as default } from '@/features/maintenance';
