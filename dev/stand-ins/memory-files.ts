import { sum } from '@/lib/numbers';
import type { DocumentStore, FileReader, FileStore } from '@/services/files';

function joined(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(chunks.map((chunk) => chunk.length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A directory kept in a map from paths to bytes. How a file gets its URI is left to the caller. */
export function memoryFiles(contents: Map<string, Uint8Array>): Omit<FileStore, 'uri'> {
  return {
    openWriter(path) {
      const chunks: Uint8Array[] = [];
      contents.set(path, new Uint8Array());
      return {
        write: (bytes) => void chunks.push(bytes),
        close: () => void contents.set(path, joined(chunks)),
      };
    },
    remove: (path) => void contents.delete(path),
    removeFolder(folder) {
      for (const path of contents.keys()) if (path.startsWith(`${folder}/`)) contents.delete(path);
    },
  };
}

export function readerOf(bytes: Uint8Array): FileReader {
  return { size: bytes.length, read: (offset, length) => bytes.subarray(offset, offset + length) };
}

export function memoryDocuments(
  contents: Map<string, Uint8Array>,
): Pick<DocumentStore, 'exists' | 'list' | 'move' | 'inspect'> {
  function bytesAt(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No file at ${path}`);
    return bytes;
  }

  return {
    exists: (path) => contents.has(path),
    list: (folder) =>
      [...contents.keys()]
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => path.slice(folder.length + 1)),
    async move(path, newPath) {
      contents.set(newPath, bytesAt(path));
      contents.delete(path);
    },
    inspect: (path, look) => look(readerOf(bytesAt(path))),
  };
}
