import type { OwnedVehicle } from '@/shared/queries';
import type { StatusLine } from '@/shared/status-line';
import { useSavedManuals } from './queries';

export function useManualStatus(vehicle: OwnedVehicle): StatusLine | undefined {
  const manuals = useSavedManuals(vehicle.id).data;
  if (manuals === undefined) return undefined;
  if (manuals?.length === 0) return { text: 'None yet' };
  const downloaded = manuals?.filter(({ localPath }) => localPath).length;
  return { text: downloaded ? `${downloaded} downloaded` : 'Read or download' };
}
