import type { FileReader } from '@/services/files';

import { readTag } from './read-tag';

/** A sound file's tracks are a few dozen boxes in. Past this many, the walk gives up. */
const MOST_BOXES = 1000;

const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
/** In a handler box, the kind of track follows a version, flags and an unused field. */
const HANDLER_KIND_OFFSET = 8;

/** Where a box's contents lie. */
type Span = { start: number; end: number };

function readBox(file: FileReader, offset: number, parent: Span): (Span & { type: string }) | null {
  if (offset + HEADER_BYTES > parent.end) return null;
  const header = new Uint8Array(LONG_HEADER_BYTES);
  header.set(file.read(offset, LONG_HEADER_BYTES));
  const view = new DataView(header.buffer);

  // A size of 1 means that a 64-bit size follows, and 0 that the box runs to the end.
  const isLong = view.getUint32(0) === 1;
  const size = isLong ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(0);
  const start = offset + (isLong ? LONG_HEADER_BYTES : HEADER_BYTES);
  const end = size === 0 ? parent.end : offset + size;
  if (end < start || end > parent.end) return null;
  return { type: String.fromCharCode(...header.subarray(4, 8)), start, end };
}

/** The kind of each track, such as `soun` or `vide`. Only the headers on the way are read. */
export function mp4TrackKinds(file: FileReader): string[] {
  let boxesLeft = MOST_BOXES;

  function* boxesIn(parent: Span | undefined, type: string): Generator<Span> {
    if (!parent) return;
    let box = readBox(file, parent.start, parent);
    while (box && boxesLeft-- > 0) {
      if (box.type === type) yield box;
      box = readBox(file, box.end, parent);
    }
  }

  const [movie] = boxesIn({ start: 0, end: file.size }, 'moov');
  return [...boxesIn(movie, 'trak')].flatMap((track) => {
    const [media] = boxesIn(track, 'mdia');
    const [handler] = boxesIn(media, 'hdlr');
    return handler ? readTag(file, handler.start + HANDLER_KIND_OFFSET) : [];
  });
}
