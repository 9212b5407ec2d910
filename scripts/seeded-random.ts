/** Numbers from 0 up to 1 that are the same on every run: a linear congruential generator. */
export function seededRandom(seed: number): () => number {
  // Spread out, so that neighbouring seeds do not start with the same numbers.
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
