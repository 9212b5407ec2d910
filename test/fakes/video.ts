import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

const READY_MS = 200;
const TICK_MS = 100;
const LENGTH_MS = 60_000;

/** An embedded player that answers late. Set `failure` to have it fail when asked to play. */
export function createFakeVideo() {
  let emit = null;

  /** Commands and reports take time to cross to the page, and are lost if it has gone by then. */
  const late = (deliver) => (message) => {
    const emitNow = emit;
    setTimeout(() => emit && emit === emitNow && deliver(message), 15);
  };
  const report = late((event) => emit(event));

  function tick() {
    if (video.state !== 'playing') return;
    video.positionMs += TICK_MS * video.rate;
    if (video.positionMs < LENGTH_MS) {
      return report({ type: 'progress', positionMs: video.positionMs });
    }
    enter('ended');
  }

  function enter(state) {
    if (video.state !== state) report({ type: state });
    video.state = state;
  }

  function load(videoId, startSeconds, onEvent) {
    emit = onEvent;
    Object.assign(video, { videoId, positionMs: startSeconds * 1000, rate: 1, state: 'cued' });
    const ready = { type: 'ready', rates: [0.25, 0.5, 0.75, 1, 1.25, 1.5, 2] };
    const loading = setTimeout(() => video.isReachable && report(ready), READY_MS);
    const ticking = setInterval(tick, TICK_MS);
    return () => {
      clearTimeout(loading);
      clearInterval(ticking);
      emit = null;
      video.state = 'absent';
    };
  }

  const video = {
    state: 'absent',
    failure: null,
    isReachable: true,
    /** Also stands for the player's own play button. */
    play: () =>
      video.failure ? report({ type: 'failed', failure: video.failure }) : enter('playing'),
    pause: () => video.state === 'playing' && enter('paused'),
    seek(positionMs) {
      video.positionMs = positionMs;
      if (video.state !== 'paused') enter('playing');
    },
    setRate: (rate) => void (video.rate = rate),

    Player: function FakeVideoPlayer({ videoId, startSeconds, ref, onEvent }) {
      const tell = useEffectEvent(onEvent);
      useImperativeHandle(
        ref,
        () => ({
          play: late(video.play),
          pause: late(video.pause),
          seek: late(video.seek),
          setRate: late(video.setRate),
        }),
        [],
      );
      useEffect(() => load(videoId, startSeconds, (event) => tell(event)), [videoId, startSeconds]);
      return null;
    },
  };
  return video;
}
