import type { DocumentStore } from '@/services/files';

import { createBlobFiles } from './blob-files';
import { fetchBytes } from './fetch-bytes';
import { memoryDocuments } from './memory-files';

/** Files in memory, mirrored to the browser's cache storage so that they survive a reload. */
export async function openLastingDocuments(): Promise<DocumentStore> {
  const mirror = await caches.open('documents');
  const contents = new Map<string, Uint8Array<ArrayBuffer>>();
  for (const request of await mirror.keys()) {
    const [response] = await mirror.matchAll(request);
    contents.set(new URL(request.url).pathname.slice(1), await response.bytes());
  }

  const files = { ...memoryDocuments(contents), ...createBlobFiles(contents) };
  return {
    ...files,
    freeBytes: () => Infinity,
    copyFrom: async (uri, path) => void contents.set(path, await fetchBytes(uri)),
    async move(path, newPath) {
      await files.move(path, newPath);
      await mirror.put(`/${newPath}`, new Response(contents.get(newPath)));
    },
    remove(path) {
      files.remove(path);
      void mirror.delete(`/${path}`);
    },
  };
}
