import * as fc from 'fast-check';

import { zoneAt } from '@/features/drum/zones';
import { MODES } from '@/features/playback/slice';

import { layOutStage } from '.';

const insetsOf = (top, bottom, side = 0) => ({ top, bottom, left: side, right: side });

const WINDOWS = [
  [320, 568, insetsOf(20, 0)],
  [360, 640, insetsOf(24, 48)],
  [390, 844, insetsOf(47, 34)],
  [844, 390, insetsOf(0, 21, 47)],
  [344, 882, insetsOf(32, 16)],
  [690, 829, insetsOf(32, 16)],
  [1114, 720, insetsOf(24, 16)],
  [820, 1180, insetsOf(24, 20)],
  [1180, 820, insetsOf(24, 20)],
];

const DEFAULTS = {
  mode: 'free',
  areControlsHidden: false,
  videoTurn: 'player',
  fontScale: 1,
  keyboardHeight: 0,
};

function layoutsOf(window, changes) {
  return MODES.flatMap((mode) =>
    ['player', 'links'].map((videoTurn) => ({
      mode,
      ...layOutStage({ ...DEFAULTS, ...window, mode, videoTurn, ...changes }),
    })),
  );
}

const partsOf = (layout) => Object.values(layout).filter((part) => typeof part === 'object');
const right = (rect) => rect.left + rect.width;
const bottom = (rect) => rect.top + rect.height;

const overlaps = (parts) =>
  parts.filter((a) =>
    parts.some(
      (b) =>
        a !== b &&
        a.left < right(b) - 0.01 &&
        b.left < right(a) - 0.01 &&
        a.top < bottom(b) - 0.01 &&
        b.top < bottom(a) - 0.01,
    ),
  );

const outside = (parts, { width, height, insets }) =>
  parts.filter(
    (part) =>
      part.left < insets.left ||
      part.top < insets.top ||
      right(part) > width - insets.right + 0.01 ||
      bottom(part) > height - insets.bottom + 0.01,
  );

describe.each(WINDOWS)('at %i × %i', (width, height, insets) => {
  const window = { width, height, insets };
  const shown = layoutsOf(window);
  const all = [...shown, ...layoutsOf(window, { areControlsHidden: true })];

  test('nothing leaves the safe area', () => {
    expect(outside(all.flatMap(partsOf), window)).toEqual([]);
  });

  test('nothing overlaps', () => {
    expect(shown.map(partsOf).flatMap(overlaps)).toEqual([]);
  });

  test('the drum keeps 180 pt, or 120 with a video', () => {
    expect(all.filter(({ mode, drum }) => drum.width < (mode === 'video' ? 120 : 180))).toEqual([]);
  });

  test("hiding the controls leaves the drum's old centre on its head", () => {
    const centreOf = ({ drum }) => [drum.left + drum.width / 2, drum.top + drum.height / 2];

    const zones = layoutsOf(window, { areControlsHidden: true }).map((hidden, index) => {
      const [[x, y], [oldX, oldY]] = [hidden, shown[index]].map(centreOf);
      return zoneAt(oldX - x, oldY - y, hidden.drum.width / 2);
    });

    expect(new Set(zones)).toEqual(new Set(['don']));
  });

  test('the player keeps 200 × 200', () => {
    const sides = all.flatMap(({ player }) => (player ? [player.width, player.height] : []));

    expect(Math.min(...sides)).toBeGreaterThanOrEqual(200);
  });

  test('the paste field stands above the keyboard', () => {
    const keyboardHeight = height * 0.55;

    const { card } = layOutStage({
      ...DEFAULTS,
      ...window,
      mode: 'video',
      videoTurn: 'links',
      keyboardHeight,
    });

    expect(card.top + 80).toBeLessThan(height - keyboardHeight);
  });
});

test('nothing overlaps or leaves the window at any size in between', () => {
  const sides = [fc.integer({ min: 340, max: 1100 }), fc.integer({ min: 568, max: 1400 })];
  fc.assert(
    fc.property(...sides, fc.boolean(), (a, b, isTurned) => {
      const window = { width: isTurned ? b : a, height: isTurned ? a : b, insets: insetsOf(0, 0) };
      const layouts = layoutsOf(window).map(partsOf);
      expect([...layouts.flatMap(overlaps), ...outside(layouts.flat(), window)]).toEqual([]);
    }),
  );
});

test('a tablet in landscape keeps its controls 32 pt from the edge', () => {
  const tablet = { width: 1180, height: 820 };

  const parts = layoutsOf({ ...tablet, insets: insetsOf(0, 0) }).flatMap(partsOf);

  expect(outside(parts, { ...tablet, insets: insetsOf(32, 32, 32) })).toEqual([]);
});

test('on two screens nothing lies across the hinge, even with a bar at one side', () => {
  const parts = layoutsOf({
    width: 1114,
    height: 720,
    insets: { ...insetsOf(24, 0), right: 48 },
  }).flatMap(partsOf);

  expect(parts.filter((part) => part.left < 557 + 17 && right(part) > 557 - 17)).toEqual([]);
});

test.each([
  [390, 844],
  [844, 390],
])('with the controls hidden at %i × %i, the drum spans the window', (width, height) => {
  const { drum } = layOutStage({
    ...DEFAULTS,
    width,
    height,
    insets: insetsOf(0, 0),
    areControlsHidden: true,
  });

  expect(drum.width).toBeGreaterThan(380);
});
