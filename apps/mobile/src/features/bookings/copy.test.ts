import { CANNED_DEALERS } from '@companion/client/testing';
import { expect, test } from '@jest/globals';
import { bookingLine, noteOnDelete } from './copy';

// 9:30 AM in Phoenix.
const now = new Date('2027-01-06T16:30:00Z');
const at = (hour, status = 'confirmed') => ({
  dealer: CANNED_DEALERS[0],
  status,
  slotStart: `2027-01-06T${hour}:00:00Z`,
});
// The zone is named only on a machine whose own differs.
const plain = (text) => text?.replaceAll(' MST', '');

test('the Hub names the next booking that stands, or else one that was declined', () => {
  const line = (...bookings) => plain(bookingLine(bookings, now).text);
  expect(line(at(15), at(18, 'declined'), at(19, 'requested'), at(20))).toBe('Requested · Wed, Jan 6 at 12 PM');
  expect(line(at(18, 'declined'))).toBe('Declined · Wed, Jan 6 at 11 AM');
  expect(line(at(15), at(18, 'cancelled'))).toBe('None upcoming');
});

test('deleting a vehicle says what will be cancelled, and whom to call about the rest', () => {
  expect(noteOnDelete([at(15), at(18, 'cancelled')], now, true)).toBeUndefined();
  expect(plain(noteOnDelete([at(17), at(18)], now, true))).toBe(
    'Its booking on Wed, Jan 6 at 11 AM will be cancelled. ' +
      "It's too late to cancel Wed, Jan 6 at 10 AM here: call Phoenix Motors at 800-555-0101.",
  );
  expect(noteOnDelete([at(18)], now, false)).toContain('if you are back online');
});
