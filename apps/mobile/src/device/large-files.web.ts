import type { OpenAccount } from '@companion/client';
import { accountFileUri } from './files';
import type { ByteRange, FileDraft } from './large-files-types';

/** IndexedDB cannot append, so the parts wait as blobs, which end with the page. */
export async function startDraft({ store }: OpenAccount, _draftName: string): Promise<FileDraft> {
  const parts: Blob[] = [];
  return {
    append: async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
    saveAs: async (name) => store.files.write(name, new Uint8Array(await new Blob(parts).arrayBuffer())),
  };
}

export async function readFilePart(accountId: string, name: string, part: ByteRange): Promise<Uint8Array> {
  const uri = await accountFileUri(accountId, name);
  if (!uri) throw new Error('The file is no longer in this browser.');
  const reply = await fetch(uri, { headers: { range: `bytes=${part.offset}-${part.offset + part.length - 1}` } });
  return new Uint8Array(await reply.arrayBuffer());
}
