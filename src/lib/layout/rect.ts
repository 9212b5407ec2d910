import { clamp } from '../numbers';

export type Rect = { left: number; top: number; width: number; height: number };

export type Edges = { left: number; top: number; right: number; bottom: number };

export function inset(
  rect: Rect,
  { left = 0, top = 0, right = 0, bottom = 0 }: Partial<Edges>,
): Rect {
  return {
    left: rect.left + left,
    top: rect.top + top,
    width: Math.max(0, rect.width - left - right),
    height: Math.max(0, rect.height - top - bottom),
  };
}

export function cutTop(rect: Rect, height: number, gap = 0): [strip: Rect, rest: Rect] {
  return [{ ...rect, height }, inset(rect, { top: height + gap })];
}

export function cutBottom(rect: Rect, height: number, gap = 0): [strip: Rect, rest: Rect] {
  return [inset(rect, { top: rect.height - height }), inset(rect, { bottom: height + gap })];
}

/** The middle of a rectangle, no larger than the given size. */
export function centred(rect: Rect, maxWidth: number, maxHeight = Infinity): Rect {
  const side = Math.max(0, rect.width - maxWidth) / 2;
  const end = Math.max(0, rect.height - maxHeight) / 2;
  return inset(rect, { left: side, right: side, top: end, bottom: end });
}

export function largestSquare(rect: Rect): Rect {
  const side = Math.floor(Math.min(rect.width, rect.height));
  return centred(rect, side, side);
}

/** The rectangle, with its centre as near the target's as its room allows. */
export function movedTowards(target: Rect, { width, height }: Rect, room: Rect): Rect {
  return {
    left: clamp(
      target.left + (target.width - width) / 2,
      room.left,
      room.left + room.width - width,
    ),
    top: clamp(
      target.top + (target.height - height) / 2,
      room.top,
      room.top + room.height - height,
    ),
    width,
    height,
  };
}
