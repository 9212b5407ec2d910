import type { FileStore } from '@/services/files';

import { memoryFiles } from './memory-files';

/** Files in memory, with URIs that a browser can play and download. */
export function createBlobFiles(contents = new Map<string, Uint8Array<ArrayBuffer>>()): FileStore {
  const uris = new Map<string, string>();
  const files = memoryFiles(contents);
  return {
    ...files,
    uri(path) {
      const uri = uris.get(path) ?? URL.createObjectURL(new Blob([contents.get(path) ?? '']));
      uris.set(path, uri);
      return uri;
    },
    remove(path) {
      files.remove(path);
      URL.revokeObjectURL(uris.get(path) ?? '');
      uris.delete(path);
    },
  };
}
