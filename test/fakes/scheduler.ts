import { Cancelled } from '@/lib/cancellation';
import { createEmitter } from '@/lib/emitter';
import { framesToMs } from '@/lib/rhythm/time';

import { sleep } from './latency';

export const PREPARATION_MS = 50;

/** Keeps perfect time and mixes nothing. `playing` is the score that would be sounding. */
export function createFakeScheduler() {
  const interruptions = createEmitter();
  let requests = 0;
  const scheduler = {
    playing: null,
    startedAt: 0,
    volume: 1,

    async play(score, from) {
      const request = ++requests;
      await sleep(PREPARATION_MS);
      if (request !== requests) throw new Cancelled();
      if (from === 'top' || !scheduler.playing) scheduler.startedAt = Date.now();
      scheduler.playing = score;
    },
    stop() {
      requests += 1;
      scheduler.playing = null;
    },
    setVolume: (volume) => void (scheduler.volume = volume),
    positionAt(clockMs) {
      const { playing, startedAt } = scheduler;
      if (!playing) return null;
      return (clockMs - startedAt) % (playing.loops ? framesToMs(playing.frames) : Infinity);
    },
    onInterrupted: interruptions.subscribe,

    interrupt() {
      scheduler.stop();
      interruptions.emit();
    },
  };
  return scheduler;
}
