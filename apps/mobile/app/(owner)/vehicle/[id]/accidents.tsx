export { ReportsScreen as default } from '@/features/accident';
