export { DealersTabScreen as default } from '@/features/dealers';
