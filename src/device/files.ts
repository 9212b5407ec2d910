import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/files';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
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
