export { FindDealerScreen as default } from '@/features/dealers';
