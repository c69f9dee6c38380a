import { phone } from '@/testing/phone';
import { copyText, pasteText } from './clipboard';

test('a copy says whether it worked', async () => {
  expect(await copyText('first')).toBe(true);
  phone.clipboard.refuses = true;
  expect(await copyText('second')).toBe(false);
  expect(await pasteText()).toBe('first');
});
