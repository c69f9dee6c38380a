import type { OpenAccount } from '@companion/client';
import { accountFileUri } from './files';
import type { FileDraft } from './large-files';

/** IndexedDB cannot append, so the parts wait as blobs, which end with the page. */
export async function startDraft({ store }: OpenAccount, _draftName: string): Promise<FileDraft> {
  const parts: Blob[] = [];
  return {
    append: async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
    saveAs: async (name) => store.files.write(name, new Uint8Array(await new Blob(parts).arrayBuffer())),
  };
}

export async function readFilePart(
  accountId: string,
  name: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const uri = await accountFileUri(accountId, name);
  if (!uri) throw new Error('The file is no longer in this browser.');
  const part = await fetch(uri, { headers: { range: `bytes=${offset}-${offset + length - 1}` } });
  return new Uint8Array(await part.arrayBuffer());
}
