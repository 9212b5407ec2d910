import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { NORMAL_SPEED, repeatStart } from '@/features/play-along/practice';
import { useServices } from '@/services/context';
import type { VideoControls, VideoEvent } from '@/services/video';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';

import type { VideoLink } from './collection';
import { followPlayer } from './player-events';
import { playerReported, selectVideoPosition } from './slice';
import { useIsUncovered } from './use-is-uncovered';

/** The player's page always loads, being inline, so only silence shows that the player has not. */
const READY_TIMEOUT_MS = 20_000;

function startOf({ practice, startSeconds }: VideoLink, lastPositionMs: number): number {
  const startMs = lastPositionMs > 0 ? lastPositionMs : repeatStart(practice);
  return startMs === null ? startSeconds : Math.floor(startMs / 1000);
}

type LinkedPlayerProps = { link: VideoLink; isOnScreen: boolean };

/** One video's player, kept in step with the app. It plays only while it can be seen. */
export function LinkedPlayer({ link, isOnScreen }: LinkedPlayerProps): ReactNode {
  const { VideoPlayer } = useServices();
  const dispatch = useAppDispatch();
  const controls = useRef<VideoControls>(null);
  const resumesWhenSeen = useRef(false);
  const canBeSeen = useIsUncovered() && isOnScreen;
  const isReady = useAppSelector((state) => state.video.player.rates !== null);
  const isSource = useAppSelector((state) => state.playback.source === 'video');
  const isAskedToPlay = useAppSelector((state) => isSource && state.playback.isPreparing);
  const isPlaying = useAppSelector((state) => isSource && state.playback.state === 'playing');
  const { videoId, practice } = link;
  const store = useAppStore();
  const [startSeconds] = useState(() => startOf(link, selectVideoPosition(store.getState())));

  function handle(event: VideoEvent): void {
    // iOS reports a crash as the player unmounts.
    if (!controls.current) return;
    if (event.type === 'playing' && !canBeSeen) controls.current.pause();
    else dispatch(followPlayer(event, link, controls.current));
  }
  const giveUp = useEffectEvent(() => handle({ type: 'failed', failure: 'broken' }));

  useEffect(
    function startAfresh() {
      dispatch(playerReported({ positionMs: startSeconds * 1000 }));
      return () => void dispatch(playerReported({ rates: null }));
    },
    [startSeconds, dispatch],
  );

  useEffect(
    function waitUntilReady() {
      const timer = isReady ? undefined : setTimeout(() => giveUp(), READY_TIMEOUT_MS);
      return () => clearTimeout(timer);
    },
    [isReady],
  );

  useEffect(
    // Also as play begins, because the player forgets a rate that was set before its video loaded.
    function keepSpeed() {
      if (isReady) controls.current?.setRate(practice.speed / NORMAL_SPEED);
    },
    [isReady, isPlaying, practice.speed],
  );

  useEffect(
    function playOrPause() {
      if (!isReady) return;
      // What the player reports is never sent back as a command, or the two would chase each other.
      const shouldStart = isSource && (isAskedToPlay || resumesWhenSeen.current);
      resumesWhenSeen.current = (shouldStart || isPlaying) && !canBeSeen;
      if (!isSource || !canBeSeen) controls.current?.pause();
      else if (shouldStart) controls.current?.play();
    },
    [isReady, isSource, isAskedToPlay, isPlaying, canBeSeen],
  );

  return (
    <VideoPlayer ref={controls} videoId={videoId} startSeconds={startSeconds} onEvent={handle} />
  );
}
