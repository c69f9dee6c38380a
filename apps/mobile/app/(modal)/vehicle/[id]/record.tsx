export { RecordScreen as default } from '@/features/maintenance';
