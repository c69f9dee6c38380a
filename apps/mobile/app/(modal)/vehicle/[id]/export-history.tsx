export { ExportScreen as default } from '@/features/history-files';
