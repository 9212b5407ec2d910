import * as fc from 'fast-check';

import { fixture } from '@test/support/fixtures';

import { formatOf } from './format';
import { readerOf } from '../../../dev/stand-ins/memory-files';

test.each([
  ['mp3-cover.mp3', 'mp3'],
  ['mp3-vbr.mp3', 'mp3'],
  ['mp3-bare.mp3', 'mp3'],
  ['m4a-cover.m4a', 'm4a'],
  ['m4a-moov-last.m4a', 'm4a'],
  ['m4a-fragmented.m4a', 'm4a'],
  ['m4a-dash.m4a', 'm4a'],
  ['really-m4a.mp3', 'm4a'],
  ['mp4-audio-only.mp4', 'mp4'],
  ['mp4-video-audio.mp4', 'mp4'],
  ['wav-list-chunk.wav', 'wav'],
  ['mp4-video-only-moov-first.mp4', null],
  ['video-only-named.m4a', null],
  ['truncated-before-moov.m4a', null],
  ['vorbis.ogg', null],
  ['lossless.flac', null],
])('%s is %s', (name, format) => {
  expect(formatOf(readerOf(fixture(name).bytes), name)).toBe(format);
});

test('an MP3 that was cut from a stream in mid-frame is an MP3', () => {
  expect(formatOf(readerOf(fixture('mp3-bare.mp3').bytes.subarray(77)), 'radio')).toBe('mp3');
});

test('arbitrary bytes are refused, whatever their name', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ size: 'large' }),
      (bytes) => void expect(formatOf(readerOf(bytes), 'song.mp3')).toBeNull(),
    ),
    { examples: [[new Uint8Array()]] },
  );
});
