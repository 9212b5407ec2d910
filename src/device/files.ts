import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/files';

function deleteIfPresent(entry: File | Directory): void {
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
