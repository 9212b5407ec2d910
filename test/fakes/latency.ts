import { seededRandom } from '../../scripts/seeded-random';

/** Seeded delays, in whole milliseconds. */
export function latencies(seed, leastMs, mostMs) {
  const random = seededRandom(seed);
  return () => Math.round(leastMs + random() * (mostMs - leastMs));
}

export const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
