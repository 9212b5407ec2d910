import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { DocumentStore, FileStore } from '@/services/files';

export function deleteIfPresent(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // A file that will not go costs only space, and the next launch sweeps it up.
  }
}

function fileStoreIn(root: Directory): FileStore {
  return {
    uri: (path) => new File(root, path).uri,
    openWriter(path) {
      const file = new File(root, path);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open();
      return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    remove: (path) => deleteIfPresent(new File(root, path)),
    removeFolder: (path) => deleteIfPresent(new Directory(root, path)),
  };
}

export const cache = fileStoreIn(Paths.cache);

const documentAt = (path: string): File => new File(Paths.document, path);

export const documents: DocumentStore = {
  ...fileStoreIn(Paths.document),
  exists: (path) => documentAt(path).exists,
  list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  freeBytes: () => Paths.availableDiskSpace,
  async copyFrom(uri, path) {
    documentAt(path).parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).copy(documentAt(path));
  },
  move: (path, newPath) => documentAt(path).move(documentAt(newPath)),
  inspect(path, look) {
    const handle = documentAt(path).open(FileMode.ReadOnly);
    const size = handle.size ?? 0;
    function read(offset: number, length: number): Uint8Array {
      if (offset >= size) return new Uint8Array();
      handle.offset = offset;
      return handle.readBytes(Math.min(length, size - offset));
    }
    try {
      return look({ size, read });
    } finally {
      handle.close();
    }
  },
};
