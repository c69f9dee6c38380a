import { jest } from '@jest/globals';
import { fakeModule, fitPart, packageFile, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    disk: {
      /** A file's write then stops half way, and the database takes no change. */
      full: boolean;
      /** Every file's URI, in documents and in the cache. */
      fileUris(): string[];
      read(uri: string): Uint8Array;
      /** Puts a file in the cache, as a native module would, and gives its URI. */
      addToCache(name: string, content: Uint8Array | string): string;
    };
  }
}

interface MemoryFile {
  writeSync(content: Uint8Array | string, options?: object): void;
  bytesSync(): Uint8Array;
}

/** The in-memory native module that expo-file-system publishes for tests. */
const memory = jest.requireActual<{
  documentDirectory: string;
  cacheDirectory: string;
  FileSystemFile: { new (uri: string): MemoryFile; prototype: MemoryFile };
  FileSystemDirectory: new (uri: string) => { listAsRecords(): { isDirectory: boolean; uri: string }[] };
  __resetMockFileSystem(): void;
}>(packageFile('expo-file-system', 'mocks/FileSystem.ts'));

const { writeSync } = memory.FileSystemFile.prototype;
memory.FileSystemFile.prototype.writeSync = function writeUnlessFull(content, options) {
  writeSync.call(this, phone.disk.full ? content.slice(0, content.length / 2) : content, options);
  if (phone.disk.full) throw new Error('ENOSPC (No space left on device)');
};

function filesUnder(folder: string): string[] {
  const entries = new memory.FileSystemDirectory(folder).listAsRecords();
  return entries.flatMap(({ isDirectory, uri }) => (isDirectory ? filesUnder(uri) : [uri]));
}

fitPart('disk', () => {
  memory.__resetMockFileSystem();
  let cached = 0;
  return {
    full: false,
    fileUris: () => [memory.documentDirectory, memory.cacheDirectory].flatMap(filesUnder),
    read: (uri) => new memory.FileSystemFile(uri).bytesSync(),
    addToCache(name, content) {
      cached += 1;
      const uri = `${memory.cacheDirectory}${cached}-${encodeURIComponent(name)}`;
      new memory.FileSystemFile(uri).writeSync(content);
      return uri;
    },
  };
});
fakeModule(packageFile('expo-file-system', 'build/ExpoFileSystem'), { default: memory });
