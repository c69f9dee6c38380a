import { phone } from '@/testing/phone';
import { dial } from './dialer';

test.each([
  ['1-800-555-0199', 'tel:18005550199'],
  [' +1 (313) 555.0142', 'tel:+13135550142'],
  ['911', 'tel:911'],
  ['*21*5550142#', 'tel:215550142'],
])('%s is dialled as %s', async (number, link) => {
  expect(await dial(number)).toBe(true);
  expect(phone.dialer.dialled).toEqual([link]);
});

test('a device that cannot call says so without throwing', async () => {
  phone.dialer.canCall = false;
  expect(await dial('1-800-555-0199')).toBe(false);
});
