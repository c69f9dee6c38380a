export { OpenGroupLayout as default } from '@/features/shell';
