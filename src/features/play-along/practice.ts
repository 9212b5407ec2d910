import { hasFields, isIntegerIn, isNullOr, isWholeNumber } from '@/lib/guards';

/** How the user practises one song or video. */
export type Practice = {
  /** In percent. */
  speed: number;
  /** The A and B of A–B repeat. */
  fromMs: number | null;
  toMs: number | null;
};

const SLOWEST_SPEED = 50;
export const NORMAL_SPEED = 100;
const FASTEST_SPEED = 125;

const SHORTEST_REPEAT_MS = 500;

export const UNPRACTISED: Practice = { speed: NORMAL_SPEED, fromMs: null, toMs: null };

export const isPractice = hasFields<Practice>({
  speed: isIntegerIn(SLOWEST_SPEED, FASTEST_SPEED),
  fromMs: isNullOr(isWholeNumber),
  toMs: isNullOr(isWholeNumber),
});

/** The speeds on offer, slowest first, from a player that has these rates. */
export function speedsAmong(rates: number[]): number[] {
  const speeds = new Set([NORMAL_SPEED, ...rates.map((rate) => Math.round(rate * NORMAL_SPEED))]);
  return [...speeds]
    .filter((speed) => speed >= SLOWEST_SPEED && speed <= FASTEST_SPEED)
    .sort((a, b) => a - b);
}

/** Marks A, then B, then clears both. A B on top of its A takes that A back. */
export function withNextMark(practice: Practice, positionMs: number): Practice {
  const { fromMs, toMs } = practice;
  const markMs = Math.round(positionMs);
  if (fromMs === null) return { ...practice, fromMs: markMs };
  const isOnA = Math.abs(markMs - fromMs) < SHORTEST_REPEAT_MS;
  if (toMs !== null || isOnA) return { ...practice, fromMs: null, toMs: null };
  return { ...practice, fromMs: Math.min(fromMs, markMs), toMs: Math.max(fromMs, markMs) };
}

/** A, if there is a part to repeat. */
export function repeatStart({ fromMs, toMs }: Practice): number | null {
  return toMs === null ? null : fromMs;
}

/** Where to jump back to from this position, or null to carry on. */
export function repeatTarget({ fromMs, toMs }: Practice, positionMs: number): number | null {
  return toMs !== null && positionMs >= toMs ? fromMs : null;
}
