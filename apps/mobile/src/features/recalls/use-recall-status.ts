import { recallStanding } from '@companion/domain';
import type { OwnedVehicle } from '@/shared/queries';
import type { StatusLine } from '@/shared/status-line';
import { useToday } from '@/shared/use-today';
import { recallLine } from './copy';
import { useSavedRecalls } from './queries';

export function useRecallStatus(vehicle: OwnedVehicle): StatusLine | undefined {
  const saved = useSavedRecalls(vehicle.id).data;
  const today = useToday();
  if (saved === null) return { text: 'Not checked yet', headline: 'Recalls not checked yet' };
  return saved && recallLine(saved, recallStanding(saved.value, today));
}
