import { sleep } from './latency';
import { memoryDocuments, memoryFiles } from '../../dev/stand-ins/memory-files';

const COPY_MS = 300;

/** Set `isFull` to make writes fail, and `root` to move the directory as an iOS update does. */
export function createFakeFiles(root, outsideFiles = new Map()) {
  const contents = new Map();
  const inMemory = memoryFiles(contents);
  const files = {
    ...inMemory,
    ...memoryDocuments(contents),
    contents,
    root,
    isFull: false,
    paths: () => [...contents.keys()],
    uri: (path) => `${files.root}/${path}`,
    bytesAt: (uri) => contents.get(uri.replace(`${files.root}/`, '')),
    freeBytes: () => (files.isFull ? 0 : 8 * 1024 ** 3),
    async copyFrom(uri, path) {
      contents.set(path, new Uint8Array());
      await sleep(COPY_MS);
      if (files.isFull || !outsideFiles.has(uri)) throw new Error('The copy failed');
      contents.set(path, outsideFiles.get(uri));
    },
    openWriter(path) {
      if (/[[\]|]|(^|\/)\.\.\//.test(path)) throw new Error(`Illegal character in ${path}`);
      const writer = inMemory.openWriter(path);
      return {
        ...writer,
        write(bytes) {
          if (files.isFull) throw new Error('No space left on device');
          writer.write(bytes);
        },
      };
    },
  };
  return files;
}
