import type { Zone } from '@/constants/drums';

/** The head's share of the radius. The rest is the rim. */
export const HEAD_SHARE = 0.82;

/** A touch up to this many points outside the drum still counts as the rim. */
export const NEAR_MISS = 24;

/** The zone at an offset from the drum's centre, or null for a miss. */
export function zoneAt(dx: number, dy: number, radius: number): Zone | null {
  const distance = Math.hypot(dx, dy);
  if (distance < radius * HEAD_SHARE) return 'don';
  return distance <= radius + NEAR_MISS ? 'ka' : null;
}
