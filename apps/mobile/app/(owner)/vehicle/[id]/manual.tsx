export { ManualScreen as default } from '@/features/manuals';
