import { SAMPLE_RATE } from '@/constants/drums';
import { FULL_SCALE } from '@/lib/audio/wav';
import { range, sum } from '@/lib/numbers';

import type { Component, Recipe } from './recipes';

const BAND_Q = 1.4;
const ROOM_STRETCH = 3;
const FADE_SHARE = 0.25;

const fromDb = (db: number): number => 10 ** (db / 20);

function levelAt(frame: number, startDb: number, decaySeconds: number): number {
  return fromDb(startDb - (60 * frame) / SAMPLE_RATE / decaySeconds);
}

function sine([hz, startDb, decay]: Component, frames: number, { glide }: Recipe): number[] {
  return range(frames).map((frame) => {
    const time = frame / SAMPLE_RATE;
    const gained = glide
      ? glide.sharpBy * glide.seconds * (1 - Math.exp(-time / glide.seconds))
      : 0;
    return Math.sin(2 * Math.PI * hz * (time + gained)) * levelAt(frame, startDb, decay);
  });
}

/** A biquad band-pass filter. */
function bandPass(input: number[], hz: number): number[] {
  const angle = (2 * Math.PI * hz) / SAMPLE_RATE;
  const alpha = Math.sin(angle) / (2 * BAND_Q);
  const output: number[] = [];
  input.forEach((sample, i) => {
    const forward = alpha * (sample - (input[i - 2] ?? 0));
    const back = 2 * Math.cos(angle) * (output[i - 1] ?? 0) - (1 - alpha) * (output[i - 2] ?? 0);
    output.push((forward + back) / (1 + alpha));
  });
  return output;
}

function noiseBand([hz, startDb, decay]: Component, white: number[], { roomDb }: Recipe): number[] {
  const band = bandPass(bandPass(white, hz), hz);
  const rms = Math.sqrt(sum(band.map((sample) => sample ** 2)) / band.length);
  return band.map((sample, frame) => {
    const room = levelAt(frame, startDb + roomDb, decay * ROOM_STRETCH);
    return (sample / rms) * (levelAt(frame, startDb, decay) + room);
  });
}

/** A linear attack, and a raised-cosine fade at the end. */
function envelopeAt(frame: number, frames: number, { attackMs }: Recipe): number {
  const attack = Math.min(1, frame / ((attackMs * SAMPLE_RATE) / 1000));
  const left = Math.min(1, (frames - frame) / (frames * FADE_SHARE));
  return attack * Math.sin((Math.PI / 2) * left) ** 2;
}

export function synthesise(recipe: Recipe, random: () => number): Int16Array {
  const frames = Math.round(recipe.seconds * SAMPLE_RATE);
  const whiteNoise = (): number[] => range(frames).map(() => 2 * random() - 1);
  // Inverting the third, fifth and later odd sines keeps their first peaks from piling up.
  const polarity = (index: number): number => (index >= 2 && index % 2 === 0 ? -1 : 1);
  const layers = [
    ...recipe.sines.map((component, index) =>
      sine(component, frames, recipe).map((sample) => sample * polarity(index)),
    ),
    ...recipe.noise.map((component) => noiseBand(component, whiteNoise(), recipe)),
  ];
  const hit = range(frames).map(
    (frame) => sum(layers.map((layer) => layer[frame])) * envelopeAt(frame, frames, recipe),
  );
  const peak = hit.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  const scale = (FULL_SCALE * fromDb(recipe.peakDb)) / peak;
  return Int16Array.from(hit, (sample) => Math.round(sample * scale));
}
