export { TabBarLayout as default } from '@/features/shell';
