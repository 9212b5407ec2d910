import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { beatMs } from '@/lib/rhythm/time';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { heardPosition } from './heard-position';
import { selectIsRunning } from './slice';

const SILENT = -1;
const CORRECTION_MS = 200;
/** Far longer than the time between corrections, so that a busy JS thread causes no stutter. */
const GLIDE = { duration: 2000, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/**
 * The heard position in beats, negative while nothing is heard. It moves on the UI thread and
 * renders nothing. It runs a little past a loop's end, so its readers wrap it.
 */
export function useHeardBeats(tempo: number): SharedValue<number> {
  const dispatch = useAppDispatch();
  const isRunning = useAppSelector(selectIsRunning);
  const isPreparing = useAppSelector((state) => state.playback.isPreparing);
  const beats = useSharedValue(SILENT);

  // It also runs when preparation ends, because that is when the position jumps.
  useEffect(() => {
    function correct(): void {
      const heardMs = dispatch(heardPosition());
      if (heardMs === null) return beats.set(SILENT);
      beats.set(heardMs / beatMs(tempo));
      beats.set(withTiming((heardMs + GLIDE.duration) / beatMs(tempo), GLIDE));
    }
    correct();
    if (!isRunning) return;
    const timer = setInterval(correct, CORRECTION_MS);
    return () => clearInterval(timer);
  }, [isRunning, isPreparing, tempo, beats, dispatch]);

  return beats;
}
