import { readSchedule, type LocalStore } from '@companion/client';
import { serviceReminders, serviceTypeLabel, type CalendarDay, type ServiceReminder } from '@companion/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { notificationPermission } from '@/device/notifications';
import type { NotificationPermission, PlannedNotification } from '@/device/notifications-types';
import type { OwnedVehicle } from '@/shared/queries';
import { listed } from '@/shared/wording';
import { describeDue } from './copy';

const TIME_OF_DAY = '09:00';

export const PERMISSION_KEY = ['notification permission'];

export function useReminderPermission(): UseQueryResult<NotificationPermission> {
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: notificationPermission, staleTime: Infinity });
}

export const reminderTargetSchema = z.object({ vehicleId: z.string(), serviceType: z.string() });

export type DayReminder = Omit<PlannedNotification, 'at'> & { day: CalendarDay };

const STATE_WORDS = { due_soon: 'due soon', overdue: 'due', stillOverdue: 'overdue' };

function noticeFor(vehicle: OwnedVehicle, first: ServiceReminder, others: ServiceReminder[]): DayReminder {
  const { item, state, day, byForecast } = first;
  const when = `${byForecast ? 'may be' : 'is'} ${STATE_WORDS[state]}`;
  const sentences = [
    item.atLatest ? 'It has had no record since you added the vehicle.' : `${describeDue(item)}.`,
    byForecast && 'This goes by your usual pace, so check the odometer.',
    others.length > 0 &&
      `Also needs attention: ${listed(others.map((other) => serviceTypeLabel(other.item.serviceType)))}.`,
  ];
  return {
    day,
    title: `${vehicle.nickname}: ${serviceTypeLabel(item.serviceType)} ${when}`,
    body: sentences.filter(Boolean).join(' '),
    data: { vehicleId: vehicle.id, serviceType: item.serviceType },
  };
}

/** One for a vehicle on any day, led by what is due. Null until the phone has all of the account's records. */
export async function readReminders(store: LocalStore, today: CalendarDay): Promise<DayReminder[] | null> {
  const notices: DayReminder[] = [];
  for (const vehicle of await store.list('vehicle')) {
    const schedule = await readSchedule(store, vehicle, today);
    if (!schedule) return null;
    const all = serviceReminders(schedule.items, schedule.pace, vehicle.odometerUnit, today);
    const dueFirst = [...all].sort((a, b) => Number(a.state === 'due_soon') - Number(b.state === 'due_soon'));
    for (const day of new Set(all.map((reminder) => reminder.day))) {
      const [first, ...others] = dueFirst.filter((reminder) => reminder.day === day);
      if (first) notices.push(noticeFor(vehicle, first, others));
    }
  }
  return notices;
}

/** In the morning, in the time zone that the phone is in now. */
export function atMorning({ day, ...notice }: DayReminder): PlannedNotification {
  return { ...notice, at: new Date(`${day}T${TIME_OF_DAY}`) };
}
