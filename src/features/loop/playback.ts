import { changeScore, playScore } from '@/features/playback/controller';
import type { AppThunk, RootState, Wiring } from '@/store';

import { selectLoop } from './draft-slice';
import type { Loop } from './model';
import { loopScore } from './scores';

export function playLoop(): AppThunk {
  return (dispatch, getState) => {
    dispatch(playScore('loop', loopScore(selectLoop(getState()))));
  };
}

/** The open loop, while the editor is showing and the mixer has nothing else to do. */
function selectLoopAtRest({ playback, draft }: RootState): Loop | null {
  return playback.mode === 'loop' && playback.source === null ? draft.loop : null;
}

export function wireLoop({ dispatch, getState, watch, mixer }: Wiring): void {
  let mustRestart = false;

  watch(selectLoop, (loop, before) => {
    const { source, isPreparing } = getState().playback;
    if (source !== 'loop') return;
    // A restart that has not sounded yet still holds for the change that overtakes it.
    mustRestart =
      (mustRestart && isPreparing) || loop.tempo !== before.tempo || loop.bars !== before.bars;
    dispatch(changeScore(loopScore(loop), mustRestart ? 'top' : 'samePlace'));
  });
  watch(selectLoopAtRest, (loop) => {
    if (loop) mixer.prepare(loopScore(loop));
  });
  watch(
    (state) => state.playback.mode,
    (_, modeBefore) => {
      if (modeBefore === 'loop') mixer.release();
    },
  );
}
