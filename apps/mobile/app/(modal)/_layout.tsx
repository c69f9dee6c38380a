export { AccountGroupLayout as default } from '@/features/shell';
