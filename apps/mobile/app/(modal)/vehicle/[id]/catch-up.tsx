export { CatchUpScreen as default } from '@/features/maintenance';
