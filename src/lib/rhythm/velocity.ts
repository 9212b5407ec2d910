export const VELOCITY = {
  /** Live hits and accents. */
  full: 1,
  /** A jiuchi's unaccented strokes. */
  plain: 0.6,
  soft: 0.4,
} as const;

export function isSoft(velocity: number): boolean {
  return velocity <= VELOCITY.soft;
}
