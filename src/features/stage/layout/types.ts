import type { Mode } from '@/features/playback/slice';
import type { Window } from '@/lib/layout/frame';
import type { Rect } from '@/lib/layout/rect';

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
