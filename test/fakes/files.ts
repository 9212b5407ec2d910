import { memoryFiles } from '../../dev/stand-ins/memory-files';

/** Set `isFull` to make writes fail, and `root` to move the directory as an iOS update does. */
export function createFakeFiles(root) {
  const contents = new Map();
  const inMemory = memoryFiles(contents);
  const files = {
    ...inMemory,
    contents,
    root,
    isFull: false,
    paths: () => [...contents.keys()],
    uri: (path) => `${files.root}/${path}`,
    bytesAt: (uri) => contents.get(uri.replace(`${files.root}/`, '')),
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
