import { sha256Hex } from './ids';

test('a hash keeps its leading zeros and covers only the bytes in view', async () => {
  const abc = new Uint8Array([0, 97, 98, 99, 0]).subarray(1, 4);
  expect(await sha256Hex(abc)).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});
