import type { ComponentType, Ref } from 'react';

import type { Subscribe } from './subscription';

export type VideoFailure = 'blocked' | 'gone' | 'broken';

export type VideoEvent =
  | { type: 'ready'; rates: number[] }
  | { type: 'playing' | 'paused' | 'ended' }
  | { type: 'progress'; positionMs: number }
  | { type: 'failed'; failure: VideoFailure };

/** Usable once the player has sent `ready`. */
export type VideoControls = {
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  setRate(rate: number): void;
};

export type VideoPlayerProps = {
  videoId: string;
  startSeconds: number;
  ref: Ref<VideoControls>;
  onEvent: (event: VideoEvent) => void;
};

/** The embedded player. It fills its parent. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;

export type Network = { onOnlineChange: Subscribe<boolean> };
