export { ManualsScreen as default } from '@/features/manuals';
