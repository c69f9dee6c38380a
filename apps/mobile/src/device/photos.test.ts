import { phone } from '@/testing/phone';
import { accountFiles, accountFileUri } from './files';
import { pickPhotos, preparePhoto, scaledPhoto, takePhoto } from './photos';

const SMALL = { width: 800, height: 600 };

test('a denied camera is told apart from a cancelled one', async () => {
  phone.photos.shot = null;
  expect(await takePhoto()).toEqual({ outcome: 'cancelled' });
  phone.photos.cameraAllowed = false;
  expect(await takePhoto()).toEqual({ outcome: 'denied' });
  expect(await pickPhotos(5)).toEqual({ outcome: 'cancelled' });
});

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
])('%i by %i becomes a %i by %i JPEG at 80%%, and no file is left', async (across, down, width, height) => {
  phone.photos.shot = { width: across, height: down };
  const photo = await preparePhoto((await takePhoto()).uris[0]);
  expect(photo).toMatchObject({ width, height });
  expect(phone.photos.inspect(photo.bytes)).toEqual({ width, height, format: 'jpeg', compress: 0.8 });
  expect(phone.disk.fileUris()).toEqual([]);
});

test('photos past the limit are counted and their copies deleted', async () => {
  phone.photos.picked = Array(5).fill(SMALL);
  const choice = await pickPhotos(2);
  expect(choice.leftOut).toBe(3);
  expect(choice.uris).toHaveLength(2);
  expect(phone.disk.fileUris()).toEqual(choice.uris);
});

test('an unreadable picture says so and harms no other', async () => {
  phone.photos.picked = [SMALL, 'damaged', SMALL];
  const results = await Promise.allSettled((await pickPhotos(20)).uris.map(preparePhoto));
  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(results[1].reason.message).toContain("couldn't be read");
  expect(phone.disk.fileUris()).toEqual([]);
});

test('a full disk is not blamed on the picture, which stays for another try', async () => {
  const [uri] = (await takePhoto()).uris;
  phone.disk.full = true;
  await expect(preparePhoto(uri)).rejects.toThrow('No space left');
  phone.disk.full = false;
  expect(await preparePhoto(uri)).toMatchObject({ width: 2048 });
});

test('a stored photo gives a smaller data URI, and is never deleted', async () => {
  await accountFiles('a').write('photo', (await preparePhoto((await takePhoto()).uris[0])).bytes);
  const uri = await accountFileUri('a', 'photo');
  const [prefix, base64] = (await scaledPhoto(uri, 400)).dataUri.split(',');
  expect(prefix).toBe('data:image/jpeg;base64');
  expect(phone.photos.inspect(Buffer.from(base64, 'base64'))).toMatchObject({ width: 400, height: 300 });
  await preparePhoto(uri);
  expect(phone.disk.fileUris()).toEqual([uri]);
});
