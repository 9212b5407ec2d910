import { changeScore, playScore } from '@/features/playback/controller';
import { patternScore } from '@/lib/rhythm/patterns';
import type { Score } from '@/services/engine';
import type { AppThunk, RootState, Wiring } from '@/store';

const chosenScore = ({ settings }: RootState): Score =>
  patternScore(settings.lastPattern, settings.tempo);

export function playJiuchi(): AppThunk {
  return (dispatch, getState) => {
    dispatch(playScore('jiuchi', chosenScore(getState()), getState().settings.jiuchiVolume));
  };
}

/** Has a playing jiuchi follow the settings. */
export function wireJiuchi({ dispatch, getState, watch, scheduler }: Wiring): void {
  const isPlaying = (): boolean => getState().playback.source === 'jiuchi';

  function restart(): void {
    if (isPlaying()) dispatch(changeScore(chosenScore(getState()), 'top'));
  }

  watch((state) => state.settings.tempo, restart);
  watch((state) => state.settings.lastPattern, restart);
  watch(
    (state) => state.settings.jiuchiVolume,
    (volume) => {
      if (isPlaying()) scheduler.setVolume(volume);
    },
  );
}
