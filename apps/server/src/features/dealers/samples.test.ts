import { expect, it } from 'vitest';
import { sampleDealers } from './samples.ts';

const STATES =
  'AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR ' +
  'PA PR RI SC SD TN TX UT VT VA WA WV WI WY';

const dealers = sampleDealers();

it('covers every state and Puerto Rico, certified repair included', () => {
  const served = dealers.filter((dealer) => dealer.certifiedRepair).map(({ address }) => address.slice(-8, -6));
  expect(STATES.split(' ').filter((state) => !served.includes(state))).toEqual([]);
});

it('marks each as a sample, with its own id and a number that reaches no one', () => {
  expect(dealers.filter(({ sample, phone }) => !sample || !/^800-555-01\d\d$/.test(phone))).toEqual([]);
  expect(new Set(dealers.map(({ id }) => id)).size).toBe(dealers.length);
  expect(dealers.map(({ id }) => id)).toContain('sample-021a');
});
