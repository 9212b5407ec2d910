import { ROOMY_CARD, TOUCH_TARGET } from '@/constants/metrics';
import type { Mode } from '@/features/playback/slice';
import { clamp } from '@/lib/numbers';

import type { StageInput } from './types';

/** The least that the video provider's terms allow. */
const SMALLEST_PLAYER = 200;
/** The paste field, one link and the speed and repeat row. */
export const SMALLEST_VIDEO_CARD = 168;

/**
 * The height at which each card shows everything, and the width below which one of its rows wraps.
 */
const CARDS: Record<Mode, { height: number; wrapsBelow: number }> = {
  free: { height: 148, wrapsBelow: 0 },
  jiuchi: { height: 236, wrapsBelow: 340 },
  backing: { height: 316, wrapsBelow: 0 },
  video: { height: 232, wrapsBelow: 0 },
  loop: { height: 416, wrapsBelow: 330 },
};
/** On a tablet, a card this much taller has longer lists and roomier lanes. */
const ROOMY_SCALE = 1.2;

type Heights = { card: number; player: number };

export function playerHeight(width: number, room: number): number {
  return Math.max(SMALLEST_PLAYER, Math.min(Math.round((width * 9) / 16), room));
}

/** Shares a column's room between the mode's card and the video player. */
export function shareRoom(input: StageInput, width: number, room: number, gap: number): Heights {
  const { height, wrapsBelow } = CARDS[input.mode];
  const wanted =
    height * (width >= ROOMY_CARD ? ROOMY_SCALE : 1) +
    (width < wrapsBelow * input.fontScale ? TOUCH_TARGET : 0);
  const cardAlone = { card: clamp(room, TOUCH_TARGET, wanted), player: 0 };
  if (input.mode !== 'video') return cardAlone;

  if (room - gap >= SMALLEST_PLAYER + SMALLEST_VIDEO_CARD) {
    const player = playerHeight(width, room - gap - SMALLEST_VIDEO_CARD);
    return { card: Math.min(wanted, room - gap - player), player };
  }
  if (input.videoTurn === 'links') return cardAlone;
  return { card: TOUCH_TARGET, player: playerHeight(width, room - gap - TOUCH_TARGET) };
}
