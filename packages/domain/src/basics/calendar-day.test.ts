import { afterEach, expect, it, vi } from 'vitest';
import { addMonths, calendarDaySchema, daysBetween, formatDay, localDay } from './calendar-day.ts';

afterEach(() => vi.unstubAllEnvs());

it('ends on the last day of a shorter month', () => {
  expect(addMonths('2025-08-31', 6)).toBe('2026-02-28');
  expect(addMonths('2023-08-31', 6)).toBe('2024-02-29');
});

it.each(['Pacific/Honolulu', 'Pacific/Tongatapu', 'America/Detroit'])('keeps days as they are in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(localDay(new Date(2026, 8, 8, 23, 59))).toBe('2026-09-08');
  expect(localDay(new Date(2026, 8, 8, 0, 1))).toBe('2026-09-08');
  expect(formatDay('2026-09-08')).toBe('Sep 8, 2026');
  expect(daysBetween('2026-03-01', '2026-03-31')).toBe(30);
});

it('refuses a day that does not exist', () => {
  expect(calendarDaySchema.safeParse('2025-02-29').success).toBe(false);
});
