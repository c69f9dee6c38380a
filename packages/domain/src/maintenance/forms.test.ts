import { describe, expect, it } from 'vitest';
import { intervalFormSchema, recordFormSchema } from './forms.ts';
import { serviceTypeNamed } from './service-types.ts';

const typed = { date: '2026-03-01', odometer: '30,100', serviceTypes: ['oil_change'], performedBy: '', notes: '' };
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
    [{ date: '' }, 'date: Choose the date.'],
    [{ date: '2026-03-02' }, 'date: Choose today or an earlier date.'],
    [{ costCents: 'free' }, 'costCents: Enter an amount, such as 64.99.'],
    [{ costCents: '-5' }, 'costCents: Enter an amount, such as 64.99.'],
    [{ costCents: '1000000' }, 'costCents: Enter a cost under $1,000,000.'],
    [{ serviceTypes: [] }, 'serviceTypes: Choose at least one service.'],
    [{ notes: 'x'.repeat(1001) }, 'notes: Use 1,000 characters or fewer.'],
  ])('refuses bad input %#', (more, complaint) => expect(complaints(parseRecord(more))).toEqual([complaint]));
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
