import type { OpenAccount } from '@companion/client';
import { File, FileMode } from 'expo-file-system';
import { plainFileName } from './file-name';
import { accountFileUri } from './files';
import type { ByteRange, FileDraft } from './large-files-types';

async function findFile(accountId: string, name: string): Promise<File> {
  const uri = await accountFileUri(accountId, name);
  if (!uri) throw new Error('The file is no longer on this phone.');
  return new File(uri);
}

/** The caller removes `draftName` if it does not save the draft. */
export async function startDraft({ id, store }: OpenAccount, draftName: string): Promise<FileDraft> {
  await store.files.write(draftName, new Uint8Array());
  const draft = await findFile(id, draftName);
  return {
    append: (bytes) => draft.write(bytes, { append: true }),
    saveAs: async (name) => draft.moveSync(new File(draft.parentDirectory, plainFileName(name)), { overwrite: true }),
  };
}

export async function readFilePart(accountId: string, name: string, part: ByteRange): Promise<Uint8Array> {
  const handle = (await findFile(accountId, name)).open(FileMode.ReadOnly);
  try {
    handle.offset = part.offset;
    return await handle.readBytes(part.length);
  } finally {
    handle.close();
  }
}
