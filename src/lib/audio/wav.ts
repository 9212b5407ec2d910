import { SAMPLE_RATE } from '@/constants/drums';

export type Channels = 1 | 2;

export const FULL_SCALE = 32_767;
const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** The header of a 44.1 kHz, 16-bit PCM file. */
export function wavHeader(frames: number, channels: Channels): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  const text = new TextEncoder();
  const bytesPerFrame = channels * BYTES_PER_SAMPLE;
  const dataBytes = frames * bytesPerFrame;

  header.set(text.encode('RIFF'), 0);
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  header.set(text.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // length of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, channels, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * bytesPerFrame, true);
  view.setUint16(32, bytesPerFrame, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  header.set(text.encode('data'), 36);
  view.setUint32(40, dataBytes, true);
  return header;
}

/** The samples of a file that starts with `wavHeader`. Phones are little-endian, as WAV is. */
export function wavSamples(file: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(file.subarray(HEADER_BYTES)).buffer);
}
