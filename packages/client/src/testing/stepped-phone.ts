import type { Api } from '../api/api.ts';
import { LocalStore } from '../store/local-store.ts';
import { exchangeRows } from '../sync/exchange-rows.ts';
import { moveFiles } from '../sync/move-files.ts';
import type { MemoryDevice } from './memory-device.ts';

export interface SteppedPhone {
  store: LocalStore;
  exchangeRows(api: Api): Promise<void>;
  moveFiles(api: Api): Promise<void>;
}

/** The real store and sync with nothing in the background, so that a test decides the order of every message. */
export function steppedPhone(accountId: string, device: MemoryDevice): SteppedPhone {
  const store = new LocalStore(accountId, device);
  return { store, exchangeRows: (api) => exchangeRows(api, store), moveFiles: (api) => moveFiles(api, store) };
}
