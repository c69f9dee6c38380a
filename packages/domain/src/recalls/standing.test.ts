import { expect, it } from 'vitest';
import { recallStanding } from './standing.ts';

const recall = (more) => ({ status: 'open', match: 'vin', doNotDrive: false, parkOutside: false, ...more });
const standing = (recalls, more) =>
  recallStanding({ checked: true, dataAsOf: '2026-03-01', recalls, ...more }, '2026-03-08');

it('is clear only when checked, with nothing open and nothing that may apply', () => {
  expect(standing([]).isClear).toBe(true);
  expect(standing([recall({ status: 'remedied' })]).isClear).toBe(true);
  expect(standing([], { checked: false }).isClear).toBe(false);
  expect(standing([recall({ match: 'model' })]).isClear).toBe(false);
  expect(standing([recall({ status: 'remedy_not_available' })])).toMatchObject({ isClear: false, open: [{}] });
});

it('warns of do-not-drive before park-outside, and of neither once remedied', () => {
  const [parked, grounded] = [recall({ parkOutside: true }), recall({ doNotDrive: true, match: 'model' })];
  expect(standing([parked, grounded]).warning).toBe(grounded);
  expect(standing([parked, { ...grounded, status: 'remedied' }]).warning).toBe(parked);
});

it('calls the data old after seven days', () => {
  expect(standing([]).isDataOld).toBe(false);
  expect(standing([], { dataAsOf: '2026-02-28' }).isDataOld).toBe(true);
});
