import { CAPSULE_BAR_HEIGHT, SPACE, TOUCH_TARGET, WIDEST_CARD } from '@/constants/metrics';
import type { Mode } from '@/features/playback/slice';
import { type Frame, frameOf } from '@/lib/layout/frame';
import { centred, cutBottom, cutTop, inset, largestSquare, type Rect } from '@/lib/layout/rect';
import { clamp } from '@/lib/numbers';

import { shareRoom, SMALLEST_VIDEO_CARD } from './card-and-player';
import { drumAlone, drumAndPlayer } from './controls-hidden';
import type { StageInput, StageLayout } from './types';

const SMALLEST_DRUM = 180;
const SMALLEST_DRUM_UNDER_VIDEO = 120;
/** Of a wide column's width, so that a large player or card does not dwarf the drum. */
const LEAST_DRUM_SHARE = 0.36;

/** The drum, over its volume and, in Jiuchi, the timing meter. */
function drumAndItsRows(room: Rect, mode: Mode): Pick<StageLayout, 'drum' | 'meter' | 'volume'> {
  const narrowed = (row: Rect): Rect => inset(row, { left: SPACE.md, right: SPACE.md });
  const [volume, aboveVolume] = cutBottom(room, TOUCH_TARGET);
  if (mode !== 'jiuchi') return { drum: largestSquare(aboveVolume), volume: narrowed(volume) };
  const [meter, aboveMeter] = cutBottom(aboveVolume, TOUCH_TARGET);
  return { drum: largestSquare(aboveMeter), meter: narrowed(meter), volume: narrowed(volume) };
}

function oneColumn(input: StageInput, { content, gap }: Frame): StageLayout {
  const [header, belowHeader] = cutTop(content, TOUCH_TARGET, gap);
  const [tabBar, body] = cutBottom(centred(belowHeader, WIDEST_CARD), CAPSULE_BAR_HEIGHT, gap);
  const rows = TOUCH_TARGET * (input.mode === 'jiuchi' ? 2 : 1);
  const smallest = input.mode === 'video' ? SMALLEST_DRUM_UNDER_VIDEO : SMALLEST_DRUM;
  const drum = Math.max(smallest, body.width * LEAST_DRUM_SHARE);
  const heights = shareRoom(input, body.width, body.height - rows - drum, gap);
  const [player, belowPlayer] = heights.player
    ? cutTop(body, heights.player, gap)
    : [undefined, body];
  const [card, rest] =
    input.mode === 'free' ? [undefined, body] : cutBottom(belowPlayer, heights.card);
  return { header, tabBar, player, card, ...drumAndItsRows(rest, input.mode) };
}

function twoColumns(input: StageInput, [left, right]: [Rect, Rect], gap: number): StageLayout {
  const [header, belowHeader] = cutTop(left, TOUCH_TARGET, gap);
  const [tabBar, body] = cutBottom(centred(right, WIDEST_CARD), CAPSULE_BAR_HEIGHT, gap);
  const heights = shareRoom(input, body.width, body.height, gap);
  const stack = centred(body, body.width, heights.card + (heights.player && heights.player + gap));
  return {
    header,
    tabBar,
    player: heights.player ? cutTop(stack, heights.player)[0] : undefined,
    card: cutBottom(stack, heights.card)[0],
    ...drumAndItsRows(belowHeader, input.mode),
  };
}

/** Lifts the card until its top, where the paste field is, stands clear of the keyboard. */
function aboveKeyboard(card: Rect, input: StageInput, { content }: Frame): Rect {
  const highestNeeded = input.height - input.keyboardHeight - SMALLEST_VIDEO_CARD;
  return { ...card, top: clamp(highestNeeded, content.top, card.top) };
}

export function layOutStage(input: StageInput): StageLayout {
  const frame = frameOf(input);
  const layout = frame.columns
    ? twoColumns(input, frame.columns, frame.gap)
    : oneColumn(input, frame);
  if (input.areControlsHidden) {
    const hasPlayer = input.mode === 'video' && input.videoTurn === 'player';
    return hasPlayer ? drumAndPlayer(frame, layout.drum) : drumAlone(frame, layout.drum);
  }
  const isTyping = input.mode === 'video' && input.keyboardHeight > 0;
  return isTyping && layout.card
    ? { ...layout, card: aboveKeyboard(layout.card, input, frame) }
    : layout;
}
