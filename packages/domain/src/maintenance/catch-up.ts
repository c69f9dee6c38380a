import { addMonths, type CalendarDay } from '../basics/calendar-day.ts';
import type { KnownPast } from './estimates.ts';
import { completeMoment, type Remembered, type ServiceMoment } from './service-moment.ts';
import { MAX_RECORD_SERVICES } from './service-types.ts';

/** "In the last 3 months" counts from their start, which gives the earlier due date. */
const MONTHS_BACK = { lately: 3, yearAgo: 12 };

export type CatchUpAnswer = keyof typeof MONTHS_BACK | 'unknown' | Remembered;

const NOTHING: Remembered = { date: null, isMonthOnly: false, odometer: null };

export function momentOfAnswer(answer: CatchUpAnswer, past: KnownPast, today: CalendarDay): ServiceMoment | null {
  if (answer === 'unknown') return null;
  if (typeof answer === 'object') return completeMoment(answer, past);
  return completeMoment(NOTHING, past, addMonths(today, -MONTHS_BACK[answer]));
}

export type CatchUpRecord = ServiceMoment & { serviceTypes: string[] };

/** Services with the same answer share a record. */
export function catchUpRecords(moments: Iterable<[serviceType: string, ServiceMoment | null]>): CatchUpRecord[] {
  const records: CatchUpRecord[] = [];
  const filling = new Map<string, CatchUpRecord>();
  for (const [serviceType, moment] of moments) {
    if (!moment) continue;
    const key = JSON.stringify(moment);
    const shared = filling.get(key);
    if (shared && shared.serviceTypes.length < MAX_RECORD_SERVICES) shared.serviceTypes.push(serviceType);
    else {
      const record = { ...moment, serviceTypes: [serviceType] };
      filling.set(key, record);
      records.push(record);
    }
  }
  return records;
}
