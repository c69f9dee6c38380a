import { describe, expect, it } from 'vitest';
import { drivingPace, forecastDay } from './forecast.ts';
import { generalSchedule } from './general-schedule.ts';
import { serviceReminders } from './reminders.ts';
import { scheduleRules } from './schedule-rules.ts';
import { groupSchedule, scheduleItem } from './schedule.ts';

const entry = (date, odometer, odometerUnit = 'mi') => ({ id: `${date} ${odometer}`, date, odometer, odometerUnit });

function item({
  done = null,
  at,
  today = '2026-03-02',
  unit = 'mi',
  type = 'oil_change',
  choices = [],
  addedAt = at,
  modelYear = 2016,
}) {
  const rule = scheduleRules(generalSchedule({}), choices, { odometerUnit: unit }).find(
    ({ serviceType }) => serviceType === type,
  );
  return scheduleItem(rule, done, {
    odometer: { value: at, unit, date: today },
    modelYear,
    added: { date: '2026-01-15', odometer: addedAt },
    today,
  });
}

const choice = (serviceType, more) => ({
  ...{ serviceType, intervalDistance: null, intervalUnit: 'mi', intervalMonths: null, enabled: true },
  ...more,
});

describe('the schedule formula', () => {
  it('counts both intervals from the last record', () => {
    const oil = item({ done: entry('2024-02-06', 6_540), at: 7_790, today: '2024-02-20' });
    expect(oil).toMatchObject({ dueOdometer: 11_540, dueDate: '2024-08-06', state: 'ok', usedShare: 0.25 });
  });

  it.each([
    ['2025-08-31', '2026-02-28'],
    ['2023-08-31', '2024-02-29'],
  ])('makes work done on %s due on %s', (date, dueDate) => {
    expect(item({ done: entry(date, 0), at: 0 }).dueDate).toBe(dueDate);
  });

  it.each([
    [29_499, '2026-03-02', 'ok', 'distance'],
    [29_500, '2026-03-02', 'due_soon', 'distance'],
    [29_999, '2026-03-02', 'due_soon', 'distance'],
    [30_000, '2026-03-02', 'overdue', 'distance'],
    [25_000, '2026-08-01', 'ok', 'time'],
    [25_000, '2026-08-02', 'due_soon', 'time'],
    [25_000, '2026-09-01', 'overdue', 'time'],
    [29_900, '2026-09-01', 'overdue', 'time'],
    [30_000, '2026-08-20', 'overdue', 'distance'],
    [29_400, '2026-08-02', 'due_soon', 'time'],
  ])('done on 1 March at 25,000 and now at %i on %s is %s, by %s', (at, today, state, leadingLimit) => {
    expect(item({ done: entry('2026-03-01', 25_000), at, today })).toMatchObject({ state, leadingLimit });
  });

  it.each([
    [45_000, 'ok'],
    [47_241, 'ok'],
    [47_242, 'due_soon'],
    [48_047, 'overdue'],
  ])('makes a km car done at 40,000 and now at %i %s', (at, state) => {
    const oil = item({ done: entry('2026-03-01', 40_000, 'km'), at, unit: 'km' });
    expect(oil).toMatchObject({ dueOdometer: 48_047, state });
  });

  it('takes an item with only a distance or only a time', () => {
    const done = entry('2016-03-01', 1_000);
    expect(item({ type: 'tire_rotation', done, at: 2_000 })).toMatchObject({ dueDate: null, state: 'ok' });
    const wipers = item({ type: 'wiper_blades', done: entry('2026-03-01', 1_000), at: 900_000 });
    expect(wipers).toMatchObject({ dueOdometer: null, dueDate: '2027-03-01', state: 'ok', leadingLimit: 'time' });
  });

  it('makes a used car with no record overdue, and tells its owner that it is not known', () => {
    const oil = item({ at: 96_000 });
    expect(oil).toMatchObject({ dueOdometer: 5_000, dueDate: '2026-07-15', state: 'overdue', standing: 'unknown' });
  });

  it.each([
    ['a new car', 2026, 200, 1_000, 'oil_change', '2026-03-02', 'ok'],
    ['a new car', 2026, 200, 4_700, 'oil_change', '2026-03-02', 'due_soon'],
    ['a new car', 2026, 200, 5_100, 'oil_change', '2026-03-02', 'overdue'],
    ['a new car', 2026, 200, 1_000, 'oil_change', '2026-07-15', 'overdue'],
    ["last year's model, unsold till now", 2025, 20, 20, 'wiper_blades', '2026-03-02', 'ok'],
    ["last year's model, driven", 2025, 8_000, 8_000, 'wiper_blades', '2026-03-02', 'unknown'],
    ["last year's model, driven", 2025, 8_000, 8_000, 'brake_fluid', '2026-03-02', 'ok'],
    ['an old car that is hardly driven', 2016, 200, 200, 'oil_change', '2026-03-02', 'unknown'],
    ['an old car that is hardly driven', 2016, 200, 5_100, 'oil_change', '2026-03-02', 'overdue'],
    ['a car that is younger than the interval', 2022, 40_000, 40_000, 'coolant', '2026-03-02', 'ok'],
    ['a car that has since outgrown the interval', 2022, 40_000, 40_000, 'coolant', '2026-12-15', 'unknown'],
    ['a used car', 2016, 96_000, 96_000, 'brake_fluid', '2026-03-02', 'unknown'],
    ['a used car', 2016, 96_000, 96_000, 'coolant', '2026-03-02', 'unknown'],
    ['a used car', 2016, 96_000, 96_000, 'spark_plugs', '2026-03-02', 'ok'],
    ['a used car', 2016, 96_000, 100_000, 'spark_plugs', '2026-03-02', 'overdue'],
    ['a used car', 2016, 96_000, 101_000, 'oil_change', '2026-03-02', 'overdue'],
    ['a used car', 2016, 96_000, 96_000, 'oil_change', '2026-07-15', 'overdue'],
  ])(
    'tells of %s of %i, added at %i and now at %i, that its %s on %s is %s',
    (_, modelYear, addedAt, at, type, today, standing) => {
      expect(item({ modelYear, addedAt, at, type, today }).standing).toBe(standing);
    },
  );

  it('puts an overdue item with no record before a recorded one that is only near', () => {
    const rotation = item({ type: 'tire_rotation', at: 7_600, addedAt: 10, modelYear: 2026 });
    const oil = item({ done: entry('2026-03-01', 3_000), at: 7_600 });
    expect(groupSchedule([oil, rotation]).attention).toEqual([rotation, oil]);
  });

  it("draws attention to a new car's first oil change, after whatever is overdue", () => {
    const wipers = item({ type: 'wiper_blades', done: entry('2025-01-01', 0), at: 4_700 });
    const oil = item({ at: 4_700, addedAt: 10, modelYear: 2026 });
    expect(groupSchedule([oil, wipers]).attention).toEqual([wipers, oil]);
  });

  it('puts a recorded item before one that is only assumed to be near', () => {
    const filter = item({ type: 'engine_air_filter', at: 29_700 });
    const oil = item({ done: entry('2026-03-01', 25_000), at: 29_700 });
    expect(groupSchedule([filter, oil]).attention).toEqual([oil, filter]);
  });

  it('lists what is not yet due by how soon it comes, not by how much of it is used', () => {
    const plugs = item({ type: 'spark_plugs', done: entry('2020-01-01', 0), at: 90_000 });
    const oil = item({ done: entry('2026-03-01', 89_000), at: 90_000 });
    expect(groupSchedule([plugs, oil]).later).toEqual([oil, plugs]);
  });
});

describe("the owner's choices", () => {
  const ruleFor = (type, choices, unit = 'mi') =>
    scheduleRules(generalSchedule({}), choices, { odometerUnit: unit }).find(({ serviceType }) => serviceType === type);

  it('replace an interval, in whatever unit they were made', () => {
    const every10000km = choice('oil_change', { intervalDistance: 10_000, intervalUnit: 'km' });
    expect(ruleFor('oil_change', [every10000km], 'km').interval).toEqual({ distance: 10_000, months: null });
    expect(ruleFor('oil_change', [every10000km]).interval).toEqual({ distance: 6_214, months: null });
  });

  it('switch an item off and keep its interval', () => {
    const off = ruleFor('oil_change', [choice('oil_change', { enabled: false })]);
    expect(off).toMatchObject({ enabled: false, interval: { distance: 5_000, months: 6 } });
  });

  it('add an item, which leaves again with its interval', () => {
    expect(ruleFor('Wax', [choice('Wax', { intervalMonths: 3 })]).templateInterval).toBeNull();
    expect(ruleFor('Wax', [choice('Wax')])).toBeUndefined();
  });
});

describe('the forecast', () => {
  const fortyADay = [entry('2026-01-01', 25_000), entry('2026-01-31', 26_200), entry('2026-03-02', 27_400)];
  const odometer = { value: 27_400, unit: 'mi', date: '2026-03-02' };
  const pace = drivingPace(fortyADay, odometer, '2026-03-02');

  it('names the day on which the distance runs out', () => {
    expect(forecastDay(item({ done: fortyADay[0], at: 27_400 }), pace)).toBe('2026-05-06');
  });

  it('is left out when the date comes first or the item is overdue', () => {
    expect(forecastDay(item({ done: entry('2025-10-01', 25_000), at: 27_400 }), pace)).toBeNull();
    expect(forecastDay(item({ done: entry('2026-01-01', 20_000), at: 27_400 }), pace)).toBeNull();
  });

  it('is not bent by one typo or by another unit', () => {
    const entries = [...fortyADay, entry('2026-01-11', 2_540), entry('2026-02-10', 42_809, 'km')];
    expect(drivingPace(entries, odometer, '2026-03-02').perDay).toBe(40);
  });

  it.each([
    ['two days', fortyADay.slice(1), '2026-03-02'],
    ['under a month', [entry('2026-02-01', 26_000), entry('2026-02-20', 27_000), fortyADay[2]], '2026-03-02'],
    ['a parked car', fortyADay.map(({ date }) => entry(date, 27_400)), '2026-03-02'],
    ['readings over a year old', fortyADay, '2027-03-03'],
  ])('needs more than %s', (_, entries, today) => expect(drivingPace(entries, odometer, today)).toBeNull());

  describe('and the reminders', () => {
    const days = (oil, usedPace, today = '2026-03-02') =>
      serviceReminders([oil], usedPace, 'mi', today).map(({ state, day, byForecast }) => [state, day, byForecast]);
    const oil = item({ done: fortyADay[0], at: 27_400 });

    it('come by date without a pace', () => {
      expect(days(oil, null)).toEqual([
        ['due_soon', '2026-06-01', false],
        ['overdue', '2026-07-01', false],
      ]);
    });

    it('come by forecast when that is sooner', () => {
      expect(days(oil, pace)).toEqual([
        ['due_soon', '2026-04-24', true],
        ['overdue', '2026-05-06', true],
      ]);
    });

    it('fall back on the date once the forecast has passed with no reading', () => {
      const later = item({ done: fortyADay[0], at: 27_400, today: '2026-06-10' });
      expect(days(later, pace, '2026-06-10')).toEqual([['overdue', '2026-07-01', false]]);
    });

    it('keep the one for today', () => {
      const dueToday = item({ done: fortyADay[0], at: 27_400, today: '2026-07-01' });
      expect(days(dueToday, null, '2026-07-01')).toEqual([['overdue', '2026-07-01', false]]);
    });

    it('follow up on what is overdue, every other Saturday', () => {
      const overdue = item({ at: 5_100, addedAt: 200, modelYear: 2026 });
      expect(days(overdue, null)).toEqual([['stillOverdue', '2026-03-07', false]]);
      expect(days(overdue, null, '2026-03-08')).toEqual([['stillOverdue', '2026-03-21', false]]);
    });

    it('come for an unknown item once a whole interval has passed under tracking', () => {
      expect(days(item({ at: 96_000 }), null).at(-1)).toEqual(['overdue', '2026-07-15', false]);
    });

    it('leave out what is switched off or near already', () => {
      expect(days({ ...oil, enabled: false }, pace)).toEqual([]);
      expect(days(item({ done: fortyADay[0], at: 29_700 }), null)).toEqual([['overdue', '2026-07-01', false]]);
    });
  });
});
