import type { FileReader } from '@/services/files';

import { readTag } from './read-tag';

const TAG_HEADER_BYTES = 10;
/** Some editors put a new tag in front of the old one. */
const MOST_TAGS = 8;
/** How far to look for the first frame, past any padding or a cut-off frame. */
const SEARCH_BYTES = 64 * 1024;
/** One frame header can turn up in any data by chance. Three, end to end, cannot. */
const FRAMES_IN_A_ROW = 3;

const MPEG_1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

/** By the header's two version bits: MPEG 2.5, unused, MPEG 2 and MPEG 1. */
const VERSIONS = [
  { samples: 576, kbps: MPEG_2_KBPS, sampleRates: [11_025, 12_000, 8000] },
  null,
  { samples: 576, kbps: MPEG_2_KBPS, sampleRates: [22_050, 24_000, 16_000] },
  { samples: 1152, kbps: MPEG_1_KBPS, sampleRates: [44_100, 48_000, 32_000] },
];

function offsetPastTags(file: FileReader): number {
  let offset = 0;
  for (let tags = 0; tags < MOST_TAGS && readTag(file, offset, 3) === 'ID3'; tags++) {
    // The header ends with the tag's size, in four bytes of seven bits each.
    const size = file.read(offset + 6, 4).reduce((total, byte) => total * 128 + byte, 0);
    offset += TAG_HEADER_BYTES + size;
  }
  return offset;
}

/** The length of the Layer III frame that starts here, or 0 if none does. */
function frameLength(bytes: Uint8Array, at: number): number {
  const isLayer3Header = bytes[at] === 0xff && (bytes[at + 1] & 0b1110_0110) === 0b1110_0010;
  const version = VERSIONS[(bytes[at + 1] >> 3) & 0b11];
  if (!isLayer3Header || !version) return 0;
  const kbps = version.kbps[bytes[at + 2] >> 4];
  const sampleRate = version.sampleRates[(bytes[at + 2] >> 2) & 0b11];
  const padding = (bytes[at + 2] >> 1) & 1;
  return kbps && sampleRate
    ? Math.floor((version.samples * kbps * 1000) / 8 / sampleRate) + padding
    : 0;
}

function hasFramesAt(bytes: Uint8Array, at: number, count: number): boolean {
  const length = frameLength(bytes, at);
  return length > 0 && (count === 1 || hasFramesAt(bytes, at + length, count - 1));
}

export function isMp3(file: FileReader): boolean {
  const bytes = file.read(offsetPastTags(file), SEARCH_BYTES);
  return bytes.some((byte, at) => byte === 0xff && hasFramesAt(bytes, at, FRAMES_IN_A_ROW));
}
