export { AddVehicleScreen as default } from '@/features/add-vehicle';
