import type { Clock } from '@/services/system';

import { Cancelled } from '../../cancellation';

/** A long job in small steps. Each step yields the number of frames that it handled. */
export type Work<Result = void> = Generator<number, Result, void>;

/** Half a screen frame, so that the drum stays live while the mixer works. */
const SLICE_MS = 8;

/** Small enough that a step takes a fraction of a slice without a JIT. */
const BLOCK_FRAMES = 8192;

export function* inBlocks(frames: number, step: (from: number, to: number) => void): Work {
  for (let from = 0; from < frames; from += BLOCK_FRAMES) {
    const to = Math.min(from + BLOCK_FRAMES, frames);
    step(from, to);
    yield to - from;
  }
}

export async function runInSlices(
  work: Work,
  clock: Clock,
  signal: AbortSignal,
  onSlice?: (framesHandled: number) => void,
): Promise<void> {
  let framesHandled = 0;
  while (!signal.aborted) {
    const sliceEndMs = clock.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return;
      framesHandled += step.value;
    } while (clock.now() < sliceEndMs);
    onSlice?.(framesHandled);
    await clock.nextFrame();
  }
  // Thrown from inside the job, so that it can clean up on its way out.
  work.throw(new Cancelled());
}
