import { SPACE, TOUCH_TARGET, WIDEST_CARD } from '@/constants/metrics';
import type { Frame } from '@/lib/layout/frame';
import { centred, cutTop, inset, largestSquare, movedTowards, type Rect } from '@/lib/layout/rect';

import { playerHeight } from './card-and-player';
import type { StageLayout } from './types';

/** What the header holds while the controls are hidden: a take's progress and two buttons. */
const CORNER_WIDTH = 200;

/**
 * As large as it can be while clear of the header's buttons, and still under the player's hands.
 */
export function drumAlone({ safe, content, gap }: Frame, drumBefore: Rect): StageLayout {
  const [header] = cutTop(content, TOUCH_TARGET);
  const room = centred(safe, safe.width - SPACE.sm, safe.height - SPACE.sm);
  const below = inset(room, { top: header.top + header.height + gap - room.top });
  const beside = { ...room, width: header.left + header.width - CORNER_WIDTH - room.left };
  const roomier = largestSquare(below).width >= largestSquare(beside).width ? below : beside;
  return { header, drum: movedTowards(drumBefore, largestSquare(roomier), roomier) };
}

export function drumAndPlayer({ content, columns, gap }: Frame, drumBefore: Rect): StageLayout {
  const [header, body] = cutTop(columns?.[1] ?? content, TOUCH_TARGET, gap);
  const column = centred(body, WIDEST_CARD);
  if (columns) {
    const player = centred(column, column.width, playerHeight(column.width, column.height));
    return { header, player, drum: largestSquare(columns[0]) };
  }
  const [player] = cutTop(column, playerHeight(column.width, column.height / 3));
  const room = inset(body, { top: player.height + gap });
  return { header, player, drum: movedTowards(drumBefore, largestSquare(room), room) };
}
