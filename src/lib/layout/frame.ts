import { SPACE } from '@/constants/metrics';

import { type Edges, inset, type Rect } from './rect';

const NARROW_BELOW = 375;
const SHORT_BELOW = 700;
const TABLET_FROM = 600;
const TWO_COLUMNS_FROM = 560;

export type Window = { width: number; height: number; insets: Edges };

/** The parts of a window that a screen may use. */
export type Frame = {
  /** Clear of the system's bars and cut-outs. */
  safe: Rect;
  /** How far controls keep from the window's edges. */
  margins: Edges;
  /** The window less its margins. */
  content: Rect;
  /**
   * The content's halves in landscape. They meet at the window's middle, where a hinge would be.
   */
  columns: [Rect, Rect] | null;
  gap: number;
};

export function frameOf({ width, height, insets }: Window): Frame {
  const window = { left: 0, top: 0, width, height };
  const hasColumns = width > height && width >= TWO_COLUMNS_FROM;
  const isTabletOnItsSide = hasColumns && height >= TABLET_FROM;
  const gap = height < SHORT_BELOW ? SPACE.xs : SPACE.sm;
  const side = width / (hasColumns ? 2 : 1) < NARROW_BELOW ? SPACE.sm : SPACE.sm + SPACE.xs;
  const least = isTabletOnItsSide ? SPACE.xl : 0;
  const margins = {
    left: Math.max(least, insets.left + side),
    right: Math.max(least, insets.right + side),
    top: Math.max(least, insets.top, SPACE.sm),
    bottom: Math.max(least, insets.bottom, SPACE.sm),
  };
  const content = inset(window, margins);

  const gutter = isTabletOnItsSide ? SPACE.lg : SPACE.sm;
  const left = { ...content, width: width / 2 - gutter - content.left };
  const right = inset(content, { left: left.width + 2 * gutter });
  return {
    safe: inset(window, insets),
    margins,
    content,
    columns: hasColumns ? [left, right] : null,
    gap,
  };
}
