export { DetailsScreen as default } from '@/features/vehicle-details';
