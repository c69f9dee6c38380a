import { setTimeout } from 'node:timers/promises';
import { fakeModule, fitPart, phone } from '../phone';

const CHOOSING_MS = 100;

/** A picture is its upright size, and its file holds that as JSON. `damaged` cannot be decoded. */
type Picture = { width: number; height: number; label?: string } | 'damaged';

declare module '../phone' {
  interface Phone {
    photos: {
      cameraAllowed: boolean;
      /** What the system camera gives; null cancels. */
      shot: Picture | null;
      /** What the owner picks, past any limit as some Android pickers allow; none cancels. */
      picked: Picture[];
      /** What a file made from a picture holds. */
      inspect(bytes: Uint8Array): { width: number; height: number; label?: string; format?: string; compress?: number };
    };
  }
}

async function pickerResult(pictures: Picture[]): Promise<object> {
  // The app renders while the owner chooses.
  await setTimeout(CHOOSING_MS);
  const assets = pictures.map((picture) => ({
    uri: phone.disk.addToCache('picked.jpg', picture === 'damaged' ? 'not an image' : JSON.stringify(picture)),
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

fitPart('photos', () => ({
  cameraAllowed: true,
  shot: { width: 4032, height: 3024 },
  picked: [],
  inspect: (bytes) => JSON.parse(Buffer.from(bytes).toString()),
}));

fakeModule('expo-image-picker', {
  requestCameraPermissionsAsync: async () => ({ granted: phone.photos.cameraAllowed }),
  launchCameraAsync: async () => pickerResult(phone.photos.shot ? [phone.photos.shot] : []),
  launchImageLibraryAsync: async () => pickerResult(phone.photos.picked),
});

function manipulate(uri: string, { maxWidth = Infinity, maxHeight = Infinity } = {}): object {
  return {
    release() {},
    async renderAsync() {
      const source = phone.photos.inspect(phone.disk.read(uri));
      const scale = Math.min(1, maxWidth / source.width, maxHeight / source.height);
      const size = { width: Math.round(source.width * scale), height: Math.round(source.height * scale) };
      return {
        release() {},
        saveAsync: async (options: object) => ({
          ...size,
          uri: phone.disk.addToCache('saved.jpg', JSON.stringify({ ...source, ...size, ...options })),
        }),
      };
    },
  };
}

fakeModule('expo-image-manipulator', { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } });
