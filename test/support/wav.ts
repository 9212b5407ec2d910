/** Reads a WAV by its header, without the app's help. */
export function decodeWav(bytes) {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const channels = file.readUInt16LE(22);
  const sampleRate = file.readUInt32LE(24);
  const dataBytes = file.readUInt32LE(40);
  const isWhole = file.readUInt32LE(4) === file.length - 8 && dataBytes === file.length - 44;
  if (!/^RIFF....WAVEfmt /s.test(file.toString('latin1', 0, 16)) || !isWhole) {
    throw new Error('Not a whole WAV file');
  }
  const frames = dataBytes / 2 / channels;
  return {
    channels,
    sampleRate,
    bitsPerSample: file.readUInt16LE(34),
    frames,
    durationMs: (frames * 1000) / sampleRate,
    channel(index = 0) {
      const start = file.byteOffset + 44;
      const all = new Int16Array(file.buffer.slice(start, start + dataBytes));
      return new Int16Array(frames).map((_, frame) => all[frame * channels + index]);
    },
  };
}

export const peakOf = (samples) =>
  samples.reduce((peak, sample) => (sample > peak ? sample : -sample > peak ? -sample : peak), 0);

/** Compares long runs of samples without printing them all when they differ. */
export function largestDifference(samples, others) {
  expect(samples.length).toBe(others.length);
  return peakOf(new Int32Array(samples).map((sample, frame) => sample - others[frame]));
}
