// The per-sample loops. Phones run them without a JIT, so they call nothing, not even Math.

import { FULL_SCALE } from '../wav';

/**
 * A mix is whole numbers, this many to a 16-bit step. They add up to the same result in any order,
 * so playback and export agree exactly, and there is room for a thousand strokes at once.
 */
const PRECISION = 64;

/** −1 dBFS. */
const PEAK_LIMIT = FULL_SCALE * 10 ** (-1 / 20);

export function amplify(target: Int32Array, pcm: Int16Array, gain: number): void {
  const factor = gain * PRECISION;
  for (let i = 0, length = pcm.length; i < length; i++) target[i] = pcm[i] * factor;
}

export function add(target: Int32Array, source: Int32Array): void {
  for (let i = 0, length = source.length; i < length; i++) target[i] += source[i];
}

/** Nearly twice as fast as adding the three one after another. */
export function addThree(target: Int32Array, [a, b, c]: Int32Array[]): void {
  for (let i = 0, length = target.length; i < length; i++) target[i] += a[i] + b[i] + c[i];
}

export function peakOf(mix: Int32Array): number {
  let highest = 0;
  let lowest = 0;
  for (let i = 0, length = mix.length; i < length; i++) {
    const sample = mix[i];
    if (sample > highest) highest = sample;
    else if (sample < lowest) lowest = sample;
  }
  return Math.max(highest, -lowest);
}

/** What turns a mix with this peak into 16-bit samples. A quiet mix is never made louder. */
export function outputScale(peak: number): number {
  return Math.min(1 / PRECISION, PEAK_LIMIT / peak);
}

export function toMono(mix: Int32Array, scale: number): Int16Array {
  const pcm = new Int16Array(mix.length);
  for (let i = 0, length = mix.length; i < length; i++) pcm[i] = mix[i] * scale;
  return pcm;
}

export function toStereo(mix: Int32Array, scale: number): Int16Array {
  const pcm = new Int16Array(2 * mix.length);
  for (let i = 0, left = 0, length = mix.length; i < length; i++, left += 2) {
    pcm[left] = pcm[left + 1] = mix[i] * scale;
  }
  return pcm;
}
