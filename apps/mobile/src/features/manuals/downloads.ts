import type { OpenAccount } from '@companion/client';
import type { Manual } from '@companion/domain';
import { showToast } from '@companion/ui';
import { createStore, type StoreApi } from 'zustand';
import { startDraft } from '@/device/large-files';
import { fetchPart } from './fetch-part';
import { fileNameOf, namePrefix } from './saved-manuals';

const PART_BYTES = 512 * 1024;
const DRAFT_ENDING = '.part';

export type Download =
  { state: 'running'; doneBytes: number; cancel: () => void } | { state: 'failed'; error: unknown };

type Downloads = StoreApi<Record<string, Download | undefined>>;

const byAccount = new WeakMap<OpenAccount, Downloads>();

/** By file name. It lives outside the screen, so a download goes on when the owner leaves. */
export function downloadsOf(account: OpenAccount): Downloads {
  const downloads = byAccount.get(account) ?? createStore(() => ({}));
  byAccount.set(account, downloads);
  return downloads;
}

/** Stops waiting as soon as the signal is aborted. A call of the API cannot itself be stopped. */
function unlessAborted<Result>(signal: AbortSignal, work: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const stop = (): void => reject(new Error('Cancelled.'));
    if (signal.aborted) return stop();
    signal.addEventListener('abort', stop);
    void work()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', stop));
  });
}

function noRoom(): never {
  throw new Error('It could not be saved on this phone. Free some space, then try again.');
}

async function save(
  account: OpenAccount,
  manual: Manual,
  signal: AbortSignal,
  onProgress: (doneBytes: number) => void,
): Promise<void> {
  const { api, store } = account;
  const name = fileNameOf(manual);
  try {
    const draft = await startDraft(account, name + DRAFT_ENDING);
    for (let offset = 0; offset < manual.sizeBytes; offset += PART_BYTES) {
      const bytes = await unlessAborted(signal, () => fetchPart(api, manual, offset, PART_BYTES));
      // A deleted vehicle's files are cleared away once, so no more may be written.
      if (!(await store.get('vehicle', manual.vehicleId))) return;
      await draft.append(bytes).catch(noRoom);
      onProgress(offset + bytes.length);
    }
    // The details come first, so that no file is ever without them.
    await store.keep(manual.vehicleId, name, manual);
    await draft.saveAs(name);
    store.announce(['files']);
    showToast(`${manual.title} is on this phone`);
  } finally {
    await store.files.remove(name + DRAFT_ENDING);
  }
}

/** It never fails: the outcome shows in `downloadsOf`. */
export async function download(account: OpenAccount, manual: Manual): Promise<void> {
  const downloads = downloadsOf(account);
  const name = fileNameOf(manual);
  if (downloads.getState()[name]?.state === 'running') return;
  const stopper = new AbortController();
  const report = (next: Download | undefined): void => downloads.setState({ [name]: next });
  const progress = (doneBytes: number): void => report({ state: 'running', doneBytes, cancel: () => stopper.abort() });
  progress(0);
  try {
    await save(account, manual, stopper.signal, progress);
    report(undefined);
  } catch (error) {
    report(stopper.signal.aborted ? undefined : { state: 'failed', error });
  }
}

/** Clears what a killed app left behind. */
export async function removeAbandonedDrafts(account: OpenAccount, vehicleId: string): Promise<void> {
  const { files } = account.store;
  for (const name of await files.list()) {
    if (!name.startsWith(namePrefix(vehicleId)) || !name.endsWith(DRAFT_ENDING)) continue;
    const owner = downloadsOf(account).getState()[name.slice(0, -DRAFT_ENDING.length)];
    if (owner?.state !== 'running') await files.remove(name);
  }
}
