import { phone } from '@/testing/phone';
import { pickDocument } from './documents';

const LIMIT = 2 ** 19;

test('cancelling gives null', async () => {
  expect(await pickDocument(LIMIT)).toBeNull();
});

test('a file of exactly the limit is read, and its copy deleted', async () => {
  phone.filePicker.file = { name: 'my history.csv', content: new Uint8Array(LIMIT).fill(7) };
  const { name, bytes } = await pickDocument(LIMIT);
  expect([name, bytes.length, bytes.at(-1)]).toEqual(['my history.csv', LIMIT, 7]);
  expect(phone.disk.fileUris()).toEqual([]);
});

test('one byte more is refused, naming the file and the limit', async () => {
  phone.filePicker.file = { name: 'video.mov', content: new Uint8Array(LIMIT + 1) };
  await expect(pickDocument(LIMIT)).rejects.toThrow('video.mov is too large. Choose a file of up to 0.5 MB.');
  expect(phone.disk.fileUris()).toEqual([]);
});
