import { describe, expect, it } from 'vitest';
import { catchUpRecords, momentOfAnswer } from './catch-up.ts';
import { formatRecordDate, formatRecordMileage } from './estimates.ts';
import { completeMoment, rememberedOf, revisedMoment } from './service-moment.ts';

const today = '2026-03-01';
const entries = [
  { date: '2024-03-01', odometer: 76_000, odometerUnit: 'mi' },
  { date: today, odometer: 96_000, odometerUnit: 'mi' },
];
const past = { entries, unit: 'mi', modelYear: 2016 };
const given = (more) => ({ date: null, isMonthOnly: false, odometer: null, ...more });
const shown = (moment) => moment && `${formatRecordDate(moment)} · ${formatRecordMileage(moment, 'mi')}`;

it.each([
  [{ date: '2025-03-14', odometer: 86_412 }, 'Mar 14, 2025 · 86,412 mi'],
  [{ date: '2025-03-14' }, 'Mar 14, 2025 · about 86,300 mi'],
  [{ date: '2025-03-01', isMonthOnly: true }, 'Mar 2025 · about 86,000 mi'],
  [{ date: '2025-03-01', isMonthOnly: true, odometer: 86_412 }, 'Mar 2025 · 86,412 mi'],
  [{ odometer: 86_412 }, 'about Mar 2025 · 86,412 mi'],
  [{}, null],
])('%o is completed as %s, and opens as it was given', (known, expected) => {
  const moment = completeMoment(given(known), past);
  expect(shown(moment)).toBe(expected);
  if (moment) expect(rememberedOf(moment, 'mi')).toEqual(given(known));
});

describe('editing a record', () => {
  const dated = completeMoment(given({ date: '2025-03-14' }), past);
  const rough = momentOfAnswer('yearAgo', past, today);

  it('keeps its estimates while nothing changes, though the readings have', () => {
    const later = { ...past, entries: entries.slice(1) };
    for (const saved of [dated, rough]) expect(revisedMoment(saved, rememberedOf(saved, 'mi'), later)).toEqual(saved);
  });

  it.each([
    [dated, { date: '2025-09-01' }, 'Sep 1, 2025 · about 91,000 mi'],
    [dated, { date: '2025-03-14', odometer: 86_300 }, 'Mar 14, 2025 · 86,300 mi'],
    [dated, {}, null],
    [rough, { date: '2025-03-01' }, 'Mar 1, 2025 · about 86,000 mi'],
    [rough, { odometer: 90_000 }, 'about Mar 2025 · 90,000 mi'],
    [rough, { odometer: 81_500 }, 'about Sep 2024 · 81,500 mi'],
  ])('follows what is known now %#', (saved, known, expected) => {
    expect(shown(revisedMoment(saved, given(known), past))).toBe(expected);
  });

  it('leaves an exact figure in its own unit when only the date changes', () => {
    const saved = { ...dated, odometer: 140_001, odometerUnit: 'km', estimatedOdometer: null };
    const revised = revisedMoment(saved, { ...rememberedOf(saved, 'mi'), date: '2025-04-01' }, past);
    expect(revised).toMatchObject({ date: '2025-04-01', odometer: 140_001, odometerUnit: 'km' });
  });
});

describe('catching up', () => {
  const recordsOf = (answers) =>
    catchUpRecords(answers.map(([service, answer]) => [service, momentOfAnswer(answer, past, today)]));

  it('makes a record of each answer, from the early end of a rough one', () => {
    const answers = { a: 'lately', b: 'yearAgo', c: 'unknown', d: 'lately', e: given({ odometer: 80_000 }) };
    expect(recordsOf(Object.entries(answers)).map((record) => [record.serviceTypes, shown(record)])).toEqual([
      [['a', 'd'], 'about Dec 2025 · about 93,500 mi'],
      [['b'], 'about Mar 2025 · about 86,000 mi'],
      [['e'], 'about Jul 2024 · 80,000 mi'],
    ]);
  });

  it('starts another record when one is full', () => {
    const records = recordsOf(Array.from({ length: 31 }, (_, at) => [`Service ${at}`, 'lately']));
    expect(records.map(({ serviceTypes }) => serviceTypes.length)).toEqual([30, 1]);
  });
});
