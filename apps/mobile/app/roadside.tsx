export { RoadsideScreen as default } from '@/features/roadside';
