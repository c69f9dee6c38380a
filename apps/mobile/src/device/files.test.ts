import { phone } from '@/testing/phone';
import { accountFiles, accountFileUri } from './files';

const bytes = (...values) => new Uint8Array(values);

test('files are written, replaced, listed and removed', async () => {
  const shelf = accountFiles('a');
  expect(await shelf.list()).toEqual([]);
  await Promise.all([shelf.write('one.jpg', bytes(1)), shelf.write('two.jpg', bytes(2))]);
  await shelf.write('one.jpg', bytes(1, 1));
  expect((await shelf.list()).sort()).toEqual(['one.jpg', 'two.jpg']);
  expect(phone.disk.read(await accountFileUri('a', 'one.jpg'))).toEqual(bytes(1, 1));

  await shelf.remove('one.jpg');
  await shelf.remove('one.jpg');
  expect(await shelf.read('one.jpg')).toBeNull();
  expect(await accountFileUri('a', 'one.jpg')).toBeNull();
  expect(await shelf.read('two.jpg')).toEqual(bytes(2));
});

test('a full disk keeps the old file and leaves no part of the new one', async () => {
  const shelf = accountFiles('a');
  await shelf.write('card.jpg', bytes(1, 2));
  phone.disk.full = true;
  await expect(shelf.write('card.jpg', bytes(3, 4, 5, 6))).rejects.toThrow('No space left');
  expect(await shelf.read('card.jpg')).toEqual(bytes(1, 2));
  expect(phone.disk.fileUris()).toHaveLength(1);
});

test("removing all of one account's files leaves another's", async () => {
  await accountFiles('a').write('photo', bytes(1));
  await accountFiles('ab').write('photo', bytes(2));
  await accountFiles('a').removeAll();
  expect(phone.disk.fileUris()).toEqual([await accountFileUri('ab', 'photo')]);
});

test.each(['../b/photo', '..', '', 'a/b', '%2e%2e', '.unfinished'])('the name "%s" is refused', async (name) => {
  await expect(accountFiles('a').write(name, bytes(1))).rejects.toThrow('cannot be used as a file name');
  await expect(accountFiles('a').remove(name)).rejects.toThrow('cannot be used as a file name');
});
