import type { Api } from '../api/api.ts';
import { CallFailure, isFailure, timeoutFailure } from '../api/call-failure.ts';
import type { DevicePorts } from '../ports.ts';
import { LocalStore } from '../store/local-store.ts';
import { exchangeRows } from '../sync/exchange-rows.ts';
import { moveFiles } from '../sync/move-files.ts';
import { RetryingTask } from '../sync/retrying-task.ts';
import { Freshness } from './freshness.ts';

/** One account on this device. Its `api` only ever carries that account's token. */
export interface OpenAccount {
  id: string;
  api: Api;
  store: LocalStore;
  freshness: Freshness;
  /** Syncs in the background. */
  requestSync(): void;
  /** Resolves once the outbox is sent and every newer row is here. */
  syncRows(): Promise<void>;
  /** Like `syncRows` for an owner who is waiting: it fails with no sign-in, and gives up after `waitMs` if given. */
  pullNow(waitMs?: number): Promise<void>;
  /** For a call that makes a row on the server: it goes after the outbox, and its row is here when this resolves. */
  online<Result>(call: (api: Api) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** The work goes on after the wait ends. */
function within(waitMs: number, work: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timeoutFailure()), waitMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function openAccount(id: string, api: Api, device: DevicePorts, hasToken: () => boolean): OpenAccount {
  const store = new LocalStore(id, device);
  const sweep = new RetryingTask(() => store.sweepFiles());
  const files = new RetryingTask(async () => {
    if (hasToken()) await moveFiles(api, store);
  });
  // A run that nobody asked for only keeps the screens fresh.
  let isAskedFor = false;
  const rows = new RetryingTask(async () => {
    const isRoutine = !isAskedFor;
    if (!hasToken() || (isRoutine && !freshness.inFront)) return freshness.notePull(false);
    isAskedFor = false;
    try {
      await exchangeRows(api, store);
    } catch (error) {
      isAskedFor ||= !isRoutine;
      freshness.notePull(false);
      throw error;
    }
    freshness.notePull(true);
    if (!(isRoutine && files.isBackingOff)) files.request();
  });
  const freshness = new Freshness(() => {
    if (!rows.running) rows.request();
  }, device.now);
  function askForRun(): Promise<void> {
    isAskedFor = true;
    return rows.run();
  }
  const requestSync = (): void => void askForRun().catch(() => undefined);
  let hasSwept = false;
  store.onChange(({ topics, byOwner }) => {
    if (byOwner) requestSync();
    // The first sweep clears what a killed app left behind.
    if (topics.has('erased') || !hasSwept) sweep.request();
    hasSwept = true;
  });
  async function syncRows(): Promise<void> {
    // Behind a run that times out, a second would only double the owner's wait.
    await rows.running?.catch((error: unknown) => {
      if (isFailure(error, 'timeout')) throw error;
    });
    await askForRun();
  }
  return {
    id,
    api,
    store,
    freshness,
    requestSync,
    syncRows,
    async pullNow(waitMs) {
      await (waitMs === undefined ? syncRows() : within(waitMs, syncRows()));
      if (!hasToken()) throw new CallFailure('signedOut', 'Sign in to sync.');
    },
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
      freshness.setInFront(false);
      for (const task of [rows, files, sweep]) task.stop();
      return store.close();
    },
  };
}
