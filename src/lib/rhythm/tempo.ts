import { clamp, gapsBetween, median } from '../numbers';

export const MIN_TEMPO = 40;
export const MAX_TEMPO = 240;
export const DEFAULT_TEMPO = 90;

export const HOLD_DELAY_MS = 400;
export const HOLD_REPEAT_MS = 80;
const FIRST_FAST_REPEAT = 9;
const FAST_STEP = 5;

/** Longer than a beat at the slowest tempo. */
const TAP_PAUSE_MS = 2000;
const TAPS_KEPT = 8;

export function clampTempo(tempo: number): number {
  return clamp(Math.round(tempo), MIN_TEMPO, MAX_TEMPO);
}

/** How far a held tempo button moves on a repeat, counted from 1. */
export function holdStep(repeat: number): number {
  return repeat < FIRST_FAST_REPEAT ? 1 : FAST_STEP;
}

/** The recent tap times with one more, starting afresh after a pause. */
export function addTempoTap(tapsMs: number[], nowMs: number): number[] {
  const lastMs = tapsMs.at(-1) ?? -Infinity;
  return nowMs - lastMs > TAP_PAUSE_MS ? [nowMs] : [...tapsMs, nowMs].slice(-TAPS_KEPT);
}

export function tappedTempo(tapsMs: number[]): number | null {
  if (tapsMs.length < 2) return null;
  return clampTempo(60_000 / median(gapsBetween(tapsMs)));
}
