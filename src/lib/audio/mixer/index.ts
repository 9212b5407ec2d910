import type { Device } from '@/services';
import type { Mixer, Passage, Score, Stroke } from '@/services/engine';

import { oneAtATime } from '../../cancellation';
import { sum } from '../../numbers';
import { createQueue } from '../../queue';
import { audibleStrokes, withEarlierPasses } from '../score';
import { createLaneCache } from './lane-cache';
import { framesToAdd, loadSoundBank, renderStrokes, type SoundBank } from './render';
import { runInSlices, type Work } from './work';
import { type MixedPassage, writeWav } from './write-wav';

function strokesHeardIn(score: Score): Stroke[] {
  const strokes = audibleStrokes(score);
  return score.loops ? withEarlierPasses(strokes, score.frames) : strokes;
}

/** Each passage is added up, scanned once for its peak, and written as often as it repeats. */
function framesToHandle({ score, times }: Passage, bank: SoundBank): number {
  return framesToAdd(strokesHeardIn(score), score.frames, bank) + score.frames * (1 + times);
}

export function createMixer({
  cache,
  clock,
  sounds,
}: Pick<Device, 'cache' | 'clock' | 'sounds'>): Mixer {
  const lanes = createLaneCache();
  // One job at a time, so that a cancelled job lets go of its buffers before
  // the next makes its own.
  const enqueue = createQueue();
  const preparation = oneAtATime();
  let loadedBank: SoundBank | undefined;

  function withBank(job: (bank: SoundBank) => Promise<void>): Promise<void> {
    return enqueue(async () => job((loadedBank ??= await loadSoundBank(sounds))));
  }

  function release(): void {
    preparation.cancel();
    lanes.clear();
  }

  function* playbackWork({ score, times }: Passage, path: string, bank: SoundBank): Work {
    const mix = yield* score.loops
      ? lanes.mix(score, bank)
      : renderStrokes(strokesHeardIn(score), score.frames, bank);
    yield* writeWav([{ mix, times }], 1, cache, path);
  }

  function* exportWork(passages: Passage[], path: string, bank: SoundBank): Work {
    const mixed: MixedPassage[] = [];
    for (const { score, times } of passages) {
      mixed.push({ mix: yield* renderStrokes(strokesHeardIn(score), score.frames, bank), times });
    }
    yield* writeWav(mixed, 2, cache, path);
  }

  return {
    release,

    prepare(score) {
      const signal = preparation.begin();
      // This is only a head start: Play renders what is missing, and reports any failure.
      withBank((bank) => runInSlices(lanes.fill(score, bank), clock, signal)).catch(
        () => undefined,
      );
    },

    writeForPlayback(passage, path, signal) {
      preparation.cancel();
      return withBank((bank) => runInSlices(playbackWork(passage, path, bank), clock, signal));
    },

    writeForExport(passages, path, signal, onProgress) {
      // A long export needs the memory that the lanes hold.
      release();
      return withBank((bank) => {
        const total = sum(passages.map((passage) => framesToHandle(passage, bank)));
        return runInSlices(exportWork(passages, path, bank), clock, signal, (handled) =>
          onProgress(Math.min(1, handled / total)),
        );
      });
    },
  };
}
