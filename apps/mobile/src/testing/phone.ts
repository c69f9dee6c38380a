import { jest } from '@jest/globals';
import path from 'node:path';

/**
 * The simulated phone under the real adapters. Each file in `parts/` is loaded before every test file: it calls
 * `fitPart` for its controls, fakes its native module, and adds itself to this interface.
 */
export interface Phone {
  /** Ends the app as the system would. Connections and listeners go; what is stored stays. */
  killApp(): void;
}

interface Part {
  reset(): void;
  onKill?(): void;
}

const parts: Part[] = [];

export const phone = { killApp: () => parts.forEach((part) => part.onKill?.()) } as Phone;

/** `create` gives `phone[name]` afresh for each test. `onKill` drops whatever ends with the app's process. */
export function fitPart<Name extends keyof Phone>(name: Name, create: () => Phone[Name], onKill?: () => void): void {
  const reset = (): void => {
    phone[name] = create();
  };
  reset();
  parts.push({ reset, onKill });
}

export function resetPhone(): void {
  phone.killApp();
  parts.forEach((part) => part.reset());
}

/** Every importer gets these same exports, even after `jest.resetModules()`. */
export function fakeModule(name: string, exports: object): void {
  const fake = { __esModule: true, ...exports };
  jest.doMock(name, () => fake);
}

/** For faking only the native side of a package, so that its own JavaScript runs. */
export function packageFile(name: string, file: string): string {
  return path.join(path.dirname(require.resolve(`${name}/package.json`)), file);
}

/** A native event source, in the shape of React Native's subscriptions. */
export function eventSource<Event>(): {
  listeners: Set<(event: Event) => void>;
  subscribe(listener: (event: Event) => void): { remove(): void };
  emit(event: Event): void;
} {
  const listeners = new Set<(event: Event) => void>();
  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}
