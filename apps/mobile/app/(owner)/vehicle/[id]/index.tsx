export { HubScreen as default } from '@/features/garage';
