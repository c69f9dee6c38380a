import { expect, test } from '@jest/globals';
import { describeGap } from './copy';

test.each([
  [60, 'in 60 days'],
  [61, 'in 2 months'],
  [730, 'in 24 months'],
  [-2375, '6 years overdue'],
])('%i days left reads as "%s"', (daysLeft, words) => {
  expect(describeGap({ leadingLimit: 'time', daysLeft, distanceLeft: null, unit: 'mi' })).toBe(words);
});
