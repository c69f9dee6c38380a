export { MaintenanceScreen as default } from '@/features/maintenance';
