import type { Api } from '../api/api.ts';
import { CallFailure, isFailure } from '../api/call-failure.ts';
import type { DevicePorts } from '../ports.ts';
import { LocalStore } from '../store/local-store.ts';
import { exchangeRows } from '../sync/exchange-rows.ts';
import { moveFiles } from '../sync/move-files.ts';
import { RetryingTask } from '../sync/retrying-task.ts';

/** One account on this device. Its `api` only ever carries that account's token. */
export interface OpenAccount {
  id: string;
  api: Api;
  store: LocalStore;
  /** Syncs in the background. */
  requestSync(): void;
  /** Resolves once the outbox is sent and every newer row is here. */
  syncRows(): Promise<void>;
  /** For a call that makes a row on the server: it goes after the outbox, and its row is here when this resolves. */
  online<Result>(call: (api: Api) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function openAccount(id: string, api: Api, device: DevicePorts, hasToken: () => boolean): OpenAccount {
  const store = new LocalStore(id, device);
  const sweep = new RetryingTask(() => store.sweepFiles());
  const files = new RetryingTask(async () => {
    if (hasToken()) await moveFiles(api, store);
  });
  const rows = new RetryingTask(async () => {
    if (!hasToken()) return;
    await exchangeRows(api, store);
    files.request();
  });
  let hasSwept = false;
  store.onChange(({ topics, byOwner }) => {
    if (byOwner) rows.request();
    // The first sweep clears what a killed app left behind.
    if (topics.has('erased') || !hasSwept) sweep.request();
    hasSwept = true;
  });
  async function syncRows(): Promise<void> {
    // Behind a run that times out, a second would only double the owner's wait.
    await rows.running?.catch((error: unknown) => {
      if (isFailure(error, 'timeout')) throw error;
    });
    await rows.run();
  }
  return {
    id,
    api,
    store,
    requestSync: () => rows.request(),
    syncRows,
    async online(call) {
      await syncRows();
      const result = await call(api);
      await syncRows().catch((error: unknown) => {
        if (!isFailure(error, 'offline', 'timeout')) throw error;
        throw new CallFailure(
          error.kind,
          'The server has it, but the signal was lost before its answer came. Retrying is safe.',
        );
      });
      return result;
    },
    close() {
      for (const task of [rows, files, sweep]) task.stop();
      return store.close();
    },
  };
}
