import { addDays, scheduleItem } from '@companion/domain';
import { expect, test } from '@jest/globals';
import { CONCERNS } from '@/shared/status-line';
import { describeDue, describeGap } from './copy';
import { scheduleStatus } from './status';

const ADDED_ON = '2027-01-10';
const RULES = [
  { serviceType: 'oil_change', interval: { distance: 5_000, months: 6 }, enabled: true },
  { serviceType: 'tire_rotation', interval: { distance: 7_500, months: null }, enabled: true },
  { serviceType: 'brake_fluid', interval: { distance: null, months: 24 }, enabled: true },
];

function itemsOf({ modelYear, addedAt, at = addedAt, days = 0, oil = null }) {
  const today = addDays(ADDED_ON, days);
  const moment = {
    odometer: { value: at, unit: 'mi' },
    modelYear,
    added: { date: ADDED_ON, odometer: addedAt },
    today,
  };
  return RULES.map((rule, position) => scheduleItem(rule, position === 0 ? oil : null, moment));
}

const roughly = { date: '2026-12-01', odometer: 94_000, estimatedOdometer: 94_000, estimatedDate: '2026-12-01' };

test.each([
  [{ modelYear: 2027, addedAt: 10 }, 'Oil change in 4,990 mi', undefined],
  [{ modelYear: 2027, addedAt: 10, at: 4_700 }, 'Oil change in 300 mi', 'dueSoon'],
  [{ modelYear: 2027, addedAt: 10, at: 5_100 }, 'Oil change 100 mi overdue', 'overdue'],
  [{ modelYear: 2016, addedAt: 2_500 }, 'Tire rotation in 5,000 mi · 2 services not known', 'notKnown'],
  [{ modelYear: 2016, addedAt: 96_000 }, '3 services not known', 'notKnown'],
  [{ modelYear: 2016, addedAt: 96_000, at: 101_000 }, 'Oil change overdue · 2 services not known', 'overdue'],
  [
    { modelYear: 2016, addedAt: 96_000, oil: roughly },
    'Oil change in about 3,000 mi · 2 services not known',
    'notKnown',
  ],
])('the status of %j is "%s"', (car, text, concern) => {
  const status = scheduleStatus(itemsOf(car));
  expect([status.text, status.concern]).toEqual([text, concern]);
});

test('a limit is "about" after an estimate, and has no figure or date when nothing is known', () => {
  expect(itemsOf({ modelYear: 2016, addedAt: 96_000, oil: roughly }).map(describeDue)).toEqual([
    'Due at about 99,000 mi or about Jun 2027',
    ...Array(2).fill('It may be overdue already'),
  ]);
});

test('a used vehicle that is younger than an interval counts it from its model year', () => {
  const brakeFluid = itemsOf({ modelYear: 2026, addedAt: 12_000 })[2];
  expect([describeDue(brakeFluid), describeGap(brakeFluid)]).toEqual(['Due about Jan 2028', 'in about 12 months']);
});

test("more miles and days never calm the Garage's and the Hub's line", () => {
  const calmness = (car) => [...CONCERNS, undefined].indexOf(scheduleStatus(itemsOf(car)).concern);
  const starts = [2016, 2026, 2027].flatMap((modelYear) =>
    [10, 4_900, 7_000, 96_000].map((addedAt) => ({ modelYear, addedAt })),
  );
  for (const start of starts) {
    for (const oil of [null, { date: ADDED_ON, odometer: start.addedAt }]) {
      for (let step = 0; step < 100; step++) {
        const car = { ...start, oil, at: start.addedAt + (step % 10) * 900, days: Math.floor(step / 10) * 80 };
        const further = [calmness({ ...car, at: car.at + 900 }), calmness({ ...car, days: car.days + 80 })];
        expect(Math.max(...further)).toBeLessThanOrEqual(calmness(car));
      }
    }
  }
});
