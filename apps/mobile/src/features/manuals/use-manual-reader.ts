import { CALL_TIMEOUT_MS, timeoutFailure } from '@companion/client';
import { useState } from 'react';
import { readFilePart } from '@/device/large-files';
import { useAccount } from '@/shared/app-state';
import { fetchPart } from './fetch-part';
import type { SavedManual } from './saved-manuals';

interface ManualReader {
  /** A part that fails waits for `retry`, so the owner keeps their place when the signal drops. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  error: unknown;
  retry: () => void;
}

/** A file's own time limit is far longer than someone will look at a blank page. */
function inTime<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timeoutFailure()), CALL_TIMEOUT_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Reads from the download if there is one, and otherwise from the server. */
export function useManualReader(manual: SavedManual): ManualReader {
  const account = useAccount();
  const [stalled, setStalled] = useState<{ error: unknown; resume: (read: ManualReader['read']) => void }[]>([]);

  function read(offset: number, length: number): Promise<Uint8Array> {
    const attempt = manual.localPath
      ? readFilePart(account.id, manual.localPath, { offset, length })
      : inTime(fetchPart(account.api, manual, offset, length));
    return attempt.catch(
      (error: unknown) =>
        new Promise((resolve) => {
          setStalled((others) => [...others, { error, resume: (again) => resolve(again(offset, length)) }]);
        }),
    );
  }

  function retry(): void {
    setStalled((parts) => parts.filter((part) => !stalled.includes(part)));
    for (const { resume } of stalled) resume(read);
  }

  return { read, error: stalled[0]?.error, retry };
}
