import { Directory, File, Paths } from 'expo-file-system';
import { newId } from './ids';

/** Android's share sheet closes before the other app has read the file, so a shared file has to stay a while. */
const SHARED_FILE_LIFE_MS = 60 * 60_000;

function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Deletes a copy that a picker or camera left in the cache. Any other file is left alone. */
export function discardTemporaryFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
}

/** Where to put a file that is about to be shared. Its name may hold the owner's own words. */
export function fileToShare(name: string): File {
  const shared = sharedFolder();
  for (const earlier of shared.exists ? shared.list() : []) {
    if (Date.now() - parseInt(earlier.name, 10) > SHARED_FILE_LIFE_MS) earlier.delete();
  }
  const folder = new Directory(shared, `${Date.now()}-${newId()}`);
  folder.create({ intermediates: true });
  const safeName = name.replace(/[^\p{L}\p{N} .,'()_-]+/gu, '-').replace(/^[. ]+/, '');
  // 80 characters fit a file system's 255 bytes; the end is kept for its extension.
  return new File(folder, [...safeName].slice(-80).join('') || 'file');
}

export function discardSharedFiles(): void {
  deleteIfPresent(sharedFolder());
}
