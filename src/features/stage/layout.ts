import {
  CAPSULE_BAR_HEIGHT,
  ROOMY_CARD,
  SPACE,
  TOUCH_TARGET,
  WIDEST_CARD,
} from '@/constants/metrics';
import type { Mode } from '@/features/playback/slice';
import { type Frame, frameOf, type Window } from '@/lib/layout/frame';
import {
  centred,
  cutBottom,
  cutTop,
  inset,
  largestSquare,
  movedTowards,
  type Rect,
} from '@/lib/layout/rect';
import { clamp } from '@/lib/numbers';

const SMALLEST_DRUM = 180;
const SMALLEST_DRUM_UNDER_VIDEO = 120;
/** Of a wide column's width, so that a large player or card does not dwarf the drum. */
const LEAST_DRUM_SHARE = 0.36;
/** The least that the video provider's terms allow. */
const SMALLEST_PLAYER = 200;
/** The paste field, one link and the speed and repeat row. */
const SMALLEST_VIDEO_CARD = 168;
/** What the header holds while the controls are hidden: a take's progress and two buttons. */
const CORNER_WIDTH = 200;

/** The height at which each card shows everything, and the width below which one of its rows wraps. */
const CARDS: Record<Mode, { height: number; wrapsBelow: number }> = {
  free: { height: 148, wrapsBelow: 0 },
  jiuchi: { height: 236, wrapsBelow: 340 },
  backing: { height: 316, wrapsBelow: 0 },
  video: { height: 232, wrapsBelow: 0 },
  loop: { height: 416, wrapsBelow: 330 },
};
/** On a tablet, a card this much taller has longer lists and roomier lanes. */
const ROOMY_SCALE = 1.2;

export type StageInput = Window & {
  mode: Mode;
  areControlsHidden: boolean;
  /** Which of the two shows in Video mode, where both do not fit. */
  videoTurn: 'player' | 'links';
  fontScale: number;
  keyboardHeight: number;
};

/** Where each part of the drum screen stands. A part that is left out is hidden. */
export type StageLayout = {
  header: Rect;
  drum: Rect;
  player?: Rect;
  meter?: Rect;
  volume?: Rect;
  card?: Rect;
  tabBar?: Rect;
};

type Heights = { card: number; player: number };

function playerHeight(width: number, room: number): number {
  return Math.max(SMALLEST_PLAYER, Math.min(Math.round((width * 9) / 16), room));
}

/** Shares a column's room between the mode's card and the video player. */
function shareRoom(input: StageInput, width: number, room: number, gap: number): Heights {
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

/** As large as it can be while clear of the header's buttons, and still under the player's hands. */
function drumAlone({ safe, content }: Frame, drumBefore: Rect): StageLayout {
  const [header] = cutTop(content, TOUCH_TARGET);
  const room = centred(safe, safe.width - SPACE.sm, safe.height - SPACE.sm);
  const below = inset(room, { top: header.top + header.height - room.top });
  const beside = { ...room, width: header.left + header.width - CORNER_WIDTH - room.left };
  const roomier = largestSquare(below).width >= largestSquare(beside).width ? below : beside;
  return { header, drum: movedTowards(drumBefore, largestSquare(roomier), roomier) };
}

function drumAndPlayer({ content, columns, gap }: Frame, drumBefore: Rect): StageLayout {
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
