import { LocalStore } from '@companion/client';
import { afterEach, jest } from '@jest/globals';

interface HeldReads {
  release(): void;
}

const held: HeldReads[] = [];

afterEach(() => held.splice(0).forEach(({ release }) => release()));

/** Keeps one entity's lists, or every device value, loading, to see what a screen says meanwhile. */
export function holdReads(...[method, entity]: ['list', string] | ['kept']): HeldReads {
  const read = LocalStore.prototype[method] as (...input: unknown[]) => Promise<never>;
  let letThrough: () => void;
  const released = new Promise<void>((resolve) => (letThrough = resolve));
  const spy = jest.spyOn(LocalStore.prototype, method);
  spy.mockImplementation(async function (this: LocalStore, ...input: unknown[]) {
    if (entity === undefined || input[0] === entity) await released;
    return read.apply(this, input);
  });
  const reads = {
    release(): void {
      spy.mockRestore();
      letThrough();
    },
  };
  held.push(reads);
  return reads;
}
