import { groupSchedule, serviceTypeLabel, type ScheduleItem } from '@companion/domain';
import type { OwnedVehicle } from '@/shared/queries';
import type { StatusLine } from '@/shared/status-line';
import { counted } from '@/shared/wording';
import { describeGap, STATE_LOOKS } from './copy';
import { useSchedule } from './queries';

/** The next service, such as "Oil change in 300 mi", and how many services nothing is known about. */
export function scheduleStatus(items: readonly ScheduleItem[]): StatusLine {
  const { attention, unknown, later } = groupSchedule(items);
  const [next] = [...attention, ...later];
  const service = next && `${serviceTypeLabel(next.serviceType)} ${describeGap(next)}`;
  const notKnown = unknown.length > 0 && `${counted(unknown.length, 'service')} not known`;
  const text = [service, notKnown].filter(Boolean).join(' · ') || 'Nothing scheduled';
  if (!next || next.standing === 'ok') return notKnown ? { text, concern: 'notKnown', headline: notKnown } : { text };
  const due = attention.length > 1 ? `${service}, and ${attention.length - 1} more` : service;
  return {
    text,
    tone: STATE_LOOKS[next.standing].tone,
    concern: next.standing === 'overdue' ? 'overdue' : 'dueSoon',
    headline: [due, notKnown].filter(Boolean).join(' · '),
  };
}

export function useMaintenanceStatus(vehicle: OwnedVehicle): StatusLine | undefined {
  const schedule = useSchedule(vehicle).data;
  if (schedule === undefined) return undefined;
  return schedule === null ? { text: 'Records on their way' } : scheduleStatus(schedule.items);
}
