import type { FileShelf } from '@companion/client';
import { Directory, File, Paths } from 'expo-file-system';
import { plainFileName } from './file-name';
import { newId } from './ids';
import { deleteIfPresent, discardSharedFiles } from './temporary-files';

let writesUnderWay = 0;

// Paths are worked out on each use, because iOS moves the app's container.
function folderOf(accountId: string): Directory {
  return new Directory(Paths.document, 'accounts', plainFileName(accountId));
}

function fileOf(accountId: string, name: string): File {
  return new File(folderOf(accountId), plainFileName(name));
}

/** A file gets its name only when it is whole. */
async function writeWhole(accountId: string, name: string, bytes: Uint8Array): Promise<void> {
  const destination = fileOf(accountId, name);
  const staging = new Directory(folderOf(accountId), '.unfinished');
  writesUnderWay += 1;
  try {
    staging.create({ intermediates: true, idempotent: true });
    const draft = new File(staging, newId());
    await draft.write(bytes);
    // Overwriting deletes and then renames; in one synchronous call, no reader meets the gap.
    draft.moveSync(destination, { overwrite: true });
  } finally {
    writesUnderWay -= 1;
    // This also clears what a killed app left behind.
    if (writesUnderWay === 0) deleteIfPresent(staging);
  }
}

export function accountFiles(accountId: string): FileShelf {
  return {
    write: (name, bytes) => writeWhole(accountId, name, bytes),
    async read(name) {
      const file = fileOf(accountId, name);
      return file.exists ? file.bytes() : null;
    },
    remove: async (name) => deleteIfPresent(fileOf(accountId, name)),
    async list() {
      const folder = folderOf(accountId);
      return folder.exists ? folder.list().flatMap((entry) => (entry instanceof File ? [entry.name] : [])) : [];
    },
    async removeAll() {
      deleteIfPresent(folderOf(accountId));
      // Exports hold the account's data too.
      discardSharedFiles();
    },
  };
}

/** An address for `<Image>`, or null when the file is not here. It holds for this run only, so never store it. */
export async function accountFileUri(accountId: string, name: string): Promise<string | null> {
  const file = fileOf(accountId, name);
  return file.exists ? file.uri : null;
}
