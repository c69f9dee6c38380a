import { describe, expect, it } from 'vitest';
import { addDays } from '../basics/calendar-day.ts';
import { odometerDoubt, odometerDoubts, readingDoubt } from './odometer-doubts.ts';

const TODAY = '2027-01-10';
const at = (date, odometer, more = {}) => ({ id: `${date} ${odometer}`, date, odometer, odometerUnit: 'mi', ...more });
const car = (...known) => ({ known, unit: 'mi', modelYear: 2016, today: TODAY });
const kindOf = (entry, ...known) => odometerDoubt(entry, car(...known))?.kind ?? null;
const latest = at(TODAY, 96_450);

it.each([
  [30_700, '2026-03-01', null],
  [30_701, '2026-03-01', 'high'],
  [32_700, '2026-03-11', null],
  [32_701, '2026-03-11', 'high'],
  [30_100, '2026-02-28', null],
  [29_650, '2026-03-01', null],
  [20_000, '2025-06-01', null],
  [29_000, '2026-06-01', 'low'],
])('at 29,700 on 1 March 2026, %i on %s raises the doubt %s', (figure, day, kind) => {
  expect(kindOf(at(day, figure), at('2026-03-01', 29_700))).toBe(kind);
});

it.each([
  [
    at('2020-05-04', 97_200),
    'Is 97,200 mi on May 4, 2020 right? That is 750 mi more than the 96,450 mi of Jan 10, 2027, though it is earlier.',
  ],
  [at(TODAY, 9_650), 'Is 9,650 mi right? That is 86,800 mi lower than the latest reading, 96,450 mi.'],
  [
    at('2027-01-03', 9_650),
    'Is 9,650 mi on Jan 3, 2027 right? That is 86,800 mi lower than the 96,450 mi of Jan 10, 2027, which is far for so short a time.',
  ],
  [at('2006-05-04', 40_000), 'Is May 4, 2006 right? That is before this 2016 vehicle was built.'],
  [
    at('2016-05-04', 90_000),
    'Is 90,000 mi on May 4, 2016 right? That is unusually far for a 2016 vehicle by May 4, 2016.',
  ],
])('at 96,450 today, says what is doubtful about %j', (entry, words) => {
  const { question, reason } = odometerDoubt(entry, car(latest));
  expect(`${question} ${reason}`).toBe(words);
});

it('asks once about a vehicle that is driven hard', () => {
  expect(kindOf(at(TODAY, 600_000))).toBe('highForAge');
  expect(kindOf(at(TODAY, 600_000), at('2026-12-01', 595_000))).toBeNull();
});

it('compares across units', () => {
  expect(kindOf(at(TODAY, 155_300, { odometerUnit: 'km' }), latest)).toBeNull();
  expect(kindOf(at(TODAY, 96_500, { odometerUnit: 'km' }), latest)).toBe('low');
});

it('judges an edit without the entry that it replaces', () => {
  expect(kindOf(at(TODAY, 9_650, { id: latest.id }), latest)).toBeNull();
});

describe('an estimate', () => {
  it('is never asked about, and has no say', () => {
    const guess = at(TODAY, 9_000, { estimatedOdometer: 9_000 });
    expect([kindOf(guess, latest), kindOf(latest, guess)]).toEqual([null, null]);
    expect(kindOf(at('2006-01-01', 500, { estimatedDate: '2006-01-01' }), latest)).toBeNull();
  });

  it("leaves the owner's own half to be checked", () => {
    expect(kindOf(at('2006-01-01', 0, { estimatedOdometer: 0 }), latest)).toBe('beforeModelYear');
    expect(kindOf(at(TODAY, 930_000, { estimatedDate: TODAY }), latest)).toBe('high');
  });

  it('of the day in a month may be any of its days', () => {
    const december = at('2026-12-01', 96_000, { monthOnlyDate: '2026-12-01' });
    expect(kindOf(december, at('2026-12-15', 95_000), latest)).toBeNull();
  });
});

describe('a typo in the history', () => {
  it.each([297_000, 2_970])('of %i raises no doubt about right entries, and hides no new typo', (typo) => {
    const known = [at('2026-10-01', 29_000), at('2026-11-01', typo)];
    for (const right of [at('2026-10-20', 29_400), at('2026-11-05', 29_800), at(TODAY, 31_000)]) {
      expect(kindOf(right, ...known)).toBeNull();
    }
    expect(kindOf(at(TODAY, 390_000), ...known)).toBe('high');
  });

  it('has no say once overridden', () => {
    const typo = at('2026-11-01', 297_000);
    const lower = at('2026-10-01', 29_000, { overrides: [typo] });
    expect(kindOf(at(TODAY, 298_000), typo, lower)).toBe('high');
  });
});

describe('a batch', () => {
  const rows = Array.from({ length: 5_000 }, (_, row) => at(addDays('2016-01-01', row >> 1), row * 15));

  it('names only its typos', () => {
    const typos = [at('2018-03-01', 237_000), at('2020-03-01', 4_560)];
    expect([...odometerDoubts([...rows, ...typos], car(latest)).keys()]).toEqual(typos);
  });

  it('cannot outvote what is known', () => {
    const tooHigh = [98_000, 99_000, 100_000, 101_000].map((figure, month) => at(`2026-0${month + 1}-01`, figure));
    expect(odometerDoubts(tooHigh, car(latest)).size).toBe(4);
  });
});

it('asks about any reading below the odometer', () => {
  const current = { value: 96_450, unit: 'mi', date: TODAY };
  expect(readingDoubt(at(TODAY, 96_449), current, car(latest)).kind).toBe('low');
  expect(readingDoubt(at(TODAY, 96_500), current, car(latest))).toBeNull();
});
