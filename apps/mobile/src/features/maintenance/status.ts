import { groupSchedule, serviceTypeLabel } from '@companion/domain';
import type { OwnedVehicle } from '@/shared/queries';
import type { StatusLine } from '@/shared/status-line';
import { describeGap, STATE_LOOKS } from './copy';
import { useSchedule } from './queries';

/** The next service, such as "Oil change in 300 mi". An item with no record yet is never called overdue here. */
export function useMaintenanceStatus(vehicle: OwnedVehicle): StatusLine | undefined {
  const schedule = useSchedule(vehicle).data;
  if (schedule === undefined) return undefined;
  if (schedule === null) return { text: 'Records on their way' };
  const { attention, later, unrecorded } = groupSchedule(schedule.items);
  // Until it passes its first interval a vehicle is new, and counting from zero is right.
  const isNew = unrecorded.every(({ state }) => state === 'ok');
  const [next] = [...attention, ...later, ...(isNew ? unrecorded : [])];
  if (!next) return { text: unrecorded.length > 0 ? 'Add your last service' : 'Nothing scheduled' };
  const text = `${serviceTypeLabel(next.serviceType)} ${describeGap(next)}`;
  if (next.state === 'ok') return { text };
  return {
    text,
    tone: STATE_LOOKS[next.state].tone,
    concern: next.state === 'overdue' ? 'overdue' : 'dueSoon',
    headline: attention.length > 1 ? `${text}, and ${attention.length - 1} more` : undefined,
  };
}
