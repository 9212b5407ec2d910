import * as fc from 'fast-check';

import { fixture } from '@test/support/fixtures';

import { mp4TrackKinds } from './mp4';
import { readerOf } from '../../../dev/stand-ins/memory-files';

function header(type, size) {
  const bytes = Buffer.from(`....${type}`);
  bytes.writeUInt32BE(size);
  return bytes;
}

function box(type, ...contents) {
  const body = Buffer.concat(contents);
  return Buffer.concat([header(type, 8 + body.length), body]);
}

function longBox(type, body) {
  const size = Buffer.alloc(8);
  size.writeBigUInt64BE(BigInt(16 + body.length));
  return Buffer.concat([header(type, 1), size, body]);
}

const track = (kind) =>
  box(
    'trak',
    box('tkhd'),
    box('mdia', box('mdhd'), box('hdlr', Buffer.alloc(8), Buffer.from(kind))),
  );

function counting(file) {
  const counted = { size: file.size, bytesRead: 0 };
  counted.read = (offset, length) => {
    counted.bytesRead += length;
    return file.read(offset, length);
  };
  return counted;
}

test('the tracks are found whatever boxes lie around them', () => {
  const filler = fc
    .tuple(
      fc.constantFrom(box, longBox),
      fc.constantFrom('free', 'mdat', 'udta'),
      fc.oneof(fc.uint8Array(), fc.constant(track('fake'))),
    )
    .map(([make, type, body]) => make(type, body));
  const kinds = fc.array(fc.constantFrom('soun', 'vide', 'text'));
  fc.assert(
    fc.property(kinds, fc.array(filler), fc.array(filler), (tracks, before, inside) => {
      const file = Buffer.concat([
        ...before,
        box('moov', ...inside, ...tracks.map(track)),
        ...before,
      ]);
      expect(mp4TrackKinds(readerOf(file))).toEqual(tracks);
    }),
  );
});

test('no damage to a silent film gives it a sound track', () => {
  const { bytes } = fixture('mp4-video-only-moov-first.mp4');
  const scratches = fc.array(fc.tuple(fc.nat(400), fc.nat(255)));
  fc.assert(
    fc.property(scratches, fc.nat(bytes.length), (changes, length) => {
      const damaged = Uint8Array.from(bytes.subarray(0, length));
      changes.forEach(([offset, byte]) => (damaged[offset] = byte));
      expect(mp4TrackKinds(readerOf(damaged))).not.toContain('soun');
    }),
    { numRuns: 500 },
  );
});

test('a 500 MB file is judged from a few hundred bytes', () => {
  const mediaBytes = 500e6;
  const movie = box('moov', track('soun'));
  const file = counting({
    size: mediaBytes + movie.length,
    read: (offset, length) =>
      offset === 0 ? header('mdat', mediaBytes) : readerOf(movie).read(offset - mediaBytes, length),
  });

  expect(mp4TrackKinds(file)).toEqual(['soun']);
  expect(file.bytesRead).toBeLessThan(500);
});

test('the walk gives up on a file of endless empty boxes', () => {
  const file = counting(readerOf(Buffer.concat(Array(100_000).fill(box('free')))));

  mp4TrackKinds(file);

  expect(file.bytesRead).toBeLessThan(20_000);
});
