export { ImportScreen as default } from '@/features/history-files';
