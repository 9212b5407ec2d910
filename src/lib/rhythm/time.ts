import { SAMPLE_RATE } from '@/constants/drums';

export const BEATS_PER_BAR = 4;
const TICKS_PER_BEAT = 480;
export const TICKS_PER_BAR = BEATS_PER_BAR * TICKS_PER_BEAT;

export const GRIDS = ['sixteenths', 'triplets'] as const;
export type Grid = (typeof GRIDS)[number];

export const QUANTISE_CHOICES = ['off', ...GRIDS] as const;
export type Quantise = (typeof QUANTISE_CHOICES)[number];

export const TICKS_PER_STEP: Record<Grid, number> = {
  sixteenths: TICKS_PER_BEAT / 4,
  triplets: TICKS_PER_BEAT / 3,
};

export function beatMs(tempo: number): number {
  return 60_000 / tempo;
}

export function ticksToMs(ticks: number, tempo: number): number {
  return (ticks / TICKS_PER_BEAT) * beatMs(tempo);
}

/** Not rounded. */
export function msToTicks(ms: number, tempo: number): number {
  return (ms / beatMs(tempo)) * TICKS_PER_BEAT;
}

/** The nearest sample. */
export function ticksToFrames(ticks: number, tempo: number): number {
  return Math.round((ticksToMs(ticks, tempo) * SAMPLE_RATE) / 1000);
}

export function framesToMs(frames: number): number {
  return (frames * 1000) / SAMPLE_RATE;
}
