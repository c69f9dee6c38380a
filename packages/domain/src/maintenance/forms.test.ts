import { describe, expect, it } from 'vitest';
import { intervalFormSchema, recordFormSchema } from './forms.ts';
import { serviceTypeNamed } from './service-types.ts';

const when = { dateKind: 'day', date: '2026-03-01', month: '2025-06-01', odometer: '30,100' };
const typed = { ...when, serviceTypes: ['oil_change'], performedBy: '', notes: '' };
const parseRecord = (more) => recordFormSchema('2026-03-01').safeParse({ ...typed, costCents: '', ...more });
const complaints = ({ error }) => error.issues.map(({ path, message }) => `${path}: ${message}`);

describe('the record form', () => {
  it.each([
    ['15,65', 1565],
    ['15.65', 1565],
    ['$1,200.50', 120050],
    ['1 200,50', 120050],
    ['1,200', 120000],
    ['0', 0],
    [' ', null],
  ])('reads the cost "%s" as %s', (costCents, cents) => expect(parseRecord({ costCents }).data.costCents).toBe(cents));

  it.each([
    [{ date: '', odometer: ' ' }, 'odometer: Give the odometer or a date. One is enough.'],
    [{ dateKind: 'unknown', odometer: '' }, 'odometer: Give the odometer or a date. One is enough.'],
    [{ date: '', odometer: 'many' }, 'odometer: Enter a number from 0 to 999,999.'],
    [{ dateKind: 'month', month: '2026-04-01' }, 'month: Choose today or an earlier date.'],
    [{ date: '2026-03-02' }, 'date: Choose today or an earlier date.'],
    [{ costCents: 'free' }, 'costCents: Enter an amount, such as 64.99.'],
    [{ costCents: '-5' }, 'costCents: Enter an amount, such as 64.99.'],
    [{ costCents: '1000000' }, 'costCents: Enter a cost under $1,000,000.'],
    [{ serviceTypes: [] }, 'serviceTypes: Choose at least one service.'],
    [{ notes: 'x'.repeat(1001) }, 'notes: Use 1,000 characters or fewer.'],
  ])('refuses bad input %#', (more, complaint) => expect(complaints(parseRecord(more))).toEqual([complaint]));

  it('names every bad field at once', () => {
    expect(complaints(parseRecord({ date: '', odometer: '', serviceTypes: [] }))).toHaveLength(2);
  });

  it.each([
    [{ odometer: '' }, { date: '2026-03-01', isMonthOnly: false, odometer: null }],
    [{ dateKind: 'month' }, { date: '2025-06-01', isMonthOnly: true, odometer: 30_100 }],
    [
      { dateKind: 'month', month: '' },
      { date: null, isMonthOnly: false, odometer: 30_100 },
    ],
    [
      { dateKind: 'unknown', date: '2099-01-01' },
      { date: null, isMonthOnly: false, odometer: 30_100 },
    ],
  ])('takes only what is in view %#', (more, remembered) => {
    expect(parseRecord(more).data.remembered).toEqual(remembered);
  });
});

describe('the interval form', () => {
  it('takes either half alone', () => {
    expect(intervalFormSchema('mi').parse({ name: 'Wax', distance: '7,500', months: '' })).toMatchObject({
      distance: 7_500,
      months: null,
    });
    expect(intervalFormSchema('mi').parse({ name: 'Wax', distance: '', months: '6' })).toMatchObject({
      distance: null,
      months: 6,
    });
  });

  it.each([
    ['', '', 'distance: Enter a distance, a number of months, or both.'],
    [
      '500',
      '6',
      'distance: Use more than 500 mi. A service is due soon from 500 mi ahead, so it would never be on track.',
    ],
    ['', '1', 'months: Use 2 months or more. A service is due soon from 30 days ahead, so it would never be on track.'],
    ['', '1.5', 'months: Enter a whole number up to 360.'],
  ])('refuses "%s" and "%s"', (distance, months, complaint) => {
    expect(complaints(intervalFormSchema('mi').safeParse({ name: 'Wax', distance, months }))).toEqual([complaint]);
  });
});

it('takes a typed name for the service that already has it', () => {
  const named = (name) => serviceTypeNamed(name, ['Diff fluid']);
  expect([' OIL change', 'diff FLUID', ' Wax '].map(named)).toEqual(['oil_change', 'Diff fluid', 'Wax']);
});
