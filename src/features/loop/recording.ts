import type { DrumType } from '@/constants/drums';
import { playScore, stopPlayback } from '@/features/playback/controller';
import { FOLLOW_MS, heardPosition } from '@/features/playback/heard-position';
import { selectIsTaking, stateReached } from '@/features/playback/slice';
import { settingsChanged } from '@/features/settings/slice';
import { onCancel } from '@/lib/cancellation';
import { TICKS_PER_BAR, ticksToMs } from '@/lib/rhythm/time';
import { VELOCITY } from '@/lib/rhythm/velocity';
import type { Strike } from '@/services/engine';
import type { AppThunk } from '@/store';

import { selectLoop, trackEdited } from './draft-slice';
import { hiddenHits, mergeHits } from './model';
import { takeScore } from './scores';
import { takeTapped } from './take-slice';
import { tickOfTap } from './tick-of-tap';

/** Each tap goes straight into the Draft, so a take keeps what was played however it ends. */
export function recordTake(drum: DrumType): AppThunk {
  return (dispatch, getState, { drumKit }) => {
    if (selectIsTaking(getState())) return;
    const loop = selectLoop(getState());
    const barMs = ticksToMs(TICKS_PER_BAR, loop.tempo);
    const previousHits = loop.tracks[drum].hits;
    let hits = hiddenHits(previousHits, loop.bars);

    function msSinceDownbeat(clockMs?: number): number {
      return (dispatch(heardPosition(clockMs)) ?? -Infinity) - barMs;
    }

    function keepTap({ zone, clockMs }: Strike): void {
      const tick = tickOfTap(msSinceDownbeat(clockMs), loop, getState().settings.quantise);
      if (tick === null) return;
      hits = mergeHits(hits, [{ tick, zone, velocity: VELOCITY.full }]);
      dispatch(trackEdited({ drum, hits, previousHits }));
      dispatch(takeTapped());
    }

    function follow(): void {
      const elapsedMs = msSinceDownbeat();
      const isCountingIn = getState().playback.state === 'countIn';
      if (elapsedMs >= loop.bars * barMs) dispatch(stopPlayback());
      else if (elapsedMs >= 0 && isCountingIn) dispatch(stateReached('recording'));
    }

    dispatch(settingsChanged({ currentDrum: drum }));
    const signal = dispatch(playScore('take', takeScore(loop, drum)));
    const timer = setInterval(follow, FOLLOW_MS);
    onCancel(signal, () => clearInterval(timer));
    onCancel(signal, drumKit.onStrike(keepTap));
  };
}
