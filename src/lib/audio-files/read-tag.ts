import type { FileReader } from '@/services/files';

/** A few bytes as characters, for a header's tag. It is shorter where the file ends. */
export function readTag(file: FileReader, offset: number, length = 4): string {
  return String.fromCharCode(...file.read(offset, length));
}
