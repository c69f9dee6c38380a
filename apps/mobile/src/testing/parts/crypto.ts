import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { fakeModule, packageFile } from '../phone';

fakeModule(packageFile('expo-crypto', 'build/ExpoCrypto'), {
  default: {
    randomUUID,
    getRandomValues: (bytes: Uint8Array) => randomFillSync(bytes),
    digest: (algorithm: string, output: Uint8Array, bytes: Uint8Array) =>
      output.set(createHash(algorithm).update(bytes).digest()),
    digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: 'hex' | 'base64' }) =>
      createHash(algorithm).update(text).digest(encoding),
  },
});
